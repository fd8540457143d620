import {
  bookingRefusals,
  describeBooking,
  type ChargeInput,
  type ChargeResult,
} from '@semestay/contract/bookings';
import { getDateInZone } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { findBookingRole } from '../../../queries/booking-reads';
import { updateAutoPay } from '../../../queries/booking-writes';
import { requestChargeCancellation } from '../../../queries/payment-progress';
import {
  findRepeatedChargeId,
  getPaymentStatus,
  type ChargeOrigin,
} from '../../../queries/payments';
import { RefusalError, requireFound } from '../../../refusal-error';
import { requireProcessor } from '../processor/instruments';
import { checkPendingPayments } from '../steps/advance-booking';
import type { BookingChange } from '../steps/booking-change';
import { performAction, type BookingKey } from '../steps/perform-action';
import { reserveFirstCharge } from './escrow';
import { getRoleOfPayment } from './money-records';
import { listCurrentRentCharges, reserveRentCharge } from './rent-steps';

function reserveOldestAmountDue(
  change: BookingChange,
  input: ChargeInput,
  origin: ChargeOrigin,
): Promise<string> {
  const { amountDue } = describeBooking(change.booking, 'tenant', change.at);
  const { dueDate = amountDue?.dueDate, amountCents = amountDue?.amountCents } = input;
  if (dueDate !== amountDue?.dueDate || amountCents !== amountDue?.amountCents) {
    const message = 'The amount due has changed, so nothing was charged. Check it and pay again.';
    throw new RefusalError(bookingRefusals.termsChanged, { message });
  }
  const [oldestCharge] = listCurrentRentCharges(change.booking);
  return oldestCharge
    ? reserveRentCharge(change, oldestCharge, origin)
    : reserveFirstCharge(change, origin);
}

/** Returns the payment's id. A repeated request gets the earlier payment instead of another. */
export async function startCharge(
  context: Context,
  key: BookingKey,
  input: ChargeInput,
  origin: ChargeOrigin,
): Promise<string> {
  const findEarlierId = (): Promise<string | undefined> =>
    findRepeatedChargeId(context.database, key.bookingId, key.userId, input);

  const earlierId = await findEarlierId();
  if (earlierId) {
    await checkPendingPayments(context, key.bookingId);
    return earlierId;
  }
  try {
    return await performAction(context, key, 'pay', (change) =>
      reserveOldestAmountDue(change, input, origin),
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
  requireProcessor(context);
  const paymentId = await startCharge(context, key, input, { client: input.client ?? 'phone' });
  const { status, reference } = await getPaymentStatus(context.database, paymentId);
  if (status !== 'pending') return { status };
  throw new RefusalError(
    reference ? bookingRefusals.paymentInProgress : bookingRefusals.paymentPending,
  );
}

export async function checkCharge(
  context: Context,
  { userId, bookingId }: BookingKey,
): Promise<void> {
  requireFound(await findBookingRole(context.database, bookingId, userId));
  await checkPendingPayments(context, bookingId);
}

/** A charge that has been approved in the meantime succeeds all the same. */
export function cancelCharge(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'cancel_payment', ({ transaction, booking, actor, at }) => {
    const charge = booking.pendingPayments.find(
      (payment) => payment.kind === 'charge' && getRoleOfPayment(booking, payment) === actor,
    );
    return requestChargeCancellation(transaction, requireFound(charge).id, at);
  });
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
