import { COUNTERPART, explainPaymentFailure } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { FinalPaymentResult } from '../../../ports/payment-processor';
import type { LockedBooking } from '../../../queries/booking-locks';
import {
  addCollectedDeposit,
  updateDepositChargeFailed,
  waiveUncollectedDeposit,
} from '../../../queries/deposit-returns';
import type { PendingPayment } from '../../../queries/payments';
import type { UnpaidPayout } from '../../../queries/payouts';
import { reservePayment } from '../payments/money-records';
import { hasPendingPayment } from '../payments/payment-conflicts';
import { recordPayoutEvent } from '../payments/payout-steps';
import { redirectPayoutToTenant } from '../payments/refund-steps';
import type { BookingChange } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';

/** The held and failed payouts. An amount that is too small to charge also joins a scheduled one. */
function listWithholdablePayouts(booking: LockedBooking): UnpaidPayout[] {
  const canUseScheduled =
    booking.uncollectedDepositCents < booking.minimumChargeCents &&
    !hasPendingPayment(booking, 'payout');
  return booking.unpaidPayouts.filter(({ state }) => state !== 'scheduled' || canUseScheduled);
}

/** Takes the returned deposit from payouts the provider has not received, and charges the rest. */
export async function collectDeposit(change: BookingChange): Promise<void> {
  const { transaction, booking } = change;
  let remainingCents = booking.uncollectedDepositCents;
  for (const payout of listWithholdablePayouts(booking)) {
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
  if (payment.amountCents < booking.minimumChargeCents) {
    await waiveUncollectedDeposit(transaction, booking.id);
    const text = `The remaining ${amount} of the deposit is too small to charge, so Semestay cannot return it.`;
    await recordEvent(change, { title: 'Too small to return', text, topic: 'money' });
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
