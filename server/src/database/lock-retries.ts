import pLimit from 'p-limit';
import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
const LOCK_NOT_AVAILABLE = '55P03';
/** Longer than the idle-transaction timeout, so a waiter outlasts the lock of a stopped process. */
const MAX_LOCK_WAIT_MS = 20_000;

export function isLockConflict(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === LOCK_NOT_AVAILABLE || error.code === DEADLOCK_DETECTED)
  );
}

type RunWithLockRetries = <Result>(runAttempt: () => Promise<Result>) => Promise<Result>;

/**
 * Repeats work that timed out on a lock or lost a deadlock. At most `concurrency` retries run at
 * once, so requests that wait for one locked row cannot occupy the whole pool.
 */
export function createLockRetrier(concurrency: number): RunWithLockRetries {
  const limitRetries = pLimit(concurrency);
  return async (runAttempt) => {
    const deadline = performance.now() + MAX_LOCK_WAIT_MS;
    let attempt = runAttempt();
    while (true) {
      try {
        return await attempt;
      } catch (error) {
        if (!isLockConflict(error) || performance.now() > deadline) throw error;
        attempt = limitRetries(runAttempt);
      }
    }
  };
}
