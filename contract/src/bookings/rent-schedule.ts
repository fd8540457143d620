import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  formatCalendarDate,
  formatDateRange,
  type CalendarDate,
} from '../core/dates';
import { formatList } from '../core/format-list';
import { formatMoney } from '../core/format-money';
import { memoizeByDate } from '../core/memoize-by-date';

/** A failed automatic charge is tried again this many days after its due date. */
export const RENT_RETRY_DAYS = [1, 3, 5];
export const PAYOUT_DELAY_DAYS = 2;

const MIN_SUMMARIZED_RUN_LENGTH = 4;
const MAX_MONTH_DAYS = 31;

export interface RentInstallment {
  dueDate: CalendarDate;
  amountCents: number;
}

export interface StayTerms {
  startDate: CalendarDate;
  /** The last day of the stay, included. */
  endDate: CalendarDate;
  rentCents: number;
}

/** What the parties can agree to change. */
export interface BookingTerms extends StayTerms {
  depositCents: number;
}

/** The minimum stay is one whole rent period. */
export const getEarliestEndDate = memoizeByDate((startDate) =>
  addCalendarDays(addCalendarMonths(startDate, 1), -1),
);

export function meetsMinimumStay(startDate: CalendarDate, endDate: CalendarDate): boolean {
  return endDate >= getEarliestEndDate(startDate);
}

/** The last start date that leaves the minimum stay before `endDate`. */
export function getLatestStartDate(endDate: CalendarDate): CalendarDate {
  // No month is shorter than 28 days.
  let startDate = addCalendarDays(endDate, -27);
  while (!meetsMinimumStay(startDate, endDate)) startDate = addCalendarDays(startDate, -1);
  return startDate;
}

export function describeMinimumStay(startDate: CalendarDate): string {
  return `The minimum stay is one month. End on ${formatCalendarDate(getEarliestEndDate(startDate))} or later.`;
}

/** Rent only, first month included. A last part-period is prorated by days and rounded down. */
export function buildRentSchedule({ startDate, endDate, rentCents }: StayTerms): RentInstallment[] {
  const schedule: RentInstallment[] = [];
  let dueDate = startDate;
  while (dueDate <= endDate) {
    // Months always count from `startDate`, so clamping never drifts.
    const nextDueDate = addCalendarMonths(startDate, schedule.length + 1);
    const periodDayCount = countDaysBetween(dueDate, nextDueDate);
    const stayedDayCount = Math.min(periodDayCount, countDaysBetween(dueDate, endDate) + 1);
    schedule.push({
      dueDate,
      amountCents: Math.floor((rentCents * stayedDayCount) / periodDayCount),
    });
    dueDate = nextDueDate;
  }
  return schedule;
}

export function sumAmounts(items: readonly { amountCents: number }[]): number {
  return items.reduce((total, item) => total + item.amountCents, 0);
}

export function sumRent(terms: StayTerms): number {
  return sumAmounts(buildRentSchedule(terms));
}

interface RentScheduleLine {
  /** "May 15, 2027", or "Monthly, May 15 – Dec 15, 2027" for a run. */
  label: string;
  /** The amount of each payment. */
  amountCents: number;
  paymentCount: number;
}

function continuesRun(previous: RentInstallment, next: RentInstallment): boolean {
  const isNextMonth = countDaysBetween(previous.dueDate, next.dueDate) <= MAX_MONTH_DAYS;
  return isNextMonth && previous.amountCents === next.amountCents;
}

function summarizeRun(run: RentInstallment[]): RentScheduleLine[] {
  const [first, last] = [run[0], run.at(-1)];
  if (first && last && run.length >= MIN_SUMMARIZED_RUN_LENGTH) {
    const label = `Monthly, ${formatDateRange(first.dueDate, last.dueDate)}`;
    return [{ label, amountCents: first.amountCents, paymentCount: run.length }];
  }
  return run.map(({ dueDate, amountCents }) => ({
    label: formatCalendarDate(dueDate),
    amountCents,
    paymentCount: 1,
  }));
}

/** One line a payment, except that a long run of equal months becomes one line. */
export function summarizeRentSchedule(schedule: RentInstallment[]): RentScheduleLine[] {
  const runs: RentInstallment[][] = [];
  schedule.forEach((installment, index) => {
    const previous = schedule[index - 1];
    if (previous && continuesRun(previous, installment)) runs.at(-1)?.push(installment);
    else runs.push([installment]);
  });
  return runs.flatMap(summarizeRun);
}

interface FirstPaymentParts {
  rentCents: number;
  joinedRentCents: number;
  depositCents: number;
}

/** The payment that goes into escrow: the first month, any rent that joins it, and the deposit. */
export function getFirstPaymentCents(parts: FirstPaymentParts): number {
  return parts.rentCents + parts.joinedRentCents + parts.depositCents;
}

/** "$1,450.00 goes into escrow: the first month and the deposit" */
export function describeFirstPayment(parts: FirstPaymentParts): string {
  const { joinedRentCents, depositCents } = parts;
  const partNames = ['the first month'];
  if (joinedRentCents > 0) partNames.push(`${formatMoney(joinedRentCents)} of later rent`);
  if (depositCents > 0) partNames.push('the deposit');
  return `${formatMoney(getFirstPaymentCents(parts))} goes into escrow: ${formatList(partNames)}`;
}
