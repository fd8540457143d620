import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../server/src/context';
import type { Queryable } from '../server/src/database/queryable';
import type { RunningServer } from '../server/src/start-server';
import { startDueBookingWork } from '../server/src/workflows/bookings/steps/sweep-bookings';

const POLL_INTERVAL_MS = 15;

/** Resolves when no job is running or ready to run. A failed job that awaits its retry is neither. */
export async function waitForJobs(database: Queryable): Promise<void> {
  const findPendingJob = (): Promise<unknown> =>
    database.queryOptionalRow(
      `SELECT id FROM graphile_worker.jobs
       WHERE attempts = 0 AND run_at <= now() OR locked_at > now() - interval '10 seconds'
       LIMIT 1`,
    );
  while (await findPendingJob()) await sleep(POLL_INTERVAL_MS);
}

/** Resolves when all work that is due by the server's clock is done. */
export async function runDueWork(server: RunningServer): Promise<void> {
  await server.runSweeps();
  await waitForJobs(server.context.database);
}

/** Resolves when no booking has due work left. It needs no running server. */
export function sweepBookings(context: Context): Promise<void> {
  return context.vendorTasks.repeatUntilIdle(() => startDueBookingWork(context));
}
