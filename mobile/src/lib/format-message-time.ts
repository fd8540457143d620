import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_IN_WEEK = 7;

/** "3:05 PM", in the device's zone. */
export function formatClockTime(instant: string): string {
  return format(instant, 'h:mm a');
}

/** "Today", "Yesterday", "Monday", "Mar 3" or "Mar 3, 2026". */
export function formatDay(instant: string, now: Date): string {
  const ageInDays = differenceInCalendarDays(now, instant);
  if (ageInDays <= 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < DAYS_IN_WEEK) return format(instant, 'EEEE');
  return format(instant, isSameYear(instant, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** The time of an instant today, or else its day. */
export function formatRecentTime(instant: string, now: Date): string {
  const isToday = differenceInCalendarDays(now, instant) <= 0;
  return isToday ? formatClockTime(instant) : formatDay(instant, now);
}
