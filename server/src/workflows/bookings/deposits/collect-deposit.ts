import { COUNTERPART, explainPaymentFailure, sumAmounts } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { FinalPaymentResult } from '../../../ports/payment-processor';
import type { LockedBooking } from '../../../queries/booking-locks';
import {
  addCollectedDeposit,
  insertDueDeposit,
  settleDeposit,
  updateDepositChargeFailed,
  waiveUncollectedDeposit,
} from '../../../queries/deposit-returns';
import type { PendingPayment } from '../../../queries/payments';
import type { UnpaidPayout } from '../../../queries/payouts';
import { isTooSmallToCharge, reservePayment } from '../payments/money-records';
import { hasPendingPayment } from '../payments/payment-conflicts';
import { recordPayoutEvent } from '../payments/payout-steps';
import { redirectPayoutToTenant } from '../payments/refund-steps';
import type { ApplyChange, BookingChange } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';

/** The held and failed payouts. A remainder that is too small to charge also joins a scheduled one. */
function listWithholdablePayouts(booking: LockedBooking, amountCents: number): UnpaidPayout[] {
  const stalledPayouts = booking.unpaidPayouts.filter(({ state }) => state !== 'scheduled');
  const canUseScheduled =
    isTooSmallToCharge(booking, amountCents - sumAmounts(stalledPayouts)) &&
    !hasPendingPayment(booking, 'payout');
  return canUseScheduled ? booking.unpaidPayouts : stalledPayouts;
}

/** What `payouts` cannot cover of `amountCents`, raised to the minimum where `amountCents` allows. */
function getChargeCents(
  booking: LockedBooking,
  payouts: UnpaidPayout[],
  amountCents: number,
): number {
  const uncoveredCents = Math.max(0, amountCents - sumAmounts(payouts));
  const { minimumChargeCents } = booking;
  return isTooSmallToCharge(booking, uncoveredCents) && amountCents >= minimumChargeCents
    ? minimumChargeCents
    : uncoveredCents;
}

/** Takes the returned deposit from payouts the provider has not received, and charges the rest. */
export async function collectDeposit(
  change: BookingChange,
  depositCents = change.booking.uncollectedDepositCents,
): Promise<void> {
  const { transaction, booking } = change;
  const payouts = listWithholdablePayouts(booking, depositCents);
  const chargeCents = getChargeCents(booking, payouts, depositCents);
  let remainingCents = depositCents - chargeCents;
  for (const payout of payouts) {
    if (remainingCents === 0) break;
    const amountCents = Math.min(remainingCents, payout.amountCents);
    await redirectPayoutToTenant(change, payout, amountCents);
    await addCollectedDeposit(transaction, booking.id, amountCents);
    remainingCents -= amountCents;
  }
  if (chargeCents === 0) return;
  await reservePayment(change, {
    purpose: 'deposit_charge',
    periodIndex: null,
    userId: booking.providerId,
    amountCents: chargeCents,
  });
}

async function returnDepositEarly(change: BookingChange): Promise<void> {
  const { transaction, booking } = change;
  await insertDueDeposit(transaction, booking.id);
  await settleDeposit(transaction, booking.id, booking.depositCents);
  await collectDeposit(change, booking.depositCents);
  const text = `The ${formatMoney(booking.depositCents)} deposit is too small to charge after the stay, so it goes back now, out of the payout.`;
  await recordEvent(change, { title: 'Deposit returned early', text, topic: 'money' });
}

/** A deposit that is too small to charge joins a payout at once: none may be left after the stay. */
export function isDepositReturnedEarly(
  booking: Pick<LockedBooking, 'depositCents' | 'minimumChargeCents'>,
): boolean {
  return isTooSmallToCharge(booking, booking.depositCents);
}

export function findEarlyDepositReturn(booking: LockedBooking): ApplyChange | undefined {
  const { depositStatus, depositCents } = booking;
  const canJoinPayout =
    depositStatus === null &&
    isDepositReturnedEarly(booking) &&
    sumAmounts(listWithholdablePayouts(booking, depositCents)) >= depositCents;
  return canJoinPayout ? returnDepositEarly : undefined;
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
  if (isTooSmallToCharge(booking, payment.amountCents)) {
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
