import { bookingRefusals } from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { findBookingRole } from '../../../queries/booking-reads';
import { markPayerLinkRevoked, upsertPayerLink } from '../../../queries/payers';
import { requestChargeCancellation } from '../../../queries/payment-progress';
import { RefusalError, requireFound } from '../../../refusal-error';
import { advanceBookingToNow } from '../steps/advance-booking';
import type { ApplyChange } from '../steps/booking-change';
import type { BookingKey } from '../steps/perform-action';
import { lockBooking } from '../steps/run-due-steps';
import { buildPayerUrl } from './payer-tokens';
import { endRentCover, findCancellablePayerCharge } from './rent-cover';

async function assertTenant(
  { database }: Context,
  { userId, bookingId }: BookingKey,
): Promise<void> {
  const role = requireFound(await findBookingRole(database, bookingId, userId));
  if (role !== 'tenant') throw new RefusalError(coreRefusals.wrongParty);
}

/** Changes who pays under the booking's lock, and then plans its charges again. */
export async function changePayer(
  context: Context,
  bookingId: string,
  applyChange: ApplyChange,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    await applyChange({ context, transaction, booking, actor: 'tenant', at: context.clock.now() });
  });
  await advanceBookingToNow(context, bookingId);
}

export async function createPayerLink(context: Context, key: BookingKey): Promise<{ url: string }> {
  await assertTenant(context, key);
  const link = await upsertPayerLink(context.database, key.bookingId, context.clock.now());
  if (!link)
    throw new RefusalError(bookingRefusals.wrongState, {
      message: 'This booking has nothing left to pay.',
    });
  return { url: buildPayerUrl(context, link.id) };
}

export async function revokePayerLink(context: Context, key: BookingKey): Promise<void> {
  await assertTenant(context, key);
  await changePayer(context, key.bookingId, async (change) => {
    const { transaction, booking, at } = change;
    await markPayerLinkRevoked(transaction, booking.id, at);
    if (booking.rentCover) await endRentCover(change, booking.rentCover);
    const charge = findCancellablePayerCharge(booking);
    if (charge) await requestChargeCancellation(transaction, charge.id, at);
  });
}
