import {
  COUNTERPART,
  DEDUCTION_REVIEW_DAYS,
  getBookingDeadline,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { LockedBooking } from '../../../queries/booking-locks';
import { markDeductionsAccepted, settleDeposit } from '../../../queries/deposit-returns';
import { hasPendingPayment } from '../payments/payment-conflicts';
import type { BookingChange, BookingStep } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import { collectDeposit } from './collect-deposit';

export async function returnWholeDeposit(change: BookingChange): Promise<void> {
  const { transaction, booking } = change;
  await settleDeposit(transaction, booking.id, booking.depositCents);
  const deposit = formatMoney(booking.depositCents);
  await recordEvent(change, {
    title: 'No deductions',
    text: {
      tenant: `Your whole ${deposit} deposit comes back to you.`,
      provider: `The whole ${deposit} deposit goes back to ${COUNTERPART}.`,
    },
    topic: 'money',
  });
}

export async function settleDeductions(change: BookingChange): Promise<void> {
  await markDeductionsAccepted(change.transaction, change.booking.id);
  const text =
    change.actor === 'tenant'
      ? {
          tenant: 'You accepted the deductions.',
          provider: `${COUNTERPART} accepted the deductions.`,
        }
      : `The deductions were not contested within ${DEDUCTION_REVIEW_DAYS} days.`;
  await recordEvent(change, { title: 'Deposit settled', text, topic: 'money' });
}

export function listDepositSteps(booking: LockedBooking): BookingStep[] {
  if (booking.depositStatus === null) return [];
  const steps: BookingStep[] = [];
  if (
    booking.uncollectedDepositCents > 0 &&
    !booking.hasDepositChargeFailed &&
    !hasPendingPayment(booking, 'deposit_charge')
  ) {
    steps.push({ dueAt: new Date(booking.processedAt), applyChange: collectDeposit });
  }
  const deadline = getBookingDeadline(booking);
  if (deadline) {
    const applyChange = booking.depositStatus === 'due' ? returnWholeDeposit : settleDeductions;
    steps.push({ dueAt: new Date(deadline.at), applyChange });
  }
  return steps;
}
