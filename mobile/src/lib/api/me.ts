import type { ProfilePatch, User } from '@semestay/contract/accounts';
import { type UseQueryResult } from '@tanstack/react-query';
import { useUserId } from '@/store/session';
import { callEndpoint } from './client';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const meKey = ['me'] as const;

export function useMe(): UseQueryResult<User> {
  const isSignedIn = useUserId() !== null;
  return useScreenQuery({
    queryKey: meKey,
    queryFn: ({ signal }) => callEndpoint('GET /me', { signal }),
    enabled: isSignedIn,
  });
}

/** Stores a changed account. Scores, badges and names in other cached records depend on it. */
export function cacheChangedUser(user: User): void {
  queryClient.setQueryData(meKey, user);
  void queryClient.invalidateQueries();
}

export async function updateProfile(patch: ProfilePatch): Promise<User> {
  const user = await callEndpoint('PATCH /me', { body: patch });
  cacheChangedUser(user);
  return user;
}
