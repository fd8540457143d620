import { useQuery } from '@tanstack/react-query';
import { callEndpoint } from './client';
import { isTransientError } from './errors';

const POLL_INTERVAL_MS = 2000;

/** The server sends a code after it has answered, so this polls until the outcome is known. */
export function useIsCodeRefused(challengeId: string): boolean {
  const query = useQuery({
    queryKey: ['code-delivery', challengeId],
    queryFn: () => callEndpoint('GET /auth/delivery', { query: { challengeId } }),
    refetchInterval({ state: { data, error } }) {
      const isPending = error ? isTransientError(error) : data?.status === 'pending';
      return isPending && POLL_INTERVAL_MS;
    },
    meta: { persist: false },
  });
  return query.data?.status === 'refused';
}
