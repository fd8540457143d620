import type { UserSummary } from '@semestay/contract/core';
import { safetyEndpoints, type ReportInput } from '@semestay/contract/safety';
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
    fetchPage: (cursor) => callEndpoint(safetyEndpoints.listBlockedUsers, { query: { cursor } }),
  });
}

export function useIsBlocked(userId: string): boolean {
  const query = useScreenQuery({
    queryKey: blockKeys.status(userId),
    queryFn: () => callEndpoint(safetyEndpoints.getBlockStatus, { params: { userId } }),
  });
  return query.data?.isBlocked ?? false;
}

export async function setBlocked(userId: string, isBlocked: boolean): Promise<void> {
  if (isBlocked) await callEndpoint(safetyEndpoints.blockUser, { body: { userId } });
  else await callEndpoint(safetyEndpoints.unblockUser, { params: { userId } });
  queryClient.setQueryData(blockKeys.status(userId), { isBlocked });
  // A block changes both decks, Saved, threads and teams.
  void queryClient.invalidateQueries();
}

export function sendReport(report: ReportInput): Promise<void> {
  return callEndpoint(safetyEndpoints.createReport, { body: report });
}
