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
  priority?: number,
): Promise<void> {
  await database.submitStatement('SELECT enqueue_job($1, $2, priority => $3)', [
    jobType.name,
    JSON.stringify(payload),
    priority,
  ]);
}
