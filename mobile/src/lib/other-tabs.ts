import { isBrowser } from './browser';

interface PersistedStore {
  persist: { getOptions: () => { name?: string }; rehydrate: () => unknown };
}

/** Calls `listener` whenever another browser tab changes what is stored under `key`. */
export function addStorageListener(key: string | undefined, listener: () => void): void {
  if (isBrowser) window.addEventListener('storage', (event) => event.key === key && listener());
}

/** A store writes its whole state, so a tab with a stale copy would erase another tab's entries. */
export function syncAcrossTabs({ persist }: PersistedStore): void {
  addStorageListener(persist.getOptions().name, persist.rehydrate);
}
