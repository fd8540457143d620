import { payoutHoldConditions, type PartyText } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { addHours } from 'date-fns/addHours';
import type { FinalPaymentResult } from '../../../ports/payment-processor';
import type { LockedBooking } from '../../../queries/booking-locks';
import { markPayoutAccountMissing } from '../../../queries/instruments';
import { insertReversal } from '../../../queries/payment-reversals';
import type { PendingPayment } from '../../../queries/payments';
import {
  markPayoutFailed,
  markPayoutHeld,
  markPayoutPaid,
  type UnpaidPayout,
} from '../../../queries/payouts';
import { getPeriodChargeId } from '../../../queries/source-charges';
import type { BookingChange, BookingStep } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import { getPayoutOfPayment, getRetryTime, reservePayment } from './money-records';
import { hasPendingPayment } from './payment-conflicts';

const MAX_HOLD_DAYS = 30;

export function getEscalationTime(heldAt: Date): Date {
  return addHours(heldAt, MAX_HOLD_DAYS * 24);
}

export function recordPayoutEvent(
  change: BookingChange,
  title: string,
  text: PartyText,
): Promise<void> {
  return recordEvent(change, {
    title,
    text,
    topic: 'money',
    audience: 'provider',
    path: '/payouts',
  });
}

export async function reserveTransfer(
  change: BookingChange,
  { periodIndex, amountCents }: UnpaidPayout,
): Promise<string> {
  const { transaction, booking } = change;
  return reservePayment(change, {
    purpose: 'payout',
    periodIndex,
    userId: booking.providerId,
    amountCents,
    sourceId: await getPeriodChargeId(transaction, booking.id, periodIndex),
  });
}

function canReceivePayouts(booking: LockedBooking): boolean {
  return booking.payoutHoldReason === null && !booking.suspendedRoles.includes('provider');
}

function describeHold({ suspendedRoles, payoutHoldReason }: LockedBooking): string {
  return payoutHoldReason && !suspendedRoles.includes('provider')
    ? `It is held until ${payoutHoldConditions[payoutHoldReason]}.`
    : 'It is held while your account is suspended.';
}

async function holdPayout(change: BookingChange, payout: UnpaidPayout): Promise<void> {
  await markPayoutHeld(change.transaction, payout.id, getEscalationTime(change.at));
  const text = `${formatMoney(payout.amountCents)} is waiting for you. ${describeHold(change.booking)}`;
  await recordPayoutEvent(change, 'Payout held', text);
}

async function escalatePayout(change: BookingChange, payout: UnpaidPayout): Promise<void> {
  await markPayoutHeld(change.transaction, payout.id, null);
  const text = `${formatMoney(payout.amountCents)} has been held for ${MAX_HOLD_DAYS} days, so support will review it. ${describeHold(change.booking)}`;
  await recordPayoutEvent(change, 'Payout still held', text);
}

export function findReleasableHeldPayout(booking: LockedBooking): UnpaidPayout | undefined {
  if (!canReceivePayouts(booking) || hasPendingPayment(booking, 'payout')) return undefined;
  return booking.unpaidPayouts.find((payout) => payout.state === 'held');
}

export function listPayoutSteps(booking: LockedBooking): BookingStep[] {
  if (hasPendingPayment(booking, 'payout')) return [];
  const payOrHold = canReceivePayouts(booking) ? reserveTransfer : holdPayout;
  return booking.unpaidPayouts.flatMap((payout) => {
    const isHeld = payout.state === 'held';
    const dueAt = isHeld ? payout.escalateAt : payout.payableAt;
    if (!dueAt) return [];
    const processPayout = isHeld ? escalatePayout : payOrHold;
    return { dueAt: new Date(dueAt), applyChange: (change) => processPayout(change, payout) };
  });
}

export async function applyTransferResult(
  change: BookingChange,
  payment: PendingPayment,
  result: FinalPaymentResult,
): Promise<void> {
  const { transaction, booking, at } = change;
  const payout = getPayoutOfPayment(booking, payment);
  const amount = formatMoney(payment.amountCents);
  if (result.status === 'succeeded') {
    await markPayoutPaid(transaction, payout.id, result.reference, at);
    await recordPayoutEvent(
      change,
      'Payout sent',
      `${amount} was sent to ${payment.instrumentLabel ?? 'your account'}.`,
    );
    return;
  }
  if (result.failureReason === 'no_instrument') {
    await markPayoutAccountMissing(transaction, booking.providerId, addHours(at, 1));
    return holdPayout({ ...change, booking: { ...booking, payoutHoldReason: 'account' } }, payout);
  }
  if (result.failureReason === 'exceeds_charges') {
    // The payer has the money, as after a chargeback, so support resolves it as one.
    const chargeId = await getPeriodChargeId(transaction, booking.id, payout.periodIndex);
    const { id: reference, amountCents } = payment;
    await insertReversal(transaction, chargeId, {
      reference,
      amountCents,
      reason: result.failureReason,
    });
    return holdPayout({ ...change, booking: { ...booking, payoutHoldReason: 'review' } }, payout);
  }
  await markPayoutFailed(transaction, payout.id, getRetryTime(at, payout.failureCount + 1));
  if (payout.failureCount === 0) {
    const text = `We could not send ${amount} to your account. It is still yours, and we keep trying.`;
    await recordPayoutEvent(change, 'Payout delayed', text);
  }
}
