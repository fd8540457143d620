import pg from 'pg';
import type { Logger } from 'pino';
import { createLockRetrier } from './lock-retries';
import { createQueryable, type Queryable, type QueryClient } from './queryable';
import { typeParsers } from './type-parsers';

/** A statement that waits longer for a lock gives its connection back, and is retried. */
const LOCK_TIMEOUT_MS = 200;
const POOL_SHARE_FOR_LOCK_RETRIES = 0.3;

export interface Transaction extends Queryable {
  /** Runs `callback` once the transaction has committed, and never after a rollback. */
  afterCommit(callback: () => void): void;
}

type TransactionWork<Result> = (transaction: Transaction) => Promise<Result>;

export interface Database extends Queryable {
  readonly pool: pg.Pool;
  /** `pool` with lock retries, for a library that sends its own statements. */
  readonly client: QueryClient;
  /**
   * `work` must query through `transaction` only: a second connection can deadlock the pool.
   * It runs again after a lock timeout or a deadlock, so other effects go in `afterCommit`.
   */
  runTransaction<Result>(work: TransactionWork<Result>): Promise<Result>;
}

/**
 * PostgreSQL cancels a statement, and ends an idle transaction, after `timeoutMs`. The driver's own
 * timeouts cancel nothing, so they are longer and only detect a server that has gone silent.
 */
function buildTimeouts(timeoutMs: number): pg.PoolConfig {
  return {
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    connectionTimeoutMillis: 2 * timeoutMs,
    query_timeout: 2 * timeoutMs,
  };
}

/** Without `timeoutMs`, nothing times out. */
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
    ...(timeoutMs && buildTimeouts(timeoutMs)),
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
  const runWithLockRetries = createLockRetrier(
    Math.ceil(pool.options.max * POOL_SHARE_FOR_LOCK_RETRIES),
  );
  const client: QueryClient = { query: (config) => runWithLockRetries(() => pool.query(config)) };
  return {
    ...createQueryable(client),
    pool,
    client,
    runTransaction: (work) => runWithLockRetries(() => attemptTransaction(pool, work)),
  };
}
