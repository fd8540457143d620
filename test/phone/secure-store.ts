/** What the keychain or keystore holds. */
export const secureStoreItems = new Map<string, string>();

export const getItemAsync = jest.fn(async (key: string) => secureStoreItems.get(key) ?? null);

export async function setItemAsync(key: string, value: string) {
  secureStoreItems.set(key, value);
}

export async function deleteItemAsync(key: string) {
  secureStoreItems.delete(key);
}
