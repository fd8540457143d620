import { planRentPeriods, type BookingTerms } from '@semestay/contract/bookings';
import { updateBookingTerms } from '../../queries/booking-writes';
import { syncScheduledPayouts } from '../../queries/payouts';
import { saveRentPeriods } from '../../queries/rent-periods';
import { assertChargeUnaffected } from './payments/payment-conflicts';
import type { BookingChange } from './steps/booking-change';

/** Stores new terms with their rent periods and payouts. Returns `change` on those terms. */
export async function changeTerms<Change extends BookingChange>(
  change: Change,
  terms: Partial<BookingTerms>,
): Promise<Change> {
  const { transaction } = change;
  const rentPeriods = planRentPeriods({ ...change.booking, ...terms }, change.booking.rentPeriods);
  const booking = { ...change.booking, ...terms, rentPeriods };
  assertChargeUnaffected(change.booking, booking);
  await updateBookingTerms(transaction, booking.id, booking);
  await saveRentPeriods(transaction, booking.id, rentPeriods);
  if (booking.state === 'released') await syncScheduledPayouts(transaction, booking.id);
  return { ...change, booking };
}
