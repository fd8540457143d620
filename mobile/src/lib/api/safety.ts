import type { UserSummary } from '@semestay/contract/core';
import type { ReportInput } from '@semestay/contract/safety';
import { callEndpoint } from './client';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const blockKeys = {
  all: ['blocks'] as const,
  list: ['blocks', 'list'] as const,
  status: (userId: string) => ['blocks', 'status', userId] as const,
};

export function useBlockedUsers(): PagedQuery<UserSummary> {
  return usePagedQuery({
    queryKey: blockKeys.list,
    fetchPage: (cursor) => callEndpoint('GET /blocks', { query: { cursor } }),
  });
}

export function useIsBlocked(userId: string): boolean {
  const query = useScreenQuery({
    queryKey: blockKeys.status(userId),
    queryFn: () => callEndpoint('GET /blocks/:userId', { params: { userId } }),
  });
  return query.data?.isBlocked ?? false;
}

export async function setBlocked(userId: string, isBlocked: boolean): Promise<void> {
  if (isBlocked) await callEndpoint('POST /blocks', { body: { userId } });
  else await callEndpoint('DELETE /blocks/:userId', { params: { userId } });
  queryClient.setQueryData(blockKeys.status(userId), { isBlocked });
  // A block changes both decks, Saved, threads and teams.
  void queryClient.invalidateQueries();
}

export function sendReport(report: ReportInput): Promise<void> {
  return callEndpoint('POST /reports', { body: report });
}
