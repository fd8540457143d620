import { splitStayEndpoints, type SplitStay } from '@semestay/contract/bookings';
import type { EndpointBodyInput } from '@semestay/contract/core';
import { applyBookingChange } from './bookings';
import { callEndpoint } from './client';

export function requestSplitStay(
  body: EndpointBodyInput<typeof splitStayEndpoints.requestSplitStay>,
): Promise<SplitStay> {
  return applyBookingChange(callEndpoint(splitStayEndpoints.requestSplitStay, { body }));
}
