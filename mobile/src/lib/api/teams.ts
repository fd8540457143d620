import type { Team, TeamListing, TeamLookup } from '@semestay/contract/teams';
import { type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './client';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const teamKeys = {
  all: ['teams'] as const,
  list: ['teams', 'list'] as const,
  detail: (teamId: string) => ['teams', 'detail', teamId] as const,
  allListings: ['teams', 'listings'] as const,
  listings: (teamId: string) => ['teams', 'listings', teamId] as const,
  lookup: (userId: string) => ['teams', 'lookup', userId] as const,
};

export function useTeams(): PagedQuery<Team> {
  return usePagedQuery({
    queryKey: teamKeys.list,
    fetchPage: (cursor) => callEndpoint('GET /teams', { query: { cursor } }),
  });
}

export function useTeam(teamId: string): UseQueryResult<Team> {
  return useScreenQuery({
    queryKey: teamKeys.detail(teamId),
    queryFn: () => callEndpoint('GET /teams/:id', { params: { id: teamId } }),
  });
}

export function useTeamListings(teamId: string): PagedQuery<TeamListing> {
  return usePagedQuery({
    queryKey: teamKeys.listings(teamId),
    fetchPage: (cursor) =>
      callEndpoint('GET /teams/:id/listings', { params: { id: teamId }, query: { cursor } }),
  });
}

export function useTeamLookup(userId: string): UseQueryResult<TeamLookup> {
  return useScreenQuery({
    queryKey: teamKeys.lookup(userId),
    queryFn: () => callEndpoint('GET /people/:id/team', { params: { id: userId } }),
  });
}

function refreshTeamQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: teamKeys.all });
}

export async function inviteTeammate(userId: string): Promise<void> {
  await callEndpoint('POST /teams', { body: { userId } });
  await refreshTeamQueries();
}

export async function acceptTeamInvitation(teamId: string): Promise<void> {
  const acceptance = callEndpoint('POST /teams/:id/accept', { params: { id: teamId } });
  // A refusal means that the invitation is gone.
  await acceptance.finally(refreshTeamQueries);
}

export async function leaveTeam(teamId: string): Promise<void> {
  await callEndpoint('DELETE /teams/:id', { params: { id: teamId } });
  queryClient.removeQueries({ queryKey: teamKeys.detail(teamId) });
  queryClient.removeQueries({ queryKey: teamKeys.listings(teamId) });
  void refreshTeamQueries();
}
