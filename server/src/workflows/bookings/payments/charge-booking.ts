import {
  bookingRefusals,
  describeBooking,
  type ChargeInput,
  type ChargeResult,
} from '@semestay/contract/bookings';
import { coreRefusals, getDateInZone } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { updateAutoPay } from '../../../queries/booking-writes';
import { findRepeatedChargeId, selectPaymentStatus } from '../../../queries/payments';
import { RefusalError } from '../../../refusal-error';
import { advanceBookingToNow } from '../steps/advance-booking';
import type { BookingChange } from '../steps/booking-change';
import { performAction, type BookingKey } from '../steps/perform-action';
import { reserveFirstCharge } from './escrow';
import { listCurrentRentPeriods, reserveRentCharge } from './rent-steps';

function reserveOldestAmountDue(change: BookingChange, input: ChargeInput): Promise<string> {
  const { amountDue } = describeBooking(change.booking, 'tenant', change.at);
  const { dueDate = amountDue?.dueDate, amountCents = amountDue?.amountCents } = input;
  if (dueDate !== amountDue?.dueDate || amountCents !== amountDue?.amountCents) {
    const message = 'The amount due has changed, so nothing was charged. Check it and pay again.';
    throw new RefusalError(bookingRefusals.termsChanged, { message });
  }
  const [oldestPeriod] = listCurrentRentPeriods(change.booking);
  return oldestPeriod ? reserveRentCharge(change, oldestPeriod) : reserveFirstCharge(change);
}

/** Returns the payment's id. A repeated request gets the earlier payment instead of another. */
async function startCharge(context: Context, key: BookingKey, input: ChargeInput): Promise<string> {
  const findEarlierId = (): Promise<string | undefined> =>
    findRepeatedChargeId(context.database, key.bookingId, key.userId, input);

  const earlierId = await findEarlierId();
  if (earlierId) {
    await advanceBookingToNow(context, key.bookingId);
    return earlierId;
  }
  try {
    return await performAction(context, key, 'pay', (change) =>
      reserveOldestAmountDue(change, input),
    );
  } catch (error) {
    // A simultaneous request or the automatic charge may have made this payment in the meantime.
    const concurrentId = error instanceof RefusalError && (await findEarlierId());
    if (!concurrentId) throw error;
    return concurrentId;
  }
}

export async function chargeBooking(
  context: Context,
  key: BookingKey,
  input: ChargeInput = {},
): Promise<ChargeResult> {
  if (!context.paymentProcessor) throw new RefusalError(coreRefusals.paymentsNotSetUp);
  const paymentId = await startCharge(context, key, input);
  const { status } = await selectPaymentStatus(context.database, paymentId);
  if (status === 'pending') throw new RefusalError(bookingRefusals.paymentPending);
  return { status };
}

export function setAutoPay(
  context: Context,
  key: BookingKey,
  { autoPay }: { autoPay: boolean },
): Promise<void> {
  return performAction(context, key, 'set_auto_pay', ({ transaction, booking, at }) =>
    updateAutoPay(transaction, booking.id, autoPay, getDateInZone(at, booking.timeZone)),
  );
}
