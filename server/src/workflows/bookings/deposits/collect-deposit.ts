import { COUNTERPART, explainPaymentFailure } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { FinalPaymentResult } from '../../../ports/payment-processor';
import { addCollectedDeposit, updateDepositChargeFailed } from '../../../queries/deposit-returns';
import type { PendingPayment } from '../../../queries/payments';
import { reservePayment } from '../payments/money-records';
import { recordPayoutEvent } from '../payments/payout-steps';
import { redirectPayoutToTenant } from '../payments/refund-steps';
import type { BookingChange } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';

/** Takes the returned deposit from payouts the provider has not received, and charges the rest. */
export async function collectDeposit(change: BookingChange): Promise<void> {
  const { transaction, booking } = change;
  const undeliveredPayouts = booking.unpaidPayouts.filter(({ state }) => state !== 'scheduled');
  let remainingCents = booking.uncollectedDepositCents;
  for (const payout of undeliveredPayouts) {
    const amountCents = Math.min(remainingCents, payout.amountCents);
    await redirectPayoutToTenant(change, payout, amountCents);
    await addCollectedDeposit(transaction, booking.id, amountCents);
    remainingCents -= amountCents;
    if (remainingCents === 0) return;
  }
  await reservePayment(change, {
    purpose: 'deposit_charge',
    periodIndex: null,
    userId: booking.providerId,
    amountCents: remainingCents,
  });
}

export async function applyDepositChargeResult(
  change: BookingChange,
  payment: PendingPayment,
  result: FinalPaymentResult,
): Promise<void> {
  const { transaction, booking } = change;
  const amount = formatMoney(payment.amountCents);
  if (result.status === 'succeeded') {
    await addCollectedDeposit(transaction, booking.id, payment.amountCents);
    const text = `You were charged ${amount} to return the deposit to ${COUNTERPART}.`;
    await recordPayoutEvent(change, 'Deposit charged', text);
    return;
  }
  await updateDepositChargeFailed(transaction, booking.id, true);
  await recordEvent(change, {
    title: 'Deposit delayed',
    text: {
      tenant: `We could not collect ${amount} of your deposit from ${COUNTERPART}. Support is following up.`,
      provider: `The ${amount} charge to return the deposit did not go through. ${explainPaymentFailure(result.failureReason)} You can try again.`,
    },
    topic: 'money',
  });
}
