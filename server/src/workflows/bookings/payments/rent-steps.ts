import {
  COUNTERPART,
  findNextRent,
  joinSentences,
  listLaterRent,
  listRentCharges,
  PAYOUT_DELAY_DAYS,
  RENT_RETRY_DAYS,
  type RentCharge,
} from '@semestay/contract/bookings';
import {
  addCalendarDays,
  formatCalendarDate,
  formatMoney,
  getDateInZone,
  getStartOfDateInZone,
  type CalendarDate,
} from '@semestay/contract/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { FinalPaymentResult } from '../../../ports/payment-processor';
import type { LockedBooking } from '../../../queries/booking-locks';
import type { ChargeOrigin, PendingPayment } from '../../../queries/payments';
import { markPayoutFunded, type PayoutTiming } from '../../../queries/payouts';
import { markRentChargeFailed } from '../../../queries/rent-periods';
import { findCoveringPayer, reduceRentCover } from '../payers/rent-cover';
import type { BookingChange, BookingStep } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import {
  explainChargeFailure,
  getRentPeriodOfPayment,
  isTooSmallToCharge,
  listRentPeriodsOfPayment,
  reservePayment,
} from './money-records';
import { hasPendingPayment } from './payment-conflicts';
import { settlePeriods } from './schedule-payouts';

/** The charges that are already due, and the next one, once the stay has begun. */
export function listCurrentRentCharges(booking: LockedBooking): RentCharge[] {
  if (booking.pausedAt) return [];
  // Support's ruling changes the state before the server has released the escrow.
  if (!findNextRent(booking) || booking.money.escrowCents > 0) return [];
  const today = getDateInZone(new Date(booking.processedAt), booking.timeZone);
  const charges = listRentCharges(booking);
  const dueCount = charges.filter(({ dueDate }) => dueDate <= today).length;
  return charges.slice(0, dueCount + 1);
}

export function isChargedAutomatically(booking: LockedBooking, charge: RentCharge): boolean {
  if (findCoveringPayer(booking, charge)) return true;
  const { autoPay, autoPayEnabledOn } = booking;
  return autoPay && (!autoPayEnabledOn || charge.dueDate > autoPayEnabledOn);
}

/** The date of the charge's next automatic attempt: its due date, then each retry date. */
function findNextChargeDate(booking: LockedBooking, charge: RentCharge): CalendarDate | undefined {
  if (!isChargedAutomatically(booking, charge)) return undefined;
  if (!charge.chargeFailedAt) return charge.dueDate;
  const failureDate = getDateInZone(new Date(charge.chargeFailedAt), booking.timeZone);
  const resumedDate =
    booking.resumedAt && getDateInZone(new Date(booking.resumedAt), booking.timeZone);
  const firstDate = resumedDate && resumedDate > charge.dueDate ? resumedDate : charge.dueDate;
  const retryDates = RENT_RETRY_DAYS.map((days) => addCalendarDays(firstDate, days));
  return retryDates.find((retryDate) => retryDate > failureDate);
}

export function reserveRentCharge(
  change: BookingChange,
  { periodIndex, amountCents }: RentCharge,
  origin?: ChargeOrigin,
): Promise<string> {
  const userId = change.booking.tenantId;
  return reservePayment(change, {
    ...origin,
    purpose: 'rent_charge',
    periodIndex,
    userId,
    amountCents,
  });
}

/** The step only advances `processedAt`, by which support's views tell that rent is due. */
function listPausedRentSteps(booking: LockedBooking): BookingStep[] {
  const { processedAt, timeZone } = booking;
  const [charge] = listLaterRent(booking, getDateInZone(new Date(processedAt), timeZone));
  if (!charge) return [];
  const dueAt = getStartOfDateInZone(charge.dueDate, timeZone);
  return [{ dueAt, applyChange: () => Promise.resolve() }];
}

export function listRentSteps(booking: LockedBooking): BookingStep[] {
  if (booking.pausedAt) return listPausedRentSteps(booking);
  if (hasPendingPayment(booking, 'rent_charge')) return [];
  return listCurrentRentCharges(booking).flatMap((charge) => {
    const chargeDate = findNextChargeDate(booking, charge);
    if (!chargeDate) return [];
    return {
      dueAt: getStartOfDateInZone(chargeDate, booking.timeZone),
      applyChange: (change) =>
        reserveRentCharge(change, charge, { payerId: findCoveringPayer(booking, charge)?.id }),
    };
  });
}

/** Counts calendar days in `timeZone`, so that a clock change does not move the due date. */
function getPayoutTiming(chargedAt: Date, timeZone: string): PayoutTiming {
  const chargeDate = getDateInZone(chargedAt, timeZone);
  const timeOfDayMs = chargedAt.getTime() - getStartOfDateInZone(chargeDate, timeZone).getTime();
  const dueDate = addCalendarDays(chargeDate, PAYOUT_DELAY_DAYS);
  return {
    dueDate,
    payableAt: addMilliseconds(getStartOfDateInZone(dueDate, timeZone), timeOfDayMs),
  };
}

async function markRentPaid(change: BookingChange, charge: RentCharge): Promise<void> {
  const { transaction, booking, at } = change;
  await markPayoutFunded(transaction, booking.id, charge, getPayoutTiming(at, booking.timeZone));
  await settlePeriods(change, charge.periods, 'paid');
}

export async function applyRentChargeResult(
  change: BookingChange,
  payment: PendingPayment,
  result: FinalPaymentResult,
): Promise<void> {
  const { transaction, booking, at } = change;
  const charge = {
    ...getRentPeriodOfPayment(booking, payment),
    amountCents: payment.amountCents,
    periods: listRentPeriodsOfPayment(booking, payment),
  };
  const rent = `${formatMoney(payment.amountCents)} rent for ${formatCalendarDate(charge.dueDate)}`;

  if (result.status === 'succeeded') {
    await markRentPaid(change, charge);
    await reduceRentCover(change, payment, charge);
    await recordEvent(change, { title: 'Rent paid', text: `The ${rent} is paid.`, topic: 'money' });
    return;
  }

  // It had no unpaid neighbor to join, and no retry could succeed.
  if (isTooSmallToCharge(booking, payment.amountCents)) {
    await settlePeriods(change, charge.periods, 'waived');
    const text = `The ${rent} is too small to charge, so it is no longer owed.`;
    await recordEvent(change, { title: 'Rent waived', text, topic: 'money' });
    return;
  }

  await markRentChargeFailed(transaction, booking.id, charge.periodIndex, at);
  const retryDate = findNextChargeDate(booking, { ...charge, chargeFailedAt: at.toISOString() });
  const outlook = retryDate
    ? `We try again on ${formatCalendarDate(retryDate)}.`
    : 'It will not be tried again automatically.';
  await recordEvent(change, {
    title: 'Rent payment failed',
    text: joinSentences(
      `The ${rent} did not go through.`,
      { tenant: explainChargeFailure(payment, result.failureReason), provider: '' },
      outlook,
      {
        tenant: 'You can pay now.',
        provider: `${COUNTERPART} can pay now.`,
      },
    ),
    topic: 'money',
  });
}
