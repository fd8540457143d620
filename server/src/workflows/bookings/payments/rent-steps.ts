import { PAYOUT_DELAY_DAYS, RENT_RETRY_DAYS } from '@semestay/contract/bookings';
import {
  addCalendarDays,
  formatCalendarDate,
  formatMoney,
  getDateInZone,
  getStartOfDateInZone,
  type CalendarDate,
} from '@semestay/contract/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { PaymentResult } from '../../../ports/payment-processor';
import type { LockedBooking } from '../../../queries/booking-locks';
import type { PendingPayment } from '../../../queries/payments';
import {
  markPayoutFunded,
  markRentChargeFailed,
  type PayoutTiming,
  type UnpaidPayout,
} from '../../../queries/payouts';
import type { BookingChange, BookingStep } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';
import { getPayoutOfPayment, reservePayment } from './money-records';

/** The uncharged periods that are already due, and the next one. Oldest first. */
export function listCurrentRentPeriods(booking: LockedBooking): UnpaidPayout[] {
  const today = getDateInZone(new Date(booking.processedAt), booking.timeZone);
  const uncharged = booking.unpaidPayouts.filter((payout) => payout.payableAt === null);
  const dueCount = uncharged.filter((payout) => payout.rentDueDate <= today).length;
  return uncharged.slice(0, dueCount + 1);
}

/** The date of the period's next automatic charge: its due date, then each retry date. */
function findNextChargeDate(
  booking: LockedBooking,
  period: UnpaidPayout,
): CalendarDate | undefined {
  if (!booking.autoPay) return undefined;
  if (!period.chargeFailedAt) return period.rentDueDate;
  const failureDate = getDateInZone(new Date(period.chargeFailedAt), booking.timeZone);
  const retryDates = RENT_RETRY_DAYS.map((days) => addCalendarDays(period.rentDueDate, days));
  return retryDates.find((retryDate) => retryDate > failureDate);
}

export function reserveRentCharge(
  change: BookingChange,
  { periodIndex, amountCents }: UnpaidPayout,
): Promise<string> {
  const { booking } = change;
  return reservePayment(change, {
    purpose: 'rent_charge',
    periodIndex,
    userId: booking.tenantId,
    amountCents,
  });
}

export function listRentSteps(booking: LockedBooking): BookingStep[] {
  return listCurrentRentPeriods(booking).flatMap((period) => {
    const chargeDate = findNextChargeDate(booking, period);
    if (!chargeDate) return [];
    return {
      dueAt: getStartOfDateInZone(chargeDate, booking.timeZone),
      applyChange: (change) => reserveRentCharge(change, period),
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

export async function applyRentChargeResult(
  change: BookingChange,
  payment: PendingPayment,
  result: PaymentResult,
): Promise<void> {
  const { transaction, booking, at } = change;
  const period = getPayoutOfPayment(booking, payment);
  const rent = `${formatMoney(payment.amountCents)} rent for ${formatCalendarDate(period.rentDueDate)}`;

  if (result.status === 'succeeded') {
    await markPayoutFunded(transaction, period.id, getPayoutTiming(at, booking.timeZone));
    await recordEvent(change, { title: 'Rent paid', text: `The ${rent} is paid.`, topic: 'money' });
    return;
  }

  await markRentChargeFailed(transaction, period.id, at);
  const retryDate = findNextChargeDate(booking, { ...period, chargeFailedAt: at.toISOString() });
  const outlook = retryDate
    ? `We try again on ${formatCalendarDate(retryDate)}, or the tenant can pay now.`
    : 'It will not be tried again automatically. The tenant can pay now.';
  await recordEvent(change, {
    title: 'Rent payment failed',
    text: `The ${rent} did not go through. ${outlook}`,
    topic: 'money',
  });
}
