import { hashKey, type QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

const COALESCING_DELAY_MS = 100;

const scheduledKeys = new Set<string>();

/** Refetches the queries under each key, once for a whole burst of calls. */
export function scheduleRefresh(...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    if (scheduledKeys.has(hashKey(queryKey))) continue;
    scheduledKeys.add(hashKey(queryKey));
    setTimeout(() => void refreshQueries(queryKey), COALESCING_DELAY_MS);
  }
}

async function refreshQueries(queryKey: QueryKey): Promise<void> {
  // A request in progress may have read the database before the change, so a new one follows it.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  scheduledKeys.delete(hashKey(queryKey));
  await queryClient.invalidateQueries({ queryKey });
}
