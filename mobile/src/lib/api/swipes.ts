import { type QueryKey } from '@tanstack/react-query';
import { useOutboxStore } from '@/store/outbox';
import { findQueuedLikeStatus } from '@/store/swipes';
import { callEndpoint } from './client';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

function getLikeStatusKey(targetId: string): QueryKey {
  return ['like-status', targetId];
}

/** Whether the user likes a listing or a person, counting swipes that are still queued. */
export function useIsLiked(targetId: string): boolean {
  const queuedStatus = useOutboxStore((state) => findQueuedLikeStatus(state.items, targetId));
  const { data } = useScreenQuery({
    queryKey: getLikeStatusKey(targetId),
    queryFn: () => callEndpoint('GET /swipes/:targetId', { params: { targetId } }),
  });
  return queuedStatus ?? data?.isLiked ?? false;
}

/** Records the result of a sent swipe, if a screen has asked about its target. */
export function cacheLikeStatus(targetId: string, isLiked: boolean): void {
  const filter = { queryKey: getLikeStatusKey(targetId) };
  void queryClient.cancelQueries(filter);
  queryClient.setQueriesData(filter, { isLiked });
}

export async function endMatch(userId: string): Promise<void> {
  await callEndpoint('DELETE /people/:id/match', { params: { id: userId } });
  // It changes the profile, the like, the thread and the team.
  void queryClient.invalidateQueries();
}
