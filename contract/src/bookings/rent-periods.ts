import { z } from 'zod';
import { addCalendarDays, type CalendarDate } from '../core';
import {
  buildRentSchedule,
  sumAmounts,
  type RentInstallment,
  type StayTerms,
} from './rent-schedule';
import { isClosedState, type BookingState } from './transitions';

export const rentInstallmentSchema = z.object({ dueDate: z.iso.date(), amountCents: z.int() });

/** A month of the stay, or a part of one. `dueDate` is also its first day. */
export const rentPeriodSchema = rentInstallmentSchema.extend({
  periodIndex: z.int(),
  endDate: z.iso.date(),
  /** `due` includes rent whose date has not come yet. */
  status: z.enum(['due', 'paid', 'waived']),
  chargeFailedAt: z.iso.datetime().nullable(),
});
export type RentPeriod = z.infer<typeof rentPeriodSchema>;

export interface RentRecord {
  state: BookingState;
  stayEndedAt: string | null;
  rentPeriods: RentPeriod[];
  joinedRentCents: number;
}

export function toInstallment({ dueDate, amountCents }: RentInstallment): RentInstallment {
  return { dueDate, amountCents };
}

/** The first month, and the following periods that `joinedRentCents` pays in full. */
export function listFirstPaymentPeriods({
  rentPeriods,
  joinedRentCents,
}: Pick<RentRecord, 'rentPeriods' | 'joinedRentCents'>): RentPeriod[] {
  const periods = rentPeriods.slice(0, 1);
  let remainingCents = joinedRentCents;
  for (const period of rentPeriods.slice(1)) {
    if (period.amountCents === 0 || period.amountCents > remainingCents) break;
    periods.push(period);
    remainingCents -= period.amountCents;
  }
  return periods;
}

/** The unpaid rent after the first payment, oldest first. A booking that never began has none. */
export function listUnpaidRent(booking: RentRecord): RentPeriod[] {
  if (isClosedState(booking.state) && booking.stayEndedAt === null) return [];
  return booking.rentPeriods
    .slice(listFirstPaymentPeriods(booking).length)
    .filter(({ status, amountCents }) => status === 'due' && amountCents > 0);
}

/** The last day of the latest paid period. An earlier period may still be owed. */
export function getPaidThroughDate(rentPeriods: RentPeriod[]): CalendarDate | null {
  return rentPeriods.filter(({ status }) => status === 'paid').at(-1)?.endDate ?? null;
}

/** The earliest last day of a running stay: neither in the past nor before the last day paid for. */
export function getEarlyEndDate(rentPeriods: RentPeriod[], today: CalendarDate): CalendarDate {
  const paidThroughDate = getPaidThroughDate(rentPeriods);
  return paidThroughDate && paidThroughDate > today ? paidThroughDate : today;
}

/** Splits the installment that covers `dueDate` in two, unless one already starts on that day. */
function splitSchedule(
  schedule: RentInstallment[],
  terms: StayTerms,
  dueDate: CalendarDate,
): RentInstallment[] {
  const earlier = schedule.filter((installment) => installment.dueDate <= dueDate);
  const covering = earlier.pop();
  if (!covering || covering.dueDate === dueDate || dueDate > terms.endDate) return schedule;

  const rentUntilSplit = buildRentSchedule({ ...terms, endDate: addCalendarDays(dueDate, -1) });
  const firstPartCents = sumAmounts(rentUntilSplit) - sumAmounts(earlier);
  return [
    ...earlier,
    { dueDate: covering.dueDate, amountCents: firstPartCents },
    { dueDate, amountCents: covering.amountCents - firstPartCents },
    ...schedule.slice(earlier.length + 1),
  ];
}

/**
 * The periods of a stay on `terms`, with the statuses of `currentPeriods`. A part-month that is paid
 * or waived keeps its amount, so the rest of its month becomes a period of its own.
 */
export function planRentPeriods(terms: StayTerms, currentPeriods: RentPeriod[] = []): RentPeriod[] {
  let schedule = buildRentSchedule(terms);
  // The first period is always a whole month, and moves with the start date.
  for (const { status, endDate } of currentPeriods.slice(1)) {
    if (status !== 'due') schedule = splitSchedule(schedule, terms, addCalendarDays(endDate, 1));
  }
  return schedule.map((installment, periodIndex) => {
    const next = schedule[periodIndex + 1];
    const { status = 'due', chargeFailedAt = null } = currentPeriods[periodIndex] ?? {};
    const endDate = next ? addCalendarDays(next.dueDate, -1) : terms.endDate;
    return { ...installment, periodIndex, endDate, status, chargeFailedAt };
  });
}
