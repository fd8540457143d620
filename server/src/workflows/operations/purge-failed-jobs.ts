import type { Context } from '../../context';
import { deleteFailedJobs } from '../../queries/job-queue';

/** Long enough for an operator to see the `failed` metric and find the cause. */
const RETENTION_HOURS = 72;

/** The queue keeps a job that has used all its attempts for ever, with the text of its message. */
export async function purgeFailedJobs({ database, logger }: Context): Promise<void> {
  const jobCount = await deleteFailedJobs(database, RETENTION_HOURS);
  if (jobCount > 0) logger.warn({ jobCount }, 'Deleted failed jobs');
}
