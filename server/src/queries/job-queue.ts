import type { Queryable } from '../database/queryable';

export type JobCounts = Record<'waiting' | 'running' | 'retrying' | 'failed', number>;

export function countJobsByState(database: Queryable): Promise<JobCounts> {
  return database.queryRow(
    `SELECT count(*) FILTER (WHERE attempts = 0) AS waiting,
            count(locked_at) AS running,
            count(*) FILTER (WHERE locked_at IS NULL AND attempts BETWEEN 1 AND max_attempts - 1) AS retrying,
            count(*) FILTER (WHERE locked_at IS NULL AND attempts >= max_attempts) AS failed
     FROM graphile_worker.jobs`,
  );
}

export async function unlockJobsOlderThan(database: Queryable, seconds: number): Promise<void> {
  await database.execute(
    `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - make_interval(secs => $1)
     HAVING count(*) > 0`,
    [seconds],
  );
}

/** Returns the number of deleted jobs. */
export function deleteFailedJobs(database: Queryable, minAgeHours: number): Promise<number> {
  return database.execute(
    `SELECT FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs
       WHERE attempts >= max_attempts AND locked_at IS NULL
         AND run_at < now() - make_interval(hours => $1)
     ))`,
    [minAgeHours],
  );
}
