import type { Services } from '../../server/src/ports/services';
import { createBooking } from './bookings';
import { wrapProcessor } from './money';
import type { TestServer } from './test-server';

/** Unlike the stand-in, a real processor refuses a charge below its minimum. */
export function refuseSmallCharges(services: Services): Services {
  const wrappedServices = wrapProcessor(services, async (callProcessor, kind, { amountCents }) =>
    kind === 'charge' && amountCents < wrappedServices.paymentProcessor.minimumChargeCents
      ? { status: 'failed', failureReason: 'amount_too_small' }
      : callProcessor(),
  );
  return wrappedServices;
}

export function setMinimumCharge(server: TestServer, minimumChargeCents: number) {
  Object.assign(server.context.paymentProcessor, { minimumChargeCents });
}

/** A booking from Apr 1. At the default 9.00 a month, May 1 alone costs 0.29, and Jun 1 costs 0.30. */
export function createCheapBooking(server: TestServer, state, endDate: string, amounts = {}) {
  return createBooking(server, {
    state,
    startDate: '2027-04-01',
    endDate,
    listingOverrides: { priceCents: 9_00, depositCents: 0, ...amounts },
  });
}
