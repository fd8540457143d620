import type { IdentityStatus } from '@semestay/contract/bookings';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { refreshBookingQueries } from '@/lib/api/bookings';
import { callEndpoint } from '@/lib/api/client';
import { meKey } from '@/lib/api/me';
import { queryClient } from '@/lib/api/query-client';
import { useServices } from '@/lib/services';

const POLL_INTERVAL_MS = 3000;

/** The identity status shows in the payout summary, on bookings and on the profile. */
async function refreshIdentityQueries(): Promise<void> {
  await Promise.all([refreshBookingQueries(), queryClient.invalidateQueries({ queryKey: meKey })]);
}

/** Polls the IdentityService while `idStatus` is pending. */
export function useIdentityPolling(idStatus: IdentityStatus): void {
  const { identityService } = useServices();

  useQuery({
    queryKey: ['identity-status'],
    queryFn: async () => {
      const status = await identityService.status();
      if (status !== 'pending') await refreshIdentityQueries();
      return status;
    },
    enabled: idStatus === 'pending',
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}

/** `new` first discards a check that is pending. */
export function useStartIdentityCheck(): UseMutationResult<
  IdentityStatus,
  Error,
  'new' | 'pending'
> {
  const { identityService } = useServices();
  return useMutation({
    mutationFn: async (check) => {
      if (check === 'new') await callEndpoint('POST /identity/cancel');
      return identityService.start();
    },
    onSettled: refreshIdentityQueries,
  });
}
