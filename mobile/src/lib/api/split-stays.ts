import type { SplitStay } from '@semestay/contract/bookings';
import { applyBookingChange } from './bookings';
import { callEndpoint, type RouteBody } from './client';

export function requestSplitStay(body: RouteBody<'POST /split-stays'>): Promise<SplitStay> {
  return applyBookingChange(callEndpoint('POST /split-stays', { body }));
}
