import pLimit, { type LimitFunction } from 'p-limit';

/** Runs at most `concurrency` tasks of one key at once. Tasks of other keys do not wait for them. */
export class KeyedQueue {
  private readonly queuesByKey = new Map<string, { limit: LimitFunction; taskCount: number }>();

  constructor(private readonly concurrency: number) {}

  /** Running and waiting tasks. */
  countTasks(key: string): number {
    return this.queuesByKey.get(key)?.taskCount ?? 0;
  }

  async runTask<Result>(key: string, task: () => Result | Promise<Result>): Promise<Result> {
    const queue = this.queuesByKey.get(key) ?? { limit: pLimit(this.concurrency), taskCount: 0 };
    this.queuesByKey.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.limit(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) this.queuesByKey.delete(key);
    }
  }
}
