import { meetsMinimumStay } from '../bookings/rent-schedule';
import { addCalendarMonths, limits, type CalendarDate } from '../core';

interface Availability {
  availableFrom: CalendarDate;
  availableTo: CalendarDate;
}

/** Whether a minimum stay that starts `today` or later fits into the listing's dates. */
export function hasBookableDates(
  { availableFrom, availableTo }: Availability,
  today: CalendarDate,
): boolean {
  return meetsMinimumStay(availableFrom > today ? availableFrom : today, availableTo);
}

/** The message to show beside `availableTo`, or null when the dates are valid. */
export function findAvailabilityProblem(dates: Availability, today: CalendarDate): string | null {
  if (dates.availableTo <= dates.availableFrom) return 'The last day must be after the first day.';
  if (!meetsMinimumStay(dates.availableFrom, dates.availableTo)) {
    return 'The shortest stay is one month, so offer at least one whole month.';
  }
  if (dates.availableTo > addCalendarMonths(today, 12 * limits.yearsAhead)) {
    return `The last day is more than ${limits.yearsAhead} years away. Check the year.`;
  }
  return null;
}
