import { formatCalendarDate, formatDateRange, type CalendarDate } from '@semestay/contract/core';
import { listShownDates, type Listing } from '@semestay/contract/listings';

/** Accepted bookings reserve spots before payment fills them, and a reservation can lapse. */
export function describeReservation({ spotsOpen }: Listing): string | null {
  if (spotsOpen > 0) return null;
  return 'Every spot is reserved for now. You can still ask to book, in case one opens.';
}

/** "May 15 – Aug 20, 2027", or "Now – Aug 20, 2027" while `today` is within the first open dates. */
export function formatAvailability(
  listing: Pick<Listing, 'availableFrom' | 'availableTo' | 'openDates'>,
  today: CalendarDate,
): string {
  const [{ from, to }, ...laterDates] = listShownDates(listing);
  const isAvailableToday = from <= today && today <= to;
  const firstDates = isAvailableToday
    ? `Now – ${formatCalendarDate(to)}`
    : formatDateRange(from, to);
  return laterDates.length > 0 ? `${firstDates}, and later` : firstDates;
}
