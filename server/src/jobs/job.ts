import type { Context } from '../context';
import type { JobType } from '../database/job-queue';

export interface Job {
  name: string;
  handlePayload(context: Context, payload: unknown): Promise<void>;
}

/** A job that rejects is retried with exponential backoff, so `handlePayload` must be idempotent. */
export function defineJob<Payload>(
  jobType: JobType<Payload>,
  handlePayload: (context: Context, payload: Payload) => Promise<void>,
): Job {
  return { name: jobType.name, handlePayload };
}

/**
 * Does all work of one kind that is due by `context.clock`. Several processes run it at once.
 * `stopSignal` aborts at shutdown, and a long sweep then leaves the rest for the next pass.
 */
export type Sweep = (context: Context, stopSignal: AbortSignal) => Promise<void>;
