import { hash } from 'node:crypto';
import type { BookingFactsRow } from '../../queries/booking-facts';

/** A digest of the facts that the app's confirmations quote. */
export function getBookingRevision(booking: BookingFactsRow): string {
  const { state, startDate, endDate, rentCents, depositCents } = booking;
  const { depositStatus, partnerClosureCause, requestObstacle } = booking;
  const facts = [
    state,
    startDate,
    endDate,
    rentCents,
    depositCents,
    depositStatus,
    partnerClosureCause,
    requestObstacle,
    booking.pendingCharges.length,
  ];
  return hash('sha256', JSON.stringify(facts));
}
