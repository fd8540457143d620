import { meetsMinimumStay } from '../bookings/rent-schedule';
import type { CalendarDate, DateRange } from '../core';
import { addCalendarMonths } from '../core/dates';
import { limits } from '../core/limits';
import type { ListingStatus } from './options';

interface Availability {
  availableFrom: CalendarDate;
  availableTo: CalendarDate;
}

export function isPublishedStatus(status: ListingStatus): boolean {
  return status === 'active' || status === 'filled';
}

/** Whether a minimum stay that starts `today` or later fits into the listing's dates. */
export function hasBookableDates(
  { availableFrom, availableTo }: Availability,
  today: CalendarDate,
): boolean {
  return meetsMinimumStay(availableFrom > today ? availableFrom : today, availableTo);
}

/** `dates` without the days before `today`. */
export function dropPastDays(dates: DateRange[], today: CalendarDate): DateRange[] {
  return dates
    .filter(({ to }) => to >= today)
    .map(({ from, to }) => ({ from: from > today ? from : today, to }));
}

/** The stretches of `dates` that still hold a minimum stay. */
export function listBookableDates(dates: DateRange[], today: CalendarDate): DateRange[] {
  return dropPastDays(dates, today).filter(({ from, to }) => meetsMinimumStay(from, to));
}

/** The stretch of `dates` that holds every day from `from` to `to`. */
export function findCoveringDates(
  dates: DateRange[],
  from: CalendarDate,
  to = from,
): DateRange | undefined {
  return dates.find((stretch) => stretch.from <= from && to <= stretch.to);
}

/** The dates to show for a listing: its open dates, or all of its dates when none is open. */
export function listShownDates(
  listing: Availability & { openDates: DateRange[] },
): [DateRange, ...DateRange[]] {
  const [first = { from: listing.availableFrom, to: listing.availableTo }, ...rest] =
    listing.openDates;
  return [first, ...rest];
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
