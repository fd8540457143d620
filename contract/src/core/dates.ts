import { tzOffset } from '@date-fns/tz';
import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import type { DateRange } from './date-schemas';

/** `YYYY-MM-DD`, with no time zone. Two of them compare correctly as strings. */
export type CalendarDate = string;

/** `toISOString` takes several times as long, and a list needs several dates for each item. */
function formatUtcDate(timestamp: number): CalendarDate {
  if (Number.isNaN(timestamp)) throw new RangeError('Expected a date as YYYY-MM-DD');
  const date = new Date(timestamp);
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  const day = String(date.getUTCDate()).padStart(2, '0');
  return `${String(date.getUTCFullYear()).padStart(4, '0')}-${month}-${day}`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Clamps to the month's last day: Jan 31 plus one month is Feb 28. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const monthIndex = start.getUTCMonth() + monthCount;
  const lastDayOfMonth = Date.UTC(year, monthIndex + 1, 0);
  return formatUtcDate(Math.min(Date.UTC(year, monthIndex, start.getUTCDate()), lastDayOfMonth));
}

/** The result ends before it starts when the ranges share no day. */
export function intersectDates(first: DateRange, second: DateRange): DateRange {
  return {
    from: first.from > second.from ? first.from : second.from,
    to: first.to < second.to ? first.to : second.to,
  };
}

export function countDaysBetween(earlierDate: CalendarDate, laterDate: CalendarDate): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}

const formattersByKey = new Map<string, Intl.DateTimeFormat>();

function createFormatter(
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    // Hermes throws for a zone that is newer than the phone's system, such as Europe/Kyiv.
    return new Intl.DateTimeFormat('en-US', options);
  }
}

/** Formatters are cached, because creating one is slow, most of all on Android. */
export function formatInZone(
  instant: Date,
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = timeZone + JSON.stringify(options);
  const formatter = formattersByKey.get(key) ?? createFormatter(timeZone, options);
  formattersByKey.set(key, formatter);
  return formatter.format(instant);
}

// A list asks for today's date once for each of its items.
const lastDatesByZone = new Map<string, { minute: number; date: CalendarDate }>();

/** Uses neither an offset nor formatToParts, both of which fail on Hermes. */
export function getDateInZone(instant: Date, timeZone: string): CalendarDate {
  const minute = Math.floor(instant.getTime() / millisecondsInMinute);
  const last = lastDatesByZone.get(timeZone);
  if (last?.minute === minute) return last.date;

  const options = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = formatInZone(instant, timeZone, options).split('/');
  const date = `${year}-${month}-${day}`;
  lastDatesByZone.set(timeZone, { minute, date });
  return date;
}

/**
 * The first instant of `date` in `timeZone`, also where a clock change skips or repeats midnight.
 * TZDate is not used, because it resolves a repeated time by the zone of the process.
 */
export function getStartOfDateInZone(date: CalendarDate, timeZone: string): Date {
  const utcMidnight = Date.parse(date);
  const candidates = [utcMidnight - millisecondsInDay, utcMidnight + millisecondsInDay].map(
    (adjacentDay) => utcMidnight - tzOffset(timeZone, new Date(adjacentDay)) * millisecondsInMinute,
  );
  const [earlier, later] = [Math.min(...candidates), Math.max(...candidates)];
  const startsEarlier = earlier < later && getDateInZone(new Date(earlier), timeZone) >= date;
  return new Date(startsEarlier ? earlier : later);
}

/** "May 15, 2027", or the given date-fns `pattern`. */
export function formatCalendarDate(date: CalendarDate, pattern = 'MMM d, yyyy'): string {
  return format(new UTCDate(date), pattern);
}

/** "May 15 – Aug 20, 2027" */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  if (startDate === endDate) return formatCalendarDate(startDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const start = isSameYear ? formatCalendarDate(startDate, 'MMM d') : formatCalendarDate(startDate);
  return `${start} – ${formatCalendarDate(endDate)}`;
}
