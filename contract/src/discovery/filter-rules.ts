import type { CalendarDate } from '../core';

export const searchRadii = {
  defaultMiles: 10,
  maxMiles: 100,
  /** What the app and the suggestions offer. */
  choices: [1, 3, 5, 10, 25, 50, 100],
};

/** `filters`, with a date range that has begun counted from `today`. */
export function skipPastDays<Filters extends { from?: CalendarDate; to?: CalendarDate }>(
  filters: Filters,
  today: CalendarDate,
): Filters {
  const { from = today, to = today } = filters;
  return from < today && today <= to ? { ...filters, from: today } : filters;
}
