import { viewingTimeFormat } from '@semestay/contract/viewings';
import { getDeviceTimeZone } from '@/lib/api/server-info';
import { formatInZone } from '@/lib/format-instant';

export interface Counterpart {
  name: string;
  timeZone: string;
}

export function formatViewingTime(time: string, timeZone = getDeviceTimeZone()): string {
  return formatInZone(new Date(time), timeZone, viewingTimeFormat);
}

/** A row's text: `time` on this device, and under it the counterpart's local time. */
export function describeTime(time: string, { name, timeZone }: Counterpart): { label: string; description: string } {
  const label = formatViewingTime(time);
  const otherTime = formatViewingTime(time, timeZone);
  return { label, description: `${otherTime === label ? 'The same time' : otherTime} for ${name}` };
}
