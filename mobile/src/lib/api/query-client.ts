import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { isTransientError } from './errors';
import { serializeQueryCache } from './serialize-query-cache';

/** Increment when the shape of a cached response changes; older caches are then discarded. */
const CACHE_VERSION = 3;
/** As long as an idle session, so that a tenant who lands without data has the door code. */
const CACHE_MAX_AGE_MS = 30 * millisecondsInDay;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: millisecondsInWeek,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      retryDelay: 500,
    },
    // A signature or payment must fail while offline, not wait and fire later.
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'semestay.query-cache',
  serialize: serializeQueryCache,
});

let stopPersisting: (() => void) | undefined;

/** Keeps data whose latest refetch failed too. A query opts out with `meta: { persist: false }`. */
function shouldDehydrateQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
  return state.data !== undefined && isRecent && meta?.persist !== false;
}

/** Loads the cache stored for `userId`, discarding any other account's, and keeps it saved. */
export async function restoreQueryCache(userId: string): Promise<void> {
  const options = { queryClient, persister, buster: `${CACHE_VERSION}:${userId}` };
  stopPersisting?.();
  // A response that arrived after sign-out may have cached the previous account's data.
  queryClient.clear();
  await persistQueryClientRestore({ ...options, maxAge: CACHE_MAX_AGE_MS }).catch(() => {
    // The library has deleted the unreadable cache; queries refetch.
  });
  stopPersisting = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });
}

export async function clearQueryCache(): Promise<void> {
  // Clearing first replaces any throttled write with an empty cache.
  queryClient.clear();
  stopPersisting?.();
  await persister.removeClient();
}
