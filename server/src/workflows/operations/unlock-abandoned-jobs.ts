import type { Context } from '../../context';
import { unlockJobsOlderThan } from '../../queries/job-queue';

const JOB_LOCK_TIMEOUT_SECONDS = 120;

/** Requeues the jobs of a crashed process, which the queue itself does only after four hours. */
export function unlockAbandonedJobs(context: Context): Promise<void> {
  return unlockJobsOlderThan(context.database, JOB_LOCK_TIMEOUT_SECONDS);
}
