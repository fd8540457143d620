import { Logger, run } from 'graphile-worker';
import type { Context } from '../context';
import { jobs } from './registry';

const JOB_CONCURRENCY = 3;

export interface JobWorker {
  /** Resolves once the running jobs have finished. */
  stop(): Promise<void>;
}

export function startJobWorker(context: Context): Promise<JobWorker> {
  return run({
    connectionString: context.settings.DATABASE_URL,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.handlePayload(context, payload)]),
    ),
    // The metadata argument is dropped: it holds job payloads, which can contain codes.
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.logger.warn(message);
      else context.logger.debug(message);
    }),
  });
}
