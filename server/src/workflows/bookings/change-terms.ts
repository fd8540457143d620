import { planRentPeriods, type BookingTerms } from '@semestay/contract/bookings';
import { updateBookingTerms } from '../../queries/booking-writes';
import { syncScheduledPayouts } from '../../queries/payouts';
import { saveRentPeriods } from '../../queries/rent-periods';
import { assertNoRentInProgress } from './payments/payment-conflicts';
import type { BookingChange } from './steps/booking-change';

/** Stores new terms with their rent periods and payouts. Returns `change` on those terms. */
export async function changeTerms<Change extends BookingChange>(
  change: Change,
  terms: Partial<BookingTerms>,
): Promise<Change> {
  assertNoRentInProgress(change.booking);
  const { transaction } = change;
  const booking = { ...change.booking, ...terms };
  const rentPeriods = planRentPeriods(booking, booking.rentPeriods);
  await updateBookingTerms(transaction, booking.id, booking);
  await saveRentPeriods(transaction, booking.id, rentPeriods);
  if (booking.state === 'released') await syncScheduledPayouts(transaction, booking.id);
  return { ...change, booking: { ...booking, rentPeriods } };
}
