import type { Booking } from '@semestay/contract/bookings';
import { countDaysBetween, formatCalendarDate, type CalendarDate } from '@semestay/contract/core';

function formatUpcomingDate(date: CalendarDate, today: CalendarDate): string {
  const pattern = date.slice(0, 4) === today.slice(0, 4) ? 'MMM d' : undefined;
  return ['today', 'tomorrow'][countDaysBetween(today, date)] ?? formatCalendarDate(date, pattern);
}

/** The next thing that happens in a paid stay: "Move in May 15". */
export function describeNextDate({
  state,
  today,
  startDate,
  endDate,
  rentPeriods,
}: Booking): string {
  if (state === 'paid_escrow') {
    return startDate >= today
      ? `Move in ${formatUpcomingDate(startDate, today)}`
      : `Started ${formatCalendarDate(startDate, 'MMM d')}`;
  }
  const dueDate = rentPeriods.find(({ status }) => status === 'due')?.dueDate;
  if (!dueDate) return `Last day ${formatUpcomingDate(endDate, today)}`;
  return dueDate >= today
    ? `Rent due ${formatUpcomingDate(dueDate, today)}`
    : `Rent overdue since ${formatCalendarDate(dueDate, 'MMM d')}`;
}
