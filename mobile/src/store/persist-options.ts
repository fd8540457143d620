import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Keeps a store on the device; initializeApp loads it. A new `version` needs a `migrate` option. */
export function createPersistOptions<State, StoredState = State>(
  options: PersistOptions<State, StoredState> & { version: number },
): PersistOptions<State, StoredState> {
  return { ...options, storage: createJSONStorage(() => AsyncStorage), skipHydration: true };
}
