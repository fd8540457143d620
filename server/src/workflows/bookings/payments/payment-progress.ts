import { APPROVAL_TIMEOUT_HOURS } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInHour } from 'date-fns/constants';
import type { OpenPaymentResult } from '../../../ports/payment-processor';
import { savePaymentProgress } from '../../../queries/payment-progress';
import type { PendingPayment } from '../../../queries/payments';
import { markPayoutScheduled } from '../../../queries/payouts';
import { publishChange } from '../../alerts/events/publish-change';
import { mailPayer } from '../payers/payer-mails';
import type { BookingChange } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import { getPayoutOfPayment, getRoleOfPayment } from './money-records';

const FIRST_CHECK_DELAY_SECONDS = 15;

/** The delay doubles up to an hour. A check that a user or an event brings forward does not count. */
function planNextCheck(
  { checkCount, nextCheckAt }: PendingPayment,
  now: Date,
): Pick<PendingPayment, 'checkCount' | 'nextCheckAt'> {
  if (new Date(nextCheckAt) > now) return { checkCount, nextCheckAt };
  const delaySeconds = Math.min(FIRST_CHECK_DELAY_SECONDS * 2 ** checkCount, secondsInHour);
  return { checkCount: checkCount + 1, nextCheckAt: addSeconds(now, delaySeconds).toISOString() };
}

function requestApproval(change: BookingChange, payment: PendingPayment): Promise<void> {
  const { booking } = change;
  const title = 'Approve your payment';
  const text = `Your bank needs you to approve a payment of ${formatMoney(payment.amountCents)} within ${APPROVAL_TIMEOUT_HOURS} hours.`;
  if (payment.payer) return mailPayer(change, payment.payer, { subject: title, text });
  return recordEvent(change, {
    title,
    text,
    topic: 'money',
    audience: getRoleOfPayment(booking, payment),
    path: `/booking/${booking.id}/payment`,
  });
}

/** Stores a `result` that is not final, or its absence, and when to ask again. */
export async function recordPaymentProgress(
  change: BookingChange,
  payment: PendingPayment,
  result: OpenPaymentResult | undefined,
): Promise<void> {
  const { context, transaction, booking } = change;
  const now = context.clock.now();
  const progress = result?.status ?? payment.progress ?? 'unknown';
  const hasChanged = progress !== payment.progress;
  const approvalUrl = result?.status === 'needs_approval' ? result.approvalUrl : null;
  await savePaymentProgress(transaction, payment.id, {
    ...planNextCheck(payment, now),
    progress,
    progressAt: hasChanged ? now.toISOString() : payment.progressAt,
    reference: result?.reference ?? payment.reference,
    approvalUrl: result ? approvalUrl : payment.approvalUrl,
  });
  if (!hasChanged) return;

  // A payout that is on its way is no longer held or failed.
  if (payment.kind === 'transfer')
    await markPayoutScheduled(transaction, getPayoutOfPayment(booking, payment).id);
  if (progress === 'needs_approval' && payment.client === null)
    await requestApproval(change, payment);
  await publishChange(context, transaction, [booking.tenantId, booking.providerId], ['bookings']);
}
