import type { Context } from '../context';
import { sweeps } from './registry';

const SWEEP_INTERVAL_MS = 2_000;

export interface Sweeper {
  /** Runs every sweep once more, after the pass in progress, and waits for its vendor calls. */
  runSweeps(): Promise<void>;
  stop(): Promise<void>;
}

export function startSweeper(context: Context): Sweeper {
  let latestPass = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  const stopController = new AbortController();
  const stopSignal = stopController.signal;

  async function runPass(): Promise<void> {
    for (const sweep of sweeps) {
      if (stopSignal.aborted) return;
      await sweep(context, stopSignal).catch((error: unknown) => {
        context.logger.error({ err: error, sweep: sweep.name }, 'Sweep failed');
      });
    }
  }

  function queuePass(): Promise<void> {
    latestPass = latestPass.then(runPass);
    return latestPass;
  }

  async function runPeriodically(): Promise<void> {
    await queuePass();
    if (!stopSignal.aborted) timer = setTimeout(runPeriodically, SWEEP_INTERVAL_MS);
  }

  void runPeriodically();
  return {
    runSweeps: () => context.vendorTasks.repeatUntilIdle(queuePass),
    async stop() {
      stopController.abort();
      clearTimeout(timer);
      await latestPass;
      await context.vendorTasks.waitForIdle();
    },
  };
}
