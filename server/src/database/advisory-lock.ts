import type { Queryable } from './queryable';

/** Makes other transactions that ask for the same `key` wait until `transaction` ends. */
export async function acquireAdvisoryLock(transaction: Queryable, key: string): Promise<void> {
  await transaction.execute('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
