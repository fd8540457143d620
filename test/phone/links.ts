const listeners = new Set<(event: { url: string }) => unknown>();

/** Stands in for expo-linking's. */
export function addEventListener(_type, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Delivers `url` to the running app. */
export function receiveLink(url) {
  return Promise.all([...listeners].map((listener) => listener({ url })));
}
