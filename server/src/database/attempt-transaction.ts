import type pg from 'pg';
import { createQueryable, type Queryable } from './queryable';

export interface Transaction extends Queryable {
  /** Runs `callback` once the transaction has committed, and never after a rollback. */
  afterCommit(callback: () => void): void;
}

export type TransactionWork<Result> = (transaction: Transaction) => Promise<Result>;

/** Runs `work` once. The connections of `pool` must be in pipeline mode. */
export async function attemptTransaction<Result>(
  pool: pg.Pool,
  work: TransactionWork<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const queryable = createQueryable(client);
  const commitCallbacks: (() => void)[] = [];
  const submissions: Promise<unknown>[] = [];
  let result: Result;
  try {
    await client.query('BEGIN');
    result = await work({
      ...queryable,
      async submitStatement(text, values) {
        const submission = queryable.execute(text, values);
        submissions.push(submission);
        // Its rejection is handled when the transaction ends.
        submission.catch(() => undefined);
      },
      afterCommit: (callback) => commitCallbacks.push(callback),
    });
    // After a failed statement, COMMIT rolls back without an error of its own.
    await client.query('COMMIT');
    await Promise.all(submissions);
  } catch (error) {
    // A connection whose ROLLBACK failed may still be in the transaction, so it is destroyed.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    // The first failure is the cause. Later statements only report that the transaction is aborted.
    for (const submission of submissions) await submission;
    throw error;
  }
  client.release();
  for (const callback of commitCallbacks) callback();
  return result;
}
