import {
  getPaidThroughDate,
  getTimedTransition,
  hasRoom,
  isClosedState,
  planRent,
  PROPOSAL_HOURS,
  type BookingRole,
  type StayTerms,
} from '@semestay/contract/bookings';
import { addCalendarDays, getStartOfDateInZone, type CalendarDate } from '@semestay/contract/core';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import type { LockedBooking } from '../../../queries/booking-locks';
import { closeOpenProposal, type OpenProposal } from '../../../queries/proposals';
import type { ApplyChange, BookingChange, BookingStep } from '../steps/booking-change';
import { recordEvent } from '../steps/record-event';

type ProposedDates = Pick<OpenProposal, 'kind' | 'startDate' | 'endDate'>;

/** The days after which the proposal could no longer be carried out as shown. */
function listLastValidDates(
  booking: LockedBooking,
  { kind, startDate, endDate }: ProposedDates,
): CalendarDate[] {
  if (kind === 'early_end') {
    return booking.rentPeriods
      .map((period) => period.endDate)
      .filter((date) => date >= endDate)
      .slice(0, 1);
  }
  return [booking.endDate, startDate === booking.startDate ? endDate : startDate];
}

export function getProposalExpiry({ booking, at }: BookingChange, proposal: ProposedDates): Date {
  const timeLimit = addHours(at, PROPOSAL_HOURS);
  const dayLimits = listLastValidDates(booking, proposal).map((date) =>
    getStartOfDateInZone(addCalendarDays(date, 1), booking.timeZone),
  );
  return min([timeLimit, getTimedTransition(booking)?.dueAt ?? timeLimit, ...dayLimits]);
}

/**
 * A payment has covered days that the proposal drops or a part-month that it extends, or a changed
 * minimum charge gives another first payment than the proposal's agreement names.
 */
function isRentOutdated(booking: LockedBooking, proposal: OpenProposal): boolean {
  const { state, rentPeriods } = booking;
  const paidThroughDate = state === 'released' && getPaidThroughDate(rentPeriods);
  if (paidThroughDate && paidThroughDate > proposal.endDate) return true;
  const plan = planRent(booking, proposal);
  return (
    plan.rentPeriods.length !== proposal.periodCount ||
    (proposal.agreement !== null && plan.joinedRentCents !== proposal.joinedRentCents)
  );
}

function hasOtherDates(booking: LockedBooking, { startDate, endDate }: StayTerms): boolean {
  return startDate !== booking.startDate || endDate !== booking.endDate;
}

/** Whether `terms` are a counter-offer on a request's own dates, which have no spot. */
export function isCounterOfferUnavailable(
  booking: LockedBooking,
  proposedBy: BookingRole,
  terms: StayTerms,
): boolean {
  return proposedBy === 'provider' && !hasOtherDates(booking, terms) && !hasRoom(booking);
}

function isStillTrue(booking: LockedBooking, proposal: OpenProposal): boolean {
  return (
    booking.state === proposal.bookingState &&
    booking.endDate === proposal.previousEndDate &&
    booking.pausedAt === null &&
    !booking.isProposalObsolete &&
    !isCounterOfferUnavailable(booking, proposal.proposedBy, proposal) &&
    !isRentOutdated(booking, proposal)
  );
}

/** Whether the open proposal would move the booking to other dates, which still have a spot. */
export function hasProposedDates(booking: LockedBooking): boolean {
  const { proposal } = booking;
  return proposal !== null && isStillTrue(booking, proposal) && hasOtherDates(booking, proposal);
}

async function lapseProposal(change: BookingChange, cause: string): Promise<void> {
  const { transaction, booking } = change;
  await closeOpenProposal(transaction, booking.id, 'lapsed');
  // The end of the booking has an event of its own.
  if (isClosedState(booking.state)) return;
  const text = `${cause} The dates and amounts stay as they were.`;
  await recordEvent(change, { title: 'Proposal lapsed', text, topic: 'deadline' });
}

export function findProposalLapse(booking: LockedBooking): ApplyChange | undefined {
  if (!booking.proposal || isStillTrue(booking, booking.proposal)) return undefined;
  return (change) =>
    lapseProposal(
      change,
      'Something changed since the proposal was made, so it no longer applies.',
    );
}

export function listProposalSteps({ proposal }: LockedBooking): BookingStep[] {
  if (!proposal) return [];
  const applyChange: ApplyChange = (change) =>
    lapseProposal(change, 'The proposal was not answered in time.');
  return [{ dueAt: new Date(proposal.expiresAt), applyChange }];
}
