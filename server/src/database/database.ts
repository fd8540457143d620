import pg from 'pg';
import type { Logger } from 'pino';
import { createQueryable, type Queryable } from './queryable';
import { typeParsers } from './type-parsers';

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export interface Transaction extends Queryable {
  /** Runs `callback` once the transaction has committed, and never after a rollback. */
  afterCommit(callback: () => void): void;
}

type TransactionWork<Result> = (transaction: Transaction) => Promise<Result>;

export interface Database extends Queryable {
  readonly pool: pg.Pool;
  /**
   * `work` must query through `transaction` only: a second connection can deadlock the pool.
   * It runs again if PostgreSQL aborts it to end a deadlock, so other effects go in `afterCommit`.
   */
  runTransaction<Result>(work: TransactionWork<Result>): Promise<Result>;
}

/** `timeoutMs` limits the wait for a connection, and for each statement. Unset, there is no limit. */
export function createPool(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
  timeoutMs?: number,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    types: typeParsers,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    // Compiling a plan takes far longer than any of these statements runs.
    onConnect: (client) => client.query('SET jit = off'),
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

async function attemptTransaction<Result>(
  pool: pg.Pool,
  work: TransactionWork<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const commitCallbacks: (() => void)[] = [];
  let result: Result;
  try {
    await client.query('BEGIN');
    result = await work({
      ...createQueryable(client),
      afterCommit: (callback) => commitCallbacks.push(callback),
    });
    await client.query('COMMIT');
  } catch (error) {
    // A connection whose ROLLBACK failed may still be in the transaction, so it is destroyed.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  client.release();
  for (const callback of commitCallbacks) callback();
  return result;
}

export function createDatabase(pool: pg.Pool): Database {
  return {
    ...createQueryable(pool),
    pool,
    async runTransaction(work) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await attemptTransaction(pool, work);
        } catch (error) {
          const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
          if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
        }
      }
    },
  };
}
