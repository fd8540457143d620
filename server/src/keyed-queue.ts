interface Queue {
  taskCount: number;
  waiters: (() => void)[];
}

/**
 * Runs at most `concurrency` tasks of one key at once, in order. Tasks of other keys do not wait for
 * them. Nearly every request has a key of its own, and a p-limit for each costs too much to create.
 */
export class KeyedQueue {
  private readonly queuesByKey = new Map<string, Queue>();

  constructor(private readonly concurrency: number) {}

  /** Running and waiting tasks. */
  countTasks(key: string): number {
    return this.queuesByKey.get(key)?.taskCount ?? 0;
  }

  async runTask<Result>(key: string, task: () => Result | Promise<Result>): Promise<Result> {
    const queue = this.queuesByKey.get(key) ?? { taskCount: 0, waiters: [] };
    this.queuesByKey.set(key, queue);
    queue.taskCount += 1;
    if (queue.taskCount > this.concurrency)
      await new Promise<void>((resolve) => queue.waiters.push(resolve));
    try {
      return await task();
    } finally {
      queue.taskCount -= 1;
      queue.waiters.shift()?.();
      if (queue.taskCount === 0) this.queuesByKey.delete(key);
    }
  }
}
