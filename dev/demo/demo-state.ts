import { addCalendarDays, getDateInZone, type CalendarDate } from '@semestay/contract/core';
import type { Context } from '../../server/src/context';
import type { Timeline } from './timeline';

/** Every demo booking is in Ann Arbor. */
const DEMO_TIME_ZONE = 'America/Detroit';

/** Finds a record's id by the start of its name or title. */
export class IdIndex extends Map<string, string> {
  getId(prefix: string): string {
    const entry = [...this].find(([label]) => label.startsWith(prefix));
    if (!entry) throw new Error(`No demo record starts with "${prefix}"`);
    return entry[1];
  }
}

export interface DemoState {
  context: Context;
  users: IdIndex;
  listings: IdIndex;
  timeline: Timeline;
}

export function getRelativeDate(context: Context, dayOffset: number): CalendarDate {
  return addCalendarDays(getDateInZone(context.clock.now(), DEMO_TIME_ZONE), dayOffset);
}
