import type { SavedInstrument } from '@semestay/contract/bookings';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { client, openVendorPage } from '../vendor-page';
import { bookingKeys } from './bookings';
import { callEndpoint } from './client';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';
import { useServerInfo } from './server-info';

const CHARGE_POLL_INTERVAL_MS = 10_000;

const routesByType = {
  paymentMethod: {
    read: 'GET /me/payment-method',
    setUp: 'POST /me/payment-method/setup',
  },
  payoutAccount: {
    read: 'GET /me/payout-account',
    setUp: 'POST /me/payout-account/setup',
  },
} as const;
export type InstrumentType = keyof typeof routesByType;

export function useInstrument(type: InstrumentType): UseQueryResult<SavedInstrument> {
  const paymentMode = useServerInfo().data?.paymentMode;
  return useScreenQuery({
    enabled: paymentMode === 'live' || paymentMode === 'test',
    queryKey: ['instruments', type],
    queryFn: () => callEndpoint(routesByType[type].read),
  });
}

/** Opens the processor's page, which returns to the current screen. */
export function useInstrumentSetup(type: InstrumentType): UseMutationResult<void, Error, void> {
  const returnPath = usePathname();
  return useMutation({
    mutationFn: async () => {
      const { url } = await callEndpoint(routesByType[type].setUp, {
        body: { client, returnPath },
      });
      await openVendorPage(url);
      await queryClient.invalidateQueries({ queryKey: ['instruments', type] });
    },
  });
}

/** Has the server ask the processor about the booking's charge, for as long as the caller is mounted. */
export function useChargePolling(bookingId: string): void {
  useQuery({
    queryKey: ['charge-check', bookingId],
    queryFn: async () => {
      const booking = await callEndpoint('POST /bookings/:id/charge/check', {
        params: { id: bookingId },
      });
      queryClient.setQueryData(bookingKeys.detail(bookingId), booking);
      return booking.latestCharge;
    },
    refetchInterval: CHARGE_POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}
