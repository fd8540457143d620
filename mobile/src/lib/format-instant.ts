import { formatInZone } from '@semestay/contract/core';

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
