import type { Database, Transaction } from '../../server/src/database/database';

/** A Database that runs everything in `transaction`. */
export function bindToTransaction(database: Database, transaction: Transaction): Database {
  return { ...database, ...transaction, runTransaction: (work) => work(transaction) };
}
