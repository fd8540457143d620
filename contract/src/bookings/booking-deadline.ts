import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { addCalendarDays, getDateInZone, getStartOfDateInZone } from '../core';
import type { BookingFacts } from './booking-facts';
import { getTimedTransition, type BookingState } from './transitions';

export const DEPOSIT_RETURN_DAYS = 14;
export const DEDUCTION_REVIEW_DAYS = 14;

interface BookingDeadline {
  at: string;
  /** Reads as a sentence when the time follows it: "Pay by" + " May 3, 9:00 AM". */
  label: string;
}

const deadlineLabels: Partial<Record<BookingState, string>> = {
  requested: 'Answer due by',
  accepted: 'Both signatures due by',
  signed: 'Payment due by',
  paid_escrow: 'Escrow is released automatically on',
};

function getDepositDeadline(booking: BookingFacts, stayEndedAt: string): Date {
  const { endDate, timeZone, resumedAt, closureCause } = booking;
  const dueSince = max([stayEndedAt, resumedAt ?? stayEndedAt]);
  const dayBefore = addCalendarDays(getDateInZone(dueSince, timeZone), -1);
  // A stay that support cancels is over before its `endDate`.
  const lastDate = dayBefore > endDate || closureCause ? dayBefore : endDate;
  return getStartOfDateInZone(addCalendarDays(lastDate, DEPOSIT_RETURN_DAYS), timeZone);
}

/** When the booking moves on by itself if nobody acts. */
export function getBookingDeadline(booking: BookingFacts): BookingDeadline | null {
  const { state, stayEndedAt, depositStatus, deductionsProposedAt, resumedAt } = booking;
  if (booking.pausedAt) return null;
  if (depositStatus === 'due' && stayEndedAt) {
    return {
      at: getDepositDeadline(booking, stayEndedAt).toISOString(),
      label: 'The whole deposit is returned automatically on',
    };
  }
  if (depositStatus === 'deductions_proposed' && deductionsProposedAt) {
    const reviewStart = max([deductionsProposedAt, resumedAt ?? deductionsProposedAt]);
    return {
      at: addHours(reviewStart, DEDUCTION_REVIEW_DAYS * 24).toISOString(),
      label: 'Deductions can be contested until',
    };
  }
  const transition = getTimedTransition(booking);
  const isUnsent = state === 'accepted' && !booking.hasAgreement;
  const label = isUnsent ? 'Agreement to be sent by' : deadlineLabels[state];
  return transition && label ? { at: transition.dueAt.toISOString(), label } : null;
}
