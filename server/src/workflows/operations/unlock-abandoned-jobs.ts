import type { Context } from '../../context';
import { unlockJobsOlderThan } from '../../queries/job-queue';

const JOB_LOCK_TIMEOUT_SECONDS = 120;

/** Unlocking frees every job of a process, so a living process must give up on a job sooner. */
export const JOB_TIMEOUT_MS = (JOB_LOCK_TIMEOUT_SECONDS / 2) * 1000;

/** Requeues the jobs of a crashed process, which the queue itself does only after four hours. */
export function unlockAbandonedJobs(context: Context): Promise<void> {
  return unlockJobsOlderThan(context.database, JOB_LOCK_TIMEOUT_SECONDS);
}
