import { subHours } from 'date-fns/subHours';

const IDLE_TIMEOUT_HOURS = 30 * 24;

/** A session last used at or before the returned time has ended. */
export function getIdleCutoff(now: Date): Date {
  return subHours(now, IDLE_TIMEOUT_HOURS);
}
