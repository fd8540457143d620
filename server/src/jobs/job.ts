import pTimeout from 'p-timeout';
import type { Context } from '../context';
import type { JobType } from '../database/job-queue';
import { JOB_TIMEOUT_MS } from '../workflows/operations/unlock-abandoned-jobs';

export interface Job {
  name: string;
  handlePayload(context: Context, payload: unknown): Promise<void>;
}

/** A job that rejects or times out is retried with backoff, so `handlePayload` must be idempotent. */
export function defineJob<Payload>(
  jobType: JobType<Payload>,
  handlePayload: (context: Context, payload: Payload) => Promise<void>,
): Job {
  return {
    name: jobType.name,
    handlePayload: (context, payload: Payload) =>
      pTimeout(handlePayload(context, payload), { milliseconds: JOB_TIMEOUT_MS }),
  };
}

/**
 * Does all work of one kind that is due by `context.clock`. Several processes run it at once.
 * `stopSignal` aborts at shutdown, and a long sweep then leaves the rest for the next pass.
 */
export type Sweep = (context: Context, stopSignal: AbortSignal) => Promise<void>;
