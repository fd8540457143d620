import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

const CONCURRENCY = 50;
const MAX_WAIT_MS = 1_000;

export type RunVendorTask = (key: string, task: () => Promise<unknown>) => Promise<void>;

/** Runs the sweeps' work that calls a vendor, so that a call that hangs delays no other work. */
export class VendorTasks {
  private readonly limit = pLimit(CONCURRENCY);
  private readonly tasksByKey = new Map<string, Promise<void>>();
  private detachedCount = 0;

  constructor(private readonly logger: Logger) {}

  /**
   * For one sweep. While the vendor is quick, the returned function waits for each task, which keeps
   * the tasks in order. From the first slow one on, it leaves them running in the background.
   * It skips a `key` whose previous task has not finished.
   */
  createRunner(stopSignal?: AbortSignal): RunVendorTask {
    let isVendorSlow = false;
    return async (key, task) => {
      if (this.hasTask(key)) return;
      const completion = this.startTask(key, task, stopSignal);
      if (!isVendorSlow) {
        await pTimeout(completion, { milliseconds: MAX_WAIT_MS }).catch(() => {
          isVendorSlow = true;
        });
      }
      if (isVendorSlow) this.detachedCount += 1;
    };
  }

  hasTask(key: string): boolean {
    return this.tasksByKey.has(key);
  }

  /** A background task can make more work due, so this repeats `sweep` until it leaves none. */
  async repeatUntilIdle(sweep: () => Promise<void>): Promise<void> {
    let previousDetachedCount;
    do {
      previousDetachedCount = this.detachedCount;
      await this.waitForIdle();
      await sweep();
    } while (this.detachedCount !== previousDetachedCount);
  }

  async waitForIdle(): Promise<void> {
    await Promise.all(this.tasksByKey.values());
  }

  private startTask(
    key: string,
    task: () => Promise<unknown>,
    stopSignal?: AbortSignal,
  ): Promise<void> {
    const completion = this.limit(async () => {
      if (!stopSignal?.aborted) await task();
    })
      .catch((error: unknown) => this.logger.error({ err: error, key }, 'Vendor task failed'))
      .finally(() => this.tasksByKey.delete(key));
    this.tasksByKey.set(key, completion);
    return completion;
  }
}
