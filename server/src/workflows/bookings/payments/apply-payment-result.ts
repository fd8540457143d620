import { explainPaymentFailure } from '@semestay/contract/bookings';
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
  } else if (payment.kind === 'charge' && payment.payer && !isPayerWaiting(payment)) {
    const subject = `Your payment of ${formatMoney(payment.amountCents)} did not go through`;
    await mailPayer(change, payment.payer, {
      subject,
      text: `${subject}. ${explainPaymentFailure(result.failureReason)}`,
    });
  }
  await applyResult(change, payment, result);
}
