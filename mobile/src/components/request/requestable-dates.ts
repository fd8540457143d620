import { getEarliestEndDate } from '@semestay/contract/bookings';
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  type DateRange,
} from '@semestay/contract/core';

/** The stretch of `dates` that holds every day from `from` to `to`. */
export function findCoveringDates(
  dates: DateRange[],
  from: CalendarDate,
  to = from,
): DateRange | undefined {
  return dates.find((stretch) => stretch.from <= from && to <= stretch.to);
}

/** A month from `preferredStart`, or the last month of `stretch` when that would run past its end. */
export function fitOneMonth(stretch: DateRange, preferredStart = stretch.from): DateRange {
  const lastMonthStart = addCalendarMonths(addCalendarDays(stretch.to, 1), -1);
  const latestStart = lastMonthStart > stretch.from ? lastMonthStart : stretch.from;
  const from = getEarliestEndDate(preferredStart) <= stretch.to ? preferredStart : latestStart;
  return { from, to: getEarliestEndDate(from) };
}
