import { formatCalendarDate, formatDateRange, type CalendarDate } from '@semestay/contract/core';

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

export function describeDateSelection({ startDate, endDate }: PartialDateRange): string {
  if (!startDate) return 'Choose the first day';
  if (!endDate) return `From ${formatCalendarDate(startDate)}. Now choose the last day`;
  return formatDateRange(startDate, endDate);
}
