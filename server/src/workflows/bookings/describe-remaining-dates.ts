import {
  buildRentSchedule,
  hasRoom,
  sumAmounts,
  type BookingSummary,
} from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import { dropPastDays, listBookableDates } from '@semestay/contract/listings';
import type { BookingSummaryRow } from '../../queries/booking-reads';

/** What accepting a request would leave empty, and what letting those days would earn. */
export function describeRemainingDates(
  row: BookingSummaryRow,
  today: CalendarDate,
): Pick<BookingSummary, 'emptyDates' | 'remainingDatesOffer'> {
  if (!row.emptyDates || !hasRoom(row)) return { emptyDates: [], remainingDatesOffer: null };

  const dates = listBookableDates(row.emptyDates, today);
  const isRequired = row.requestObstacle === 'remaining_dates_off';
  const isOffered = !row.letRemainingDates && (isRequired || dates.length > 0);
  const installments = dates.flatMap(({ from, to }) =>
    buildRentSchedule({ startDate: from, endDate: to, rentCents: row.listingPriceCents }),
  );
  return {
    emptyDates: dropPastDays(row.emptyDates, today),
    remainingDatesOffer: isOffered
      ? { dates, rentCents: sumAmounts(installments), isRequired }
      : null,
  };
}
