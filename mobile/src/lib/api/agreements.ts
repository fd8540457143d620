import { bookingEndpoints, type Agreement } from '@semestay/contract/bookings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { bookingKeys } from './bookings';
import { callEndpoint } from './client';

export function useAgreement(bookingId: string): UseQueryResult<Agreement> {
  return useQuery({
    queryKey: bookingKeys.agreement(bookingId),
    queryFn: () => callEndpoint(bookingEndpoints.getAgreement, { params: { id: bookingId } }),
  });
}
