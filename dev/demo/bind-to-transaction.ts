import type { Database, Transaction } from '../../server/src/database/database';

/** A Database that runs everything in `transaction`, one statement at a time. */
export function bindToTransaction(database: Database, transaction: Transaction): Database {
  let lastStatement: Promise<unknown> = Promise.resolve();
  function enqueueStatement<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    const result = lastStatement.then(runStatement);
    lastStatement = result;
    return result;
  }

  const serialTransaction: Transaction = {
    afterCommit: transaction.afterCommit,
    queryRows: (text, values) => enqueueStatement(() => transaction.queryRows(text, values)),
    queryRow: (text, values) => enqueueStatement(() => transaction.queryRow(text, values)),
    queryOptionalRow: (text, values) =>
      enqueueStatement(() => transaction.queryOptionalRow(text, values)),
    execute: (text, values) => enqueueStatement(() => transaction.execute(text, values)),
  };
  return {
    ...database,
    ...serialTransaction,
    runTransaction: (work) => work(serialTransaction),
  };
}
