import type { Queryable } from './queryable';

/** Names a background job and fixes the type of its payload. */
export interface JobType<Payload> {
  readonly name: string;
  /** Never set; it only carries the type. */
  readonly payload?: Payload;
}

/** Queues a job. Called with a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  database: Queryable,
  jobType: JobType<Payload>,
  payload: Payload,
): Promise<void> {
  // The default key mode runs an UPDATE whose plan, cached while the queue was empty, scans the
  // whole backlog. This mode only inserts, and a random key is never deduplicated.
  await database.execute(
    `SELECT FROM graphile_worker.add_job(
       $1, $2::json, job_key => gen_random_uuid()::text, job_key_mode => 'unsafe_dedupe')`,
    [jobType.name, JSON.stringify(payload)],
  );
}
