import type { CalendarDate } from '@semestay/contract/core';

export function formatInZone(
  instant: Date,
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): string {
  try {
    return instant.toLocaleString('en-US', { ...options, timeZone });
  } catch {
    // Hermes throws for a zone that is newer than the phone's system, such as Europe/Kyiv.
    return instant.toLocaleString('en-US', options);
  }
}

/** "May 18, 2027, 12:00 AM EDT" */
export function formatInstantInZone(instant: string, timeZone: string): string {
  return formatInZone(new Date(instant), timeZone, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

/** Stands for the contract's getDateInZone, whose library needs Intl polyfills on Hermes. */
export function formatDateInZone(instant: Date, timeZone: string): CalendarDate {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = formatInZone(instant, timeZone, options).split('/');
  return `${year}-${month}-${day}`;
}
