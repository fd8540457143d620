import type { CalendarDate } from '@semestay/contract/core';
import type { Listing } from '@semestay/contract/listings';
import {
  findCoveringDates,
  formatCalendarDate,
  formatDateRange,
  listShownDates,
} from '@semestay/contract/schemaless';

/** Accepted bookings reserve spots before payment fills them, and a reservation can lapse. */
export function describeReservation({ spotsOpen }: Listing): string | null {
  if (spotsOpen > 0) return null;
  return 'Every spot is reserved for now. You can still ask to book, in case one opens.';
}

/**
 * "May 15 – Aug 20, 2027", or "Now – Aug 20, 2027" while `today` is within those dates. Of several
 * open stretches it names the one that holds `searchedDate`, or else the first.
 */
export function formatAvailability(
  listing: Pick<Listing, 'availableFrom' | 'availableTo' | 'openDates'>,
  today: CalendarDate,
  searchedDate = today,
): string {
  const dates = listShownDates(listing);
  const { from, to } = findCoveringDates(dates, searchedDate) ?? dates[0];
  const isAvailableToday = from <= today && today <= to;
  const firstDates = isAvailableToday
    ? `Now – ${formatCalendarDate(to)}`
    : formatDateRange(from, to);
  return dates.some((stretch) => stretch.from > to) ? `${firstDates}, and later` : firstDates;
}
