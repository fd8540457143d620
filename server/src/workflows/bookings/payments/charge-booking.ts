import { bookingRefusals, type ChargeResult } from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { updateAutoPay } from '../../../queries/booking-writes';
import { findPendingRentPaymentId, selectPaymentStatus } from '../../../queries/payments';
import { RefusalError } from '../../../refusal-error';
import { advanceBookingToNow } from '../steps/advance-booking';
import type { BookingChange } from '../steps/booking-change';
import { performAction, type BookingKey } from '../steps/perform-action';
import { reserveFirstCharge } from './escrow';
import { listCurrentRentPeriods, reserveRentCharge } from './rent-steps';

function reserveOldestAmountDue(change: BookingChange): Promise<string> {
  const [oldestPeriod] = listCurrentRentPeriods(change.booking);
  return oldestPeriod ? reserveRentCharge(change, oldestPeriod) : reserveFirstCharge(change);
}

export async function chargeBooking(context: Context, key: BookingKey): Promise<ChargeResult> {
  if (!context.paymentProcessor) throw new RefusalError(coreRefusals.paymentsNotSetUp);

  // A repeated request reports on the charge in progress instead of starting another.
  let paymentId = await findPendingRentPaymentId(context.database, key.bookingId, key.userId);
  if (paymentId) await advanceBookingToNow(context, key.bookingId);
  else paymentId = await performAction(context, key, 'pay', reserveOldestAmountDue);

  const { status } = await selectPaymentStatus(context.database, paymentId);
  if (status === 'pending') throw new RefusalError(bookingRefusals.paymentPending);
  return { status };
}

export function setAutoPay(
  context: Context,
  key: BookingKey,
  { autoPay }: { autoPay: boolean },
): Promise<void> {
  return performAction(context, key, 'set_auto_pay', ({ transaction, booking }) =>
    updateAutoPay(transaction, booking.id, autoPay),
  );
}
