import { hasRoom, sumRent, type BookingSummary } from '@semestay/contract/bookings';
import type { CalendarDate, DateRange } from '@semestay/contract/core';
import { dropPastDays, listBookableDates } from '@semestay/contract/listings';
import type { BookingSummaryRow } from '../../queries/booking-reads';

function sumRentOfDates(dates: DateRange[], rentCents: number): number {
  return dates.reduce(
    (totalCents, { from, to }) => totalCents + sumRent({ startDate: from, endDate: to, rentCents }),
    0,
  );
}

/** What accepting a request would leave empty, and what letting those days would earn. */
export function describeRemainingDates(
  row: BookingSummaryRow,
  today: CalendarDate,
): Pick<BookingSummary, 'emptyDates' | 'remainingDatesOffer'> {
  if (!row.emptyDates || !hasRoom(row)) return { emptyDates: [], remainingDatesOffer: null };

  const dates = listBookableDates(row.emptyDates, today);
  const isRequired = row.requestObstacle === 'remaining_dates_off';
  const isOffered = !row.letRemainingDates && (isRequired || dates.length > 0);
  return {
    emptyDates: dropPastDays(row.emptyDates, today),
    remainingDatesOffer: isOffered
      ? { dates, rentCents: sumRentOfDates(dates, row.listingPriceCents), isRequired }
      : null,
  };
}
