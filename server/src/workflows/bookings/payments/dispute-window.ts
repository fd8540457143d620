import { getDateInZone } from '@semestay/contract/core';
import { restartDisputeWindow } from '../../../queries/booking-writes';
import type { BookingChange } from '../steps/booking-change';

/**
 * Gives the tenant the whole window when the first charge is confirmed after move-in day.
 * It reads the clock, because `change.at` is when the charge was made.
 */
export async function openDisputeWindow(change: BookingChange): Promise<BookingChange> {
  const { context, transaction, booking } = change;
  const now = context.clock.now();
  if (getDateInZone(now, booking.timeZone) <= booking.startDate) return change;
  await restartDisputeWindow(transaction, booking.id, now);
  return { ...change, booking: { ...booking, disputeWindowRestartedAt: now.toISOString() } };
}
