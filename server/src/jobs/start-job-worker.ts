import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Context } from '../context';
import { jobs } from './registry';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1_000;

export interface JobWorker {
  /** Resolves once the running jobs have finished. */
  stop(): Promise<void>;
}

function startRunner(context: Context): Promise<Runner> {
  return run({
    connectionString: context.settings.DATABASE_URL,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    // Unbatched, a result that cannot be stored is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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

export async function startJobWorker(context: Context): Promise<JobWorker> {
  let runner: Runner | undefined = await startRunner(context);
  let isStopping = false;

  // A runner stops itself when PostgreSQL is unreachable as a job ends.
  async function superviseRunner(): Promise<void> {
    while (!isStopping) {
      await runner?.promise;
      runner = undefined;
      if (isStopping) return;
      context.logger.warn('Restarting the job runner');
      await sleep(RESTART_DELAY_MS);
      runner = await startRunner(context).catch(() => undefined);
    }
    await runner?.stop();
  }

  const supervision = superviseRunner();
  return {
    async stop() {
      isStopping = true;
      await runner?.stop();
      await supervision;
    },
  };
}
