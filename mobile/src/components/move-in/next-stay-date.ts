import type { Booking } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import { countDaysBetween, formatCalendarDate } from '@semestay/contract/schemaless';

function formatUpcomingDate(date: CalendarDate, today: CalendarDate): string {
  const pattern = date.slice(0, 4) === today.slice(0, 4) ? 'MMM d' : undefined;
  return ['today', 'tomorrow'][countDaysBetween(today, date)] ?? formatCalendarDate(date, pattern);
}

/** The next thing that happens in a paid stay: "Move in May 15". */
export function describeNextDate(booking: Booking, today: CalendarDate): string {
  const { state, status, startDate, endDate, rentPeriods, amountDue } = booking;
  if (state === 'disputed') return status.label;
  if (state === 'paid_escrow') {
    return startDate >= today
      ? `Move in ${formatUpcomingDate(startDate, today)}`
      : `Started ${formatCalendarDate(startDate, 'MMM d')}`;
  }
  const dueDate = rentPeriods.find(
    (period) => period.status === 'due' && period.amountCents > 0,
  )?.dueDate;
  if (!dueDate) return `Last day ${formatUpcomingDate(endDate, today)}`;
  if (dueDate >= today) return `Rent due ${formatUpcomingDate(dueDate, today)}`;
  // `amountDue` is null while the booking is paused, and in a copy cached before `dueDate`.
  return amountDue ? `Rent overdue since ${formatCalendarDate(dueDate, 'MMM d')}` : status.label;
}
