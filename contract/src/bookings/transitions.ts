import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { addCalendarDays, getStartOfDateInZone, type CalendarDate } from '../core/dates';

export const bookingStates = [
  'requested',
  'accepted',
  'signed',
  'paid_escrow',
  'moved_in',
  'disputed',
  'released',
  'refunded',
  'declined',
  'cancelled',
] as const;
export type BookingState = (typeof bookingStates)[number];

export const bookingRoles = ['tenant', 'provider'] as const;
export type BookingRole = (typeof bookingRoles)[number];
export type BookingActor = BookingRole | 'timer' | 'support' | 'landlord';

interface BookingTransition {
  from: BookingState;
  to: BookingState;
  actors: BookingActor[];
  /** When the `timer` actor makes this transition. */
  deadline?: {
    hours: number;
    getStart(booking: BookingTiming): Date;
    notAfterStartDate?: true;
  };
}

export const REQUEST_TIMEOUT_DAYS = 7;
export const LAPSE_HOURS = 72;
/** The time to pay again after a first payment that was in progress has failed. */
export const PAYMENT_RETRY_HOURS = 24;
export const DISPUTE_WINDOW_HOURS = 72;

/** A new agreement starts a new period for signing it or paying on it. */
function getLapseStart({ agreementSentAt, stateChangedAt }: BookingTiming): Date {
  return agreementSentAt ? max([stateChangedAt, agreementSentAt]) : new Date(stateChangedAt);
}

function getDisputeWindowStart(booking: BookingTiming): Date {
  const moveInAt = getStartOfDateInZone(booking.startDate, booking.timeZone);
  return max([
    moveInAt,
    booking.disputeWindowRestartedAt ?? moveInAt,
    booking.resumedAt ?? moveInAt,
  ]);
}

const lapseDeadline = {
  hours: LAPSE_HOURS,
  getStart: getLapseStart,
  notAfterStartDate: true,
} as const;
const requestDeadline = { ...lapseDeadline, hours: REQUEST_TIMEOUT_DAYS * 24 };
const disputeDeadline = { hours: DISPUTE_WINDOW_HOURS, getStart: getDisputeWindowStart };

/** Every permitted change of state. The table `booking_transitions` must list the same pairs. */
export const bookingTransitions: BookingTransition[] = [
  { from: 'requested', to: 'accepted', actors: ['provider'] },
  { from: 'requested', to: 'declined', actors: ['provider', 'timer'], deadline: requestDeadline },
  { from: 'requested', to: 'cancelled', actors: ['tenant', 'provider', 'support'] },
  { from: 'accepted', to: 'signed', actors: ['tenant', 'provider'] },
  {
    from: 'accepted',
    to: 'cancelled',
    actors: ['tenant', 'provider', 'timer', 'support'],
    deadline: lapseDeadline,
  },
  { from: 'signed', to: 'paid_escrow', actors: ['tenant'] },
  {
    from: 'signed',
    to: 'cancelled',
    actors: ['tenant', 'provider', 'timer', 'support'],
    deadline: lapseDeadline,
  },
  { from: 'paid_escrow', to: 'moved_in', actors: ['tenant'] },
  { from: 'paid_escrow', to: 'disputed', actors: ['tenant'] },
  { from: 'paid_escrow', to: 'released', actors: ['timer'], deadline: disputeDeadline },
  { from: 'paid_escrow', to: 'cancelled', actors: ['tenant', 'provider', 'support'] },
  { from: 'moved_in', to: 'released', actors: ['tenant'] },
  { from: 'disputed', to: 'released', actors: ['support'] },
  { from: 'disputed', to: 'refunded', actors: ['support'] },
  { from: 'released', to: 'cancelled', actors: ['support'] },
];

export function canTransition(from: BookingState, to: BookingState, actor: BookingActor): boolean {
  return bookingTransitions.some(
    (transition) =>
      transition.from === from && transition.to === to && transition.actors.includes(actor),
  );
}

/** A closed booking has no transition left. */
export function isClosedState(state: BookingState): boolean {
  return !bookingTransitions.some((transition) => transition.from === state);
}

/** The states in which the tenant's first payment stands. */
export function isPaidState(state: BookingState): boolean {
  return ['paid_escrow', 'moved_in', 'disputed', 'released'].includes(state);
}

/** The booking is live, and its first payment is still to come. */
export function isUnpaidState(state: BookingState): boolean {
  return state === 'requested' || state === 'accepted' || state === 'signed';
}

export function getOtherRole(role: BookingRole): BookingRole {
  return role === 'tenant' ? 'provider' : 'tenant';
}

export interface BookingTiming {
  state: BookingState;
  stateChangedAt: string;
  startDate: CalendarDate;
  timeZone: string;
  agreementSentAt: string | null;
  /** Set when the tenant could not use the window that opens on move-in day. */
  disputeWindowRestartedAt: string | null;
  /** Set while a party is suspended. No deadline runs and no rent is charged. */
  pausedAt: string | null;
  /** The end of a suspension or a dispute. Every window starts afresh at this time. */
  resumedAt: string | null;
  /** A first payment that is in progress keeps the booking from lapsing. */
  pendingCharges: unknown[];
  /** Set when such a payment has failed late. The booking does not lapse before this time. */
  paymentRetryUntil: string | null;
}

/** `instant`, or the end of `startDate` in `timeZone` if that comes first. */
function clampToStartDate(instant: Date, { startDate, timeZone }: BookingTiming): Date {
  // In no zone does a date end before it begins in UTC, and a zone lookup is slow.
  if (instant.getTime() < Date.parse(startDate)) return instant;
  return min([instant, getStartOfDateInZone(addCalendarDays(startDate, 1), timeZone)]);
}

/** The transition that the timer will make from the booking's state, if it has one. */
export function getTimedTransition(
  booking: BookingTiming,
): { to: BookingState; dueAt: Date } | undefined {
  const { state } = booking;
  const transition = bookingTransitions.find(({ from, deadline }) => from === state && deadline);
  const isBeingPaid = state === 'signed' && booking.pendingCharges.length > 0;
  if (!transition?.deadline || booking.pausedAt || isBeingPaid) return undefined;

  const { hours, getStart, notAfterStartDate } = transition.deadline;
  const periodEnd = addHours(getStart(booking), hours);
  const dueAt = notAfterStartDate ? clampToStartDate(periodEnd, booking) : periodEnd;
  const retryUntil = state === 'signed' ? booking.paymentRetryUntil : null;
  return { to: transition.to, dueAt: retryUntil ? max([dueAt, retryUntil]) : dueAt };
}
