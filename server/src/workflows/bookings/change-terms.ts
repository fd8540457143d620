import { mergeTerms, planRent, type BookingTerms } from '@semestay/contract/bookings';
import { updateBookingTerms } from '../../queries/booking-writes';
import { saveRentPeriods } from '../../queries/rent-periods';
import { reallocateEscrow } from './payments/escrow';
import { assertChargeUnaffected } from './payments/payment-conflicts';
import { schedulePayouts } from './payments/schedule-payouts';
import type { BookingChange } from './steps/booking-change';

/** Stores new terms with their rent periods and payouts. Returns `change` on those terms. */
export async function changeTerms<Change extends BookingChange>(
  change: Change,
  terms: Partial<BookingTerms>,
): Promise<Change> {
  const { transaction } = change;
  const plan = planRent(change.booking, mergeTerms(change.booking, terms));
  const booking = { ...change.booking, ...plan };
  assertChargeUnaffected(change.booking, booking);
  await updateBookingTerms(transaction, booking.id, plan);
  if (booking.state === 'paid_escrow') await reallocateEscrow(change, plan);
  else await saveRentPeriods(transaction, booking.id, plan.rentPeriods);
  if (booking.state === 'released') await schedulePayouts(transaction, booking);
  return { ...change, booking };
}
