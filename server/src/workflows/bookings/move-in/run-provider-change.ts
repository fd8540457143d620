import { bookingRefusals, isAcceptedAndLive } from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { findBookingRole } from '../../../queries/booking-reads';
import { RefusalError, requireFound } from '../../../refusal-error';
import type { BookingChange } from '../steps/booking-change';
import type { BookingKey } from '../steps/perform-action';
import { lockBooking } from '../steps/run-due-steps';

/** For a provider's preparations. They move no state or money, so they wait for no payment. */
export async function runProviderChange(
  context: Context,
  { userId, bookingId }: BookingKey,
  applyChange: (change: BookingChange) => Promise<void>,
): Promise<void> {
  const actor = requireFound(await findBookingRole(context.database, bookingId, userId));
  if (actor !== 'provider') throw new RefusalError(coreRefusals.wrongParty);
  await context.database.runTransaction(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    if (!isAcceptedAndLive(booking)) throw new RefusalError(bookingRefusals.wrongState);
    await applyChange({ context, transaction, booking, actor, at: context.clock.now() });
  });
}
