import pg from 'pg';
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
  const statementErrors: unknown[] = [];
  const queryable = createQueryable({
    query(config) {
      const query = client.query(config);
      query.catch((error: unknown) => statementErrors.push(error));
      return query;
    },
  });
  const commitCallbacks: (() => void)[] = [];
  let result: Result;
  try {
    await client.query('BEGIN');
    result = await work({
      afterCommit: (callback) => commitCallbacks.push(callback),
      ...queryable,
      async submitStatement(text, values) {
        // Its error is thrown when the transaction ends.
        queryable.execute(text, values).catch(() => undefined);
      },
    });
    // After a failed statement, COMMIT rolls back without an error of its own.
    await client.query('COMMIT');
    if (statementErrors.length > 0) throw statementErrors[0];
  } catch (error) {
    // A connection whose ROLLBACK failed may still be in the transaction, so it is destroyed.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    // The first failure is the cause. Later statements fail only because the transaction is aborted.
    throw error instanceof pg.DatabaseError ? (statementErrors[0] ?? error) : error;
  }
  client.release();
  for (const callback of commitCallbacks) callback();
  return result;
}
