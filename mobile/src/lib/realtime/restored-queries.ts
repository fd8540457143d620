import type { Query } from '@tanstack/react-query';
import { useSocketStore } from '@/store/socket';
import { queryClient } from '../api/query-client';
import { listCatchUpKeys } from './refresh-resources';

const MAX_WAIT_MS = 2000;

/**
 * The socket's first connection refetches most queries, so those restored from the device do not
 * also refetch as they mount. They wait at most MAX_WAIT_MS from the first such mount.
 */
export function deferRestoredQueries(): void {
  const launchTime = Date.now();
  const isRestored = ({ state }: Pick<Query, 'state'>): boolean =>
    state.data !== undefined && state.dataUpdatedAt < launchTime;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasTimedOut = false;

  function refetchRestoredQueries(): void {
    hasTimedOut = true;
    for (const queryKey of listCatchUpKeys()) {
      const filters = { queryKey, predicate: isRestored };
      void queryClient.invalidateQueries(filters, { cancelRefetch: false });
    }
  }

  function refetchOnMount(query: Pick<Query, 'state'>): boolean {
    if (hasTimedOut || useSocketStore.getState().openSocket || !isRestored(query)) return true;
    timer ??= setTimeout(refetchRestoredQueries, MAX_WAIT_MS);
    return false;
  }

  for (const key of listCatchUpKeys()) queryClient.setQueryDefaults(key, { refetchOnMount });
}
