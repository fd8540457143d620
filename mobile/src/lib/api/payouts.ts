import type {
  DepositCharge,
  Payout,
  PayoutListQuery,
  PayoutSummary,
} from '@semestay/contract/bookings';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './client';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useScreenQuery } from './screen-query';

export type PayoutGroup = NonNullable<PayoutListQuery['group']> | 'deposits';

export const payoutKeys = {
  all: ['payouts'] as const,
  summary: ['payouts', 'summary'] as const,
  list: (group: PayoutGroup) => ['payouts', 'list', group] as const,
};

export function usePayoutSummary(): UseQueryResult<PayoutSummary> {
  return useScreenQuery({
    queryKey: payoutKeys.summary,
    queryFn: () => callEndpoint('GET /payouts/summary'),
  });
}

export function usePayouts(group: PayoutGroup): PagedQuery<Payout | DepositCharge> {
  return usePagedQuery<Payout | DepositCharge>({
    queryKey: payoutKeys.list(group),
    fetchPage: (cursor) =>
      group === 'deposits'
        ? callEndpoint('GET /payouts/deposit-charges', { query: { cursor } })
        : callEndpoint('GET /payouts', { query: { group, cursor } }),
    placeholderData: keepPreviousData,
  });
}
