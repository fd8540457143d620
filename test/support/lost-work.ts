import assert from 'node:assert';
import { bindToTransaction } from '../../dev/demo/bind-to-transaction';
import type { Context } from '../../server/src/context';
import type { TestServer } from './test-server';

/** Runs `work` and loses its writes, as a restored backup would. The processor keeps its record. */
export async function runLostWork(
  { context, database }: TestServer,
  work: (context: Context) => Promise<unknown>,
) {
  const rollback = new Error('Restored');
  await database
    .runTransaction(async (transaction) => {
      await work({ ...context, database: bindToTransaction(database, transaction) });
      throw rollback;
    })
    .catch((error) => assert.equal(error, rollback));
}
