import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { addStorageListener } from './other-tabs';

const TOKEN_KEY = 'semestay.token';

/** Readable while the iPhone is locked, and never restored to another device. */
const storeOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readToken(): Promise<string | null> {
  if (Platform.OS === 'web') return localStorage.getItem(TOKEN_KEY);
  // Android rejects when its keystore can no longer decrypt the token, which is then lost.
  return SecureStore.getItemAsync(TOKEN_KEY).catch(() => null);
}

export async function writeToken(token: string): Promise<void> {
  if (Platform.OS === 'web') localStorage.setItem(TOKEN_KEY, token);
  else await SecureStore.setItemAsync(TOKEN_KEY, token, storeOptions);
}

export async function deleteToken(): Promise<void> {
  if (Platform.OS === 'web') localStorage.removeItem(TOKEN_KEY);
  else await SecureStore.deleteItemAsync(TOKEN_KEY);
}

/** A browser's tabs share one stored session. One that kept an earlier session would overwrite it. */
export function reloadOnTokenChange(): void {
  addStorageListener(TOKEN_KEY, () => window.location.reload());
}
