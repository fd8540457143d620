import { Socket } from 'node:net';
import pLimit from 'p-limit';
import pg from 'pg';
import type { Logger } from 'pino';
import { attemptTransaction, type Transaction, type TransactionWork } from './attempt-transaction';
import { createLockRetrier } from './lock-retries';
import { createQueryable, type Queryable, type QueryClient } from './queryable';
import { QueueTimeoutError } from './queue-timeout-error';
import { typeParsers } from './type-parsers';

/** A statement that waits longer for a lock gives its connection back, and is retried. */
const LOCK_TIMEOUT_MS = 200;
const POOL_SHARE_FOR_LOCK_RETRIES = 0.3;
/** The rest stays free for reads, even while every transaction waits for a lock. */
const POOL_SHARE_FOR_TRANSACTIONS = 0.8;

export type { Transaction };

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

/** Unlike pg's `query_timeout`, this does not keep every result alive until a full garbage collection. */
function createTimedSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(`PostgreSQL sent nothing for ${timeoutMs} ms`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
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
    idleTimeoutMillis: timeoutMs,
    stream: () => createTimedSocket(2 * timeoutMs),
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
    pipeline: true,
    ...(timeoutMs && buildTimeouts(timeoutMs)),
    // Compiling a plan takes far longer than any of these statements runs. `typeParsers` need UTC.
    onConnect: (client) => client.query("SET jit = off; SET TIME ZONE 'UTC'"),
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const { max: poolSize, connectionTimeoutMillis = Infinity } = pool.options;
  const runWithLockRetries = createLockRetrier(Math.ceil(poolSize * POOL_SHARE_FOR_LOCK_RETRIES));
  const limitTransactions = pLimit(Math.ceil(poolSize * POOL_SHARE_FOR_TRANSACTIONS));
  const client: QueryClient = { query: (config) => runWithLockRetries(() => pool.query(config)) };

  function queueTransaction<Result>(work: TransactionWork<Result>): Promise<Result> {
    const deadline = performance.now() + connectionTimeoutMillis;
    return limitTransactions(() => {
      if (performance.now() > deadline) {
        throw new QueueTimeoutError(
          `A transaction was queued for over ${connectionTimeoutMillis} ms`,
        );
      }
      return attemptTransaction(pool, work);
    });
  }

  return {
    ...createQueryable(client),
    pool,
    client,
    runTransaction: (work) => runWithLockRetries(() => queueTransaction(work)),
  };
}
