import {
  COUNTERPART,
  getTimedTransition,
  joinSentences,
  PAYMENT_RETRY_HOURS,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { addHours } from 'date-fns/addHours';
import { markReminded } from '../../../queries/booking-schedule';
import { extendPaymentDeadline, saveFirstChargeResult } from '../../../queries/booking-writes';
import type { PendingPayment } from '../../../queries/payments';
import type { BookingChange } from '../steps/booking-change';
import { describeDeadline, recordEvent } from '../steps/record-event';
import { isTooSmallToCharge } from './money-records';

/**
 * Extends the deadline when `payment` was in progress until too close to it, or past it. It does so
 * once, or a tenant could hold the spot for ever by starting payments. Returns the new deadline.
 */
async function grantRetryTime(
  { context, transaction, booking, at }: BookingChange,
  payment: PendingPayment,
): Promise<string | undefined> {
  const lapse = getTimedTransition(booking);
  const isLate = lapse && lapse.dueAt < addHours(at, PAYMENT_RETRY_HOURS);
  if (!isLate || payment.progress === null || booking.paymentRetryUntil) return undefined;
  // After downtime, `at` is earlier than the failure, and than the tenant can hear of it.
  const now = context.clock.now();
  const retryUntil = addHours(now, PAYMENT_RETRY_HOURS);
  await extendPaymentDeadline(transaction, booking.id, retryUntil);
  // The failure's event takes the place of the reminder that a day is left.
  await markReminded(transaction, booking.id, now);
  return retryUntil.toISOString();
}

/** The provider is told only when their deadline moves, or when no other card could succeed. */
export async function recordFirstChargeFailure(
  change: BookingChange,
  payment: PendingPayment,
  explanation: string,
): Promise<void> {
  const booking = { ...change.booking, pendingCharges: [] };
  await saveFirstChargeResult(change.transaction, booking.id, null);
  const retryUntil = await grantRetryTime({ ...change, booking }, payment);
  const isTooSmall = isTooSmallToCharge(booking, payment.amountCents);
  const retryNotice = {
    tenant: `Your spot is held for ${PAYMENT_RETRY_HOURS} more hours, so that you can try another card.`,
    provider: `The spot is held for ${PAYMENT_RETRY_HOURS} more hours, so that ${COUNTERPART} can try another card.`,
  };
  const minimumNotice = `The smallest charge is ${formatMoney(booking.minimumChargeCents)}. Either of you can propose a higher rent or deposit, or cancel.`;
  await recordEvent(change, {
    title: 'Payment failed',
    text: joinSentences(
      `The payment of ${formatMoney(payment.amountCents)} did not go through.`,
      { tenant: explanation, provider: '' },
      retryUntil ? retryNotice : '',
      isTooSmall ? minimumNotice : '',
    ),
    nextStep: describeDeadline({
      ...booking,
      paymentRetryUntil: retryUntil ?? booking.paymentRetryUntil,
    }),
    topic: 'money',
    audience: retryUntil || isTooSmall ? undefined : 'tenant',
  });
}
