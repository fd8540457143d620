import pg from 'pg';
import type { Logger } from 'pino';
import { createQueryable, type Queryable } from './queryable';
import { typeParsers } from './type-parsers';

export interface Transaction extends Queryable {
  /** Runs `callback` once the transaction has committed, and never after a rollback. */
  afterCommit(callback: () => void): void;
}

export interface Database extends Queryable {
  readonly pool: pg.Pool;
  /** `work` must query through `transaction` only: a second connection can deadlock the pool. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    types: typeParsers,
    // Compiling a plan takes far longer than any of these statements runs.
    options: '-c jit=off',
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return {
    ...createQueryable(pool),
    pool,
    async runTransaction(work) {
      const client = await pool.connect();
      const commitCallbacks: (() => void)[] = [];
      try {
        await client.query('BEGIN');
        const result = await work({
          ...createQueryable(client),
          afterCommit: (callback) => commitCallbacks.push(callback),
        });
        await client.query('COMMIT');
        for (const callback of commitCallbacks) callback();
        return result;
      } catch (error) {
        // ROLLBACK fails only on a broken connection, which the pool discards on release.
        await client.query('ROLLBACK').catch(() => undefined);
        throw error;
      } finally {
        client.release();
      }
    },
  };
}
