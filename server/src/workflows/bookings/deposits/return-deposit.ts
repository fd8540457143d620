import {
  bookingRefusals,
  COUNTERPART,
  DEDUCTION_REVIEW_DAYS,
  sumAmounts,
  type Deduction,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { saveDeductions, updateDepositChargeFailed } from '../../../queries/deposit-returns';
import { createFieldRefusal } from '../../../refusal-error';
import type { BookingChange } from '../steps/booking-change';
import { performAction, type BookingKey } from '../steps/perform-action';
import { recordEvent } from '../steps/record-event';
import { returnWholeDeposit } from './deposit-steps';

async function proposeDeductions(change: BookingChange, deductions: Deduction[]): Promise<void> {
  const { transaction, booking, at } = change;
  const deductedCents = sumAmounts(deductions);
  const returnCents = booking.depositCents - deductedCents;
  if (returnCents < 0) throw createFieldRefusal(bookingRefusals.deductionsTooHigh, 'deductions');

  await saveDeductions(transaction, booking.id, { deductions, returnCents }, at);
  const deducted = formatMoney(deductedCents);
  const returned = formatMoney(returnCents);
  await recordEvent(change, {
    title: 'Deductions listed',
    text: {
      tenant: `${COUNTERPART} deducts ${deducted} and returns ${returned}. You can contest this for ${DEDUCTION_REVIEW_DAYS} days.`,
      provider: `You deduct ${deducted} and return ${returned}. ${COUNTERPART} can contest this for ${DEDUCTION_REVIEW_DAYS} days.`,
    },
    topic: 'money',
  });
}

/** The part that is not deducted goes back at once, whatever the tenant says of the rest. */
export function returnDeposit(
  context: Context,
  key: BookingKey,
  { deductions }: { deductions: Deduction[] },
): Promise<void> {
  return performAction(context, key, 'return_deposit', (change) =>
    deductions.length === 0 ? returnWholeDeposit(change) : proposeDeductions(change, deductions),
  );
}

/** Clearing the failure makes the collection step due again. */
export function retryDepositCharge(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'pay_deposit', ({ transaction, booking }) =>
    updateDepositChargeFailed(transaction, booking.id, false),
  );
}
