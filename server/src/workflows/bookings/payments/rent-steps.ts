import {
  COUNTERPART,
  joinSentences,
  listJoinedRent,
  listUnpaidRent,
  PAYOUT_DELAY_DAYS,
  RENT_RETRY_DAYS,
  sumAmounts,
  type RentPeriod,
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
import {
  markPayoutFunded,
  syncScheduledPayouts,
  type PayoutTiming,
} from '../../../queries/payouts';
import { markRentChargeFailed, updateRentStatus } from '../../../queries/rent-periods';
import { findCoveringPayer, reduceRentCover } from '../payers/rent-cover';
import type { BookingChange, BookingStep } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import {
  explainChargeFailure,
  getRentPeriodOfPayment,
  listRentPeriodsOfPayment,
  reservePayment,
} from './money-records';
import { hasPendingPayment } from './payment-conflicts';

/** The unpaid periods that are already due, and the next one, once the stay has begun. */
export function listCurrentRentPeriods(booking: LockedBooking): RentPeriod[] {
  if (booking.pausedAt) return [];
  // Support's ruling changes the state before the server has released the escrow.
  if (!booking.nextRent || booking.money.escrowCents > 0) return [];
  const today = getDateInZone(new Date(booking.processedAt), booking.timeZone);
  const unpaidPeriods = listUnpaidRent(booking);
  const dueCount = unpaidPeriods.filter(({ dueDate }) => dueDate <= today).length;
  return unpaidPeriods.slice(0, dueCount + 1);
}

export function isChargedAutomatically(booking: LockedBooking, period: RentPeriod): boolean {
  if (findCoveringPayer(booking, period)) return true;
  const { autoPay, autoPayEnabledOn } = booking;
  return autoPay && (!autoPayEnabledOn || period.dueDate > autoPayEnabledOn);
}

/** The date of the period's next automatic charge: its due date, then each retry date. */
function findNextChargeDate(booking: LockedBooking, period: RentPeriod): CalendarDate | undefined {
  if (!isChargedAutomatically(booking, period)) return undefined;
  if (!period.chargeFailedAt) return period.dueDate;
  const failureDate = getDateInZone(new Date(period.chargeFailedAt), booking.timeZone);
  const resumedDate =
    booking.resumedAt && getDateInZone(new Date(booking.resumedAt), booking.timeZone);
  const firstDate = resumedDate && resumedDate > period.dueDate ? resumedDate : period.dueDate;
  const retryDates = RENT_RETRY_DAYS.map((days) => addCalendarDays(firstDate, days));
  return retryDates.find((retryDate) => retryDate > failureDate);
}

export function reserveRentCharge(
  change: BookingChange,
  { periodIndex, dueDate }: RentPeriod,
  origin?: ChargeOrigin,
): Promise<string> {
  const { booking } = change;
  return reservePayment(change, {
    ...origin,
    purpose: 'rent_charge',
    periodIndex,
    userId: booking.tenantId,
    amountCents: sumAmounts(listJoinedRent(booking, dueDate)),
  });
}

export function listRentSteps(booking: LockedBooking): BookingStep[] {
  if (hasPendingPayment(booking, 'rent_charge')) return [];
  return listCurrentRentPeriods(booking).flatMap((period) => {
    const chargeDate = findNextChargeDate(booking, period);
    if (!chargeDate) return [];
    return {
      dueAt: getStartOfDateInZone(chargeDate, booking.timeZone),
      applyChange: (change) =>
        reserveRentCharge(change, period, { payerId: findCoveringPayer(booking, period)?.id }),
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

async function updateChargedPeriods(
  { transaction, booking }: BookingChange,
  payment: PendingPayment,
  status: 'paid' | 'waived',
): Promise<void> {
  for (const { periodIndex } of listRentPeriodsOfPayment(booking, payment)) {
    await updateRentStatus(transaction, booking.id, periodIndex, status);
  }
}

/** Periods that were joined in one charge share the payout of `firstPeriod`. */
async function markRentPaid(
  change: BookingChange,
  payment: PendingPayment,
  firstPeriod: RentPeriod,
): Promise<void> {
  const { transaction, booking, at } = change;
  await updateChargedPeriods(change, payment, 'paid');
  await markPayoutFunded(transaction, booking.id, payment, getPayoutTiming(at, booking.timeZone));
  if (payment.amountCents > firstPeriod.amountCents)
    await syncScheduledPayouts(transaction, booking.id);
}

export async function applyRentChargeResult(
  change: BookingChange,
  payment: PendingPayment,
  result: FinalPaymentResult,
): Promise<void> {
  const { transaction, booking, at } = change;
  const period = getRentPeriodOfPayment(booking, payment);
  const rent = `${formatMoney(payment.amountCents)} rent for ${formatCalendarDate(period.dueDate)}`;

  if (result.status === 'succeeded') {
    await markRentPaid(change, payment, period);
    await reduceRentCover(change, payment, period);
    await recordEvent(change, { title: 'Rent paid', text: `The ${rent} is paid.`, topic: 'money' });
    return;
  }

  // It had no unpaid neighbor to join, and no retry could succeed.
  if (payment.amountCents < booking.minimumChargeCents) {
    await updateChargedPeriods(change, payment, 'waived');
    await syncScheduledPayouts(transaction, booking.id);
    const text = `The ${rent} is too small to charge, so it is no longer owed.`;
    await recordEvent(change, { title: 'Rent waived', text, topic: 'money' });
    return;
  }

  await markRentChargeFailed(transaction, booking.id, period.periodIndex, at);
  const retryDate = findNextChargeDate(booking, { ...period, chargeFailedAt: at.toISOString() });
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
