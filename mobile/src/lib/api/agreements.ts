import type { Agreement } from '@semestay/contract/bookings';
import { type UseQueryResult } from '@tanstack/react-query';
import { bookingKeys } from './bookings';
import { callEndpoint } from './client';
import { useScreenQuery } from './screen-query';

export function useAgreement(bookingId: string, version?: string): UseQueryResult<Agreement> {
  return useScreenQuery({
    queryKey: [...bookingKeys.agreement(bookingId), version ?? 'current'],
    queryFn: () =>
      callEndpoint('GET /bookings/:id/agreement', {
        params: { id: bookingId },
        query: { version },
      }),
  });
}
