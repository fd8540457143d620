import { COUNTERPART, isStayRunning } from '@semestay/contract/bookings';
import {
  addCalendarDays,
  formatCalendarDate,
  getStartOfDateInZone,
  type CalendarDate,
} from '@semestay/contract/core';
import type { LockedBooking } from '../../../queries/booking-locks';
import { isExtensionWorthOffering } from '../../../queries/proposals';
import type { ApplyChange, BookingChange, Reminder } from '../steps/booking-change';
import { alertParty } from '../steps/record-event';

const MOVE_IN_NOTICE_DAYS = 3;
const EXTENSION_NOTICE_DAYS = 14;

async function inviteChange(
  change: BookingChange,
  key: string,
  title: string,
  text: string,
): Promise<void> {
  if (change.booking.proposal) return;
  const path = `/booking/${change.booking.id}/change`;
  await alertParty(change, 'tenant', key, { title, text, path, topic: 'deadline' });
}

function askAboutMoveIn(change: BookingChange): Promise<void> {
  const { startDate } = change.booking;
  return inviteChange(
    change,
    `move-in-check:${startDate}`,
    `Still moving in on ${formatCalendarDate(startDate, 'MMM d')}?`,
    'If the date holds, there is nothing to do. If you arrive later, propose a new date to ' +
      `${COUNTERPART}, so that your money stays in escrow until you have seen the place.`,
  );
}

async function offerExtension(change: BookingChange): Promise<void> {
  const { id, endDate } = change.booking;
  if (!(await isExtensionWorthOffering(change.transaction, id))) return;
  await inviteChange(
    change,
    `extension:${endDate}`,
    'Want to extend your stay?',
    `Your last day is ${formatCalendarDate(endDate)}, and nobody has booked your spot for the day after. You can ask ${COUNTERPART} for more days.`,
  );
}

/** Asks the tenant whether their dates still fit, unless a proposal is already open. */
export function listPlanReminders(booking: LockedBooking): Reminder[] {
  const remindBefore = (
    date: CalendarDate,
    dayCount: number,
    applyChange: ApplyChange,
  ): Reminder => ({
    dueAt: getStartOfDateInZone(addCalendarDays(date, -dayCount), booking.timeZone),
    expiresAt: getStartOfDateInZone(date, booking.timeZone),
    applyChange,
  });
  if (booking.pausedAt) return [];
  if (booking.state === 'paid_escrow')
    return [remindBefore(booking.startDate, MOVE_IN_NOTICE_DAYS, askAboutMoveIn)];
  return isStayRunning(booking)
    ? [remindBefore(booking.endDate, EXTENSION_NOTICE_DAYS, offerExtension)]
    : [];
}
