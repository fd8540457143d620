import type { CalendarDate } from '@semestay/contract/core';
import { formatCalendarDate, formatDateRange } from '@semestay/contract/schemaless';

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** A range while it is being picked. */
export interface PartialDateRange {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export interface DateBounds {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

export const emptyRange: PartialDateRange = { startDate: null, endDate: null };

/** A press on `date` starts a range, or completes it in either direction. A second press undoes the start. */
export function extendRange(
  { startDate, endDate }: PartialDateRange,
  date: CalendarDate,
): PartialDateRange {
  if (!startDate || endDate) return { startDate: date, endDate: null };
  if (date === startDate) return emptyRange;
  return date < startDate ? { startDate: date, endDate: startDate } : { startDate, endDate: date };
}

export function describeDateSelection({ startDate, endDate }: PartialDateRange): string {
  if (!startDate) return 'Choose the first day';
  if (!endDate) return `From ${formatCalendarDate(startDate)}. Now choose the last day`;
  return formatDateRange(startDate, endDate);
}
