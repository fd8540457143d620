import { getEarliestEndDate } from '@semestay/contract/bookings';
import { addCalendarDays, addCalendarMonths, type DateRange } from '@semestay/contract/core';

/** A month from `preferredStart`, or the last month of `stretch` when that would run past its end. */
export function fitOneMonth(stretch: DateRange, preferredStart = stretch.from): DateRange {
  const lastMonthStart = addCalendarMonths(addCalendarDays(stretch.to, 1), -1);
  const latestStart = lastMonthStart > stretch.from ? lastMonthStart : stretch.from;
  const from = getEarliestEndDate(preferredStart) <= stretch.to ? preferredStart : latestStart;
  return { from, to: getEarliestEndDate(from) };
}
