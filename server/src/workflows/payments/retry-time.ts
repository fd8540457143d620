import { addMinutes } from 'date-fns/addMinutes';

const RETRY_DELAY_MINUTES = [5, 60, 6 * 60];
const MAX_RETRY_DELAY_MINUTES = 24 * 60;

/** When a failed transfer or refund is tried again. `failureCount` includes the latest failure. */
export function getRetryTime(failedAt: Date | string, failureCount: number): Date {
  return addMinutes(failedAt, RETRY_DELAY_MINUTES[failureCount - 1] ?? MAX_RETRY_DELAY_MINUTES);
}
