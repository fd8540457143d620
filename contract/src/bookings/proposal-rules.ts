import { addCalendarMonths, formatCalendarDate, limits, type CalendarDate } from '../core';
import type { TermsChange } from './proposals';
import { getPaidThroughDate, type RentPeriod } from './rent-periods';
import { describeMinimumStay, meetsMinimumStay, type BookingTerms } from './rent-schedule';
import { isUnpaidState, type BookingState } from './transitions';

export const PROPOSAL_HOURS = 72;

export type TermName = keyof BookingTerms;

interface ChangeableBooking extends BookingTerms {
  state: BookingState;
  rentPeriods: RentPeriod[];
}

interface TermsProblem {
  field: TermName;
  message: string;
}

const termNames: TermName[] = ['startDate', 'endDate', 'rentCents', 'depositCents'];

export function listChangeableTerms(state: BookingState): TermName[] {
  if (isUnpaidState(state)) return termNames;
  if (state === 'paid_escrow') return ['startDate', 'endDate'];
  return state === 'released' ? ['endDate'] : [];
}

/** Whether a booking that can be changed in `state` has a signed agreement to replace. */
export function needsNewSignatures(state: BookingState): boolean {
  return state !== 'requested' && state !== 'accepted';
}

export function mergeTerms(current: BookingTerms, change: TermsChange = {}): BookingTerms {
  return {
    startDate: change.startDate ?? current.startDate,
    endDate: change.endDate ?? current.endDate,
    rentCents: change.rentCents ?? current.rentCents,
    depositCents: change.depositCents ?? current.depositCents,
  };
}

export function listChangedTerms(current: BookingTerms, terms: BookingTerms): TermName[] {
  return termNames.filter((name) => terms[name] !== current[name]);
}

function findEndDateProblem(
  booking: ChangeableBooking,
  { startDate, endDate }: BookingTerms,
  today: CalendarDate,
): string | null {
  if (endDate < today) return 'The last day cannot be in the past.';
  if (!meetsMinimumStay(startDate, endDate)) return describeMinimumStay(startDate);
  const paidThroughDate = booking.state === 'released' && getPaidThroughDate(booking.rentPeriods);
  if (paidThroughDate && endDate < paidThroughDate) {
    return `Rent is paid through ${formatCalendarDate(paidThroughDate)}. End on that day or later.`;
  }
  if (endDate > addCalendarMonths(today, 12 * limits.yearsAhead)) {
    return `The last day is more than ${limits.yearsAhead} years away. Check the year.`;
  }
  return null;
}

/** Why `booking` cannot change to `terms`, or null when it can. It does not check for a free spot. */
export function findTermsProblem(
  booking: ChangeableBooking,
  terms: BookingTerms,
  today: CalendarDate,
): TermsProblem | null {
  const changeableTerms = listChangeableTerms(booking.state);
  const changedTerms = listChangedTerms(booking, terms);
  const fixedTerm = changedTerms.find((name) => !changeableTerms.includes(name));
  if (fixedTerm === 'startDate') {
    return { field: fixedTerm, message: 'The stay has begun, so only its last day can change.' };
  }
  if (fixedTerm) {
    return {
      field: fixedTerm,
      message: 'The rent and the deposit cannot change after the first payment.',
    };
  }
  if (changedTerms.includes('startDate') && terms.startDate < today) {
    return { field: 'startDate', message: 'A stay cannot start in the past.' };
  }
  const message = findEndDateProblem(booking, terms, today);
  return message ? { field: 'endDate', message } : null;
}
