import { explainPaymentFailure, type PaymentFailureReason } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { FinalPaymentResult } from '../../../ports/payment-processor';
import type { Posting } from '../../../queries/ledger';
import {
  savePaymentResult,
  type PaymentPurpose,
  type PendingPayment,
} from '../../../queries/payments';
import { applyDepositChargeResult } from '../deposits/collect-deposit';
import { mailPayer } from '../payers/payer-mails';
import type { BookingChange } from '../steps/booking-change';
import { describeDeadline } from '../steps/record-event';
import { reloadBooking } from '../steps/run-due-steps';
import { applyFirstChargeResult } from './escrow';
import { postToLedger } from './money-records';
import { applyTransferResult } from './payout-steps';
import { issueReceipt } from './receipts';
import { applyRefundResult } from './refund-steps';
import { applyRentChargeResult } from './rent-steps';

interface PaymentEffect extends Pick<Posting, 'from' | 'to'> {
  applyResult(
    change: BookingChange,
    payment: PendingPayment,
    result: FinalPaymentResult,
  ): Promise<void>;
}

const effectsByPurpose: Record<PaymentPurpose, PaymentEffect> = {
  first_charge: { from: 'charged', to: 'escrow', applyResult: applyFirstChargeResult },
  rent_charge: { from: 'charged', to: 'owed_to_provider', applyResult: applyRentChargeResult },
  deposit_charge: { from: 'charged', to: 'owed_to_tenant', applyResult: applyDepositChargeResult },
  payout: { from: 'owed_to_provider', to: 'paid_out', applyResult: applyTransferResult },
  refund: { from: 'owed_to_tenant', to: 'refunded', applyResult: applyRefundResult },
};

/** A payer who started `payment` sees the processor's first answer on their page. */
function isPayerWaiting({ client, progress }: PendingPayment): boolean {
  return client !== null && progress === null;
}

async function mailFailureToPayer(
  change: BookingChange,
  payment: PendingPayment,
  reason: PaymentFailureReason,
): Promise<void> {
  if (payment.kind !== 'charge' || !payment.payer || isPayerWaiting(payment)) return;
  const subject = `Your payment of ${formatMoney(payment.amountCents)} did not go through`;
  const deadline =
    payment.purpose === 'first_charge' ? describeDeadline(await reloadBooking(change)) : '';
  const text = `${subject}. ${explainPaymentFailure(reason)} ${deadline}`.trimEnd();
  await mailPayer(change, payment.payer, { subject, text });
}

export async function applyPaymentResult(
  change: BookingChange,
  payment: PendingPayment,
  result: FinalPaymentResult,
): Promise<void> {
  const { from, to, applyResult } = effectsByPurpose[payment.purpose];
  await savePaymentResult(change.transaction, payment.id, result);
  if (result.status === 'succeeded') {
    const posting = { from, to, amountCents: payment.amountCents, paymentId: payment.id };
    await postToLedger(change, posting);
    await issueReceipt(change, { ...payment, reference: result.reference });
  }
  await applyResult(change, payment, result);
  if (result.status === 'failed') await mailFailureToPayer(change, payment, result.failureReason);
}
