import {
  bookingRoles,
  describeBooking,
  getBookingDeadline,
  type BookingRole,
  type RentCharge,
} from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney, getStartOfDateInZone } from '@semestay/contract/core';
import { isEqual } from 'date-fns/isEqual';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import type { LockedBooking } from '../../../queries/booking-locks';
import { markReminded } from '../../../queries/booking-schedule';
import { listArrivalReminders } from '../move-in/arrival-instructions';
import { findCoveringPayer } from '../payers/rent-cover';
import { isChargedAutomatically, listCurrentRentCharges } from '../payments/rent-steps';
import { listPlanReminders } from '../proposals/plan-reminders';
import type { BookingChange, BookingStep, Reminder } from './booking-change';
import { alertParty, describeDeadline, recordEvent } from './record-event';

const DEADLINE_NOTICE_HOURS = 24;
const RENT_NOTICE_HOURS = 48;
const PAIR_WARNING = 'If this booking lapses, their teammate is told why and may cancel too.';

function sendReminder(
  change: BookingChange,
  role: BookingRole,
  title: string,
  text: string,
): Promise<void> {
  return alertParty(change, role, `${title}:${change.at.toISOString()}`, {
    title,
    text,
    topic: 'deadline',
  });
}

function listAwaitedRoles({ booking, at }: BookingChange): BookingRole[] {
  if (booking.depositStatus === 'due') return ['provider'];
  if (booking.depositStatus === 'deductions_proposed') return ['tenant'];
  // A proposal has a deadline of its own, but a counter-offer also answers the request.
  const facts = booking.state === 'requested' ? booking : { ...booking, proposal: null };
  return bookingRoles.filter((role) => describeBooking(facts, role, at).mainAction !== null);
}

function canLapseAlone({ state, partnerBookingId, partnerClosureCause }: LockedBooking): boolean {
  return state === 'accepted' && partnerBookingId !== null && partnerClosureCause === null;
}

async function remindAwaitedParties(change: BookingChange, title: string): Promise<void> {
  const { booking, at } = change;
  for (const role of listAwaitedRoles(change)) {
    const { status } = describeBooking(booking, role, at);
    const sentences = [status.sentence, describeDeadline(booking)];
    if (role === 'provider' && canLapseAlone(booking)) sentences.push(PAIR_WARNING);
    await sendReminder(change, role, title, sentences.join(' '));
  }
}

function listDeadlineReminders(booking: LockedBooking): Reminder[] {
  const deadline = getBookingDeadline(booking);
  if (!deadline) return [];
  const { state, startDate, timeZone } = booking;
  const expiresAt = new Date(deadline.at);
  const reminders: Reminder[] = [
    {
      dueAt: subHours(expiresAt, DEADLINE_NOTICE_HOURS),
      expiresAt,
      applyChange: (change) => remindAwaitedParties(change, 'Reminder: one day left'),
    },
  ];
  if (state === 'paid_escrow') {
    reminders.push({
      dueAt: getStartOfDateInZone(startDate, timeZone),
      expiresAt,
      applyChange: (change) => remindAwaitedParties(change, 'Time to move in'),
    });
  }
  return reminders;
}

function listRentReminders(booking: LockedBooking, charge: RentCharge): Reminder[] {
  if (charge.chargeFailedAt) return [];
  const dueAt = getStartOfDateInZone(charge.dueDate, booking.timeZone);
  const amount = formatMoney(charge.amountCents);
  const date = formatCalendarDate(charge.dueDate);
  const isAutomatic = isChargedAutomatically(booking, charge);
  const payer = findCoveringPayer(booking, charge);
  const text = `${amount} rent ${isAutomatic ? 'will be charged' : 'is due'}${payer ? ` to ${payer.name}` : ''} on ${date}.`;
  const advanceNotice: Reminder = {
    dueAt: subHours(dueAt, RENT_NOTICE_HOURS),
    expiresAt: dueAt,
    applyChange: (change) => sendReminder(change, 'tenant', 'Reminder: rent is coming up', text),
  };
  const dueNotice: Reminder = {
    dueAt,
    applyChange: (change) => recordEvent(change, { title: 'Rent due', text, topic: 'money' }),
  };
  return isAutomatic ? [advanceNotice] : [advanceNotice, dueNotice];
}

/** Reminders that have not been sent, and that fall after the event that set their deadline. */
export function listReminderSteps(booking: LockedBooking): BookingStep[] {
  const { stateChangedAt, agreementSentAt, remindedAt } = booking;
  const sentUntil = max([stateChangedAt, agreementSentAt, remindedAt].filter((at) => at !== null));
  const reminders = [
    ...listArrivalReminders(booking),
    ...listDeadlineReminders(booking),
    ...listPlanReminders(booking),
    ...listCurrentRentCharges(booking).flatMap((charge) => listRentReminders(booking, charge)),
  ];
  return reminders
    .filter(({ dueAt }) => dueAt > sentUntil)
    .map(({ dueAt }) => ({
      dueAt,
      async applyChange(change) {
        await markReminded(change.transaction, booking.id, dueAt);
        // The mark covers every reminder of this instant.
        for (const reminder of reminders.filter((other) => isEqual(other.dueAt, dueAt))) {
          const isExpired = reminder.expiresAt && reminder.expiresAt <= change.context.clock.now();
          if (!isExpired) await reminder.applyChange(change);
        }
      },
    }));
}
