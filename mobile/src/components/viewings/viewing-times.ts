import { formatInZone } from '@semestay/contract/core';
import { localTimeFormat, viewingTimeFormat } from '@semestay/contract/viewings';
import { getDeviceTimeZone } from '@/lib/api/server-info';

export interface Counterpart {
  name: string;
  timeZone: string;
}

/** A no-break space keeps AM or PM on the line of its hour. */
export function formatViewingTime(time: string): string {
  const text = formatInZone(new Date(time), getDeviceTimeZone(), viewingTimeFormat);
  return text.replace(/ (?=[AP]M)/, '\u00A0');
}

/** A row's text: `time` on this device, and under it the counterpart's local time. */
export function describeTime(
  time: string,
  { name, timeZone }: Counterpart,
): { label: string; description: string } {
  const [ownTime, otherTime] = [getDeviceTimeZone(), timeZone].map((zone) =>
    formatInZone(new Date(time), zone, localTimeFormat),
  );
  return {
    label: formatViewingTime(time),
    description: `${otherTime === ownTime ? 'The same time' : otherTime} for ${name}`,
  };
}
