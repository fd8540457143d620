import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, test, vi } from 'vitest';
import { withClient } from '../../dev/postgres';
import { createDatabase, createPool } from '../../server/src/database/database';
import { updateProfile } from '../../server/src/workflows/accounts/update-profile';
import { MessageBatcher } from '../../server/src/workflows/chat/message-batcher';
import { updateListing } from '../../server/src/workflows/listings/update-listing';
import { createConversation } from '../support/chat';
import { createListing, uploadPhoto } from '../support/listings';
import { startServerProcess } from '../support/server-process';
import { startTestServer } from '../support/test-server';
import { createUser } from '../support/users';

const server = await startTestServer();
afterAll(server.stop);

async function countLockWaiters() {
  const { count } = await server.database.queryRow(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return count;
}

/** Sends SIGSTOP to `serverProcess` while its edit of `listing` holds the row lock. */
async function stopDuringEdit(serverProcess, provider, listing) {
  await withClient(server.databaseUrl, async (client) => {
    // The edit waits in the trigger until `client` disconnects.
    await client.query(
      `SELECT pg_advisory_lock(1);
       CREATE FUNCTION delay_edit() RETURNS trigger LANGUAGE plpgsql SET lock_timeout = 0
       AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
       CREATE TRIGGER delay_edit BEFORE UPDATE ON listings
       FOR EACH ROW WHEN (NEW.title = 'Delayed') EXECUTE FUNCTION delay_edit()`,
    );
    serverProcess
      .connectUser(provider)
      .patch(`/listings/${listing.id}`, { title: 'Delayed' })
      .catch(() => undefined);
    const statement =
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'";
    await expect.poll(() => server.database.execute(statement)).toBe(1);
    serverProcess.suspend();
  });
}

test('a process stopped during an edit delays that listing alone', async ({ onTestFinished }) => {
  const serverProcess = await startServerProcess(server);
  onTestFinished(serverProcess.kill);
  const provider = await createUser(server);
  const [listing, otherListing] = [await createListing(provider), await createListing(provider)];
  const tenants = await Promise.all(Array.from({ length: 10 }, () => createUser(server)));
  await stopDuringEdit(serverProcess, provider, listing);

  const answers = [];
  const request = { listingId: listing.id, startDate: '2027-05-15', endDate: '2027-08-20' };
  const requests = tenants.map(async (tenant) =>
    answers.push((await tenant.post('/bookings', request)).state),
  );
  await expect.poll(countLockWaiters).toBeGreaterThan(0);
  answers.push((await server.api.get('/health')).status);
  answers.push((await provider.patch(`/listings/${otherListing.id}`, { title: 'Edited' })).title);
  await serverProcess.kill();
  await Promise.all(requests);

  expect(answers).toEqual(['ok', 'Edited', ...Array(10).fill('requested')]);
});

test('a read gets a connection while more transactions are stuck than the pool holds', async () => {
  let endTransactions;
  const end = new Promise((resolve) => (endTransactions = resolve));
  const transactions = Array.from({ length: 12 }, () => server.database.runTransaction(() => end));

  const health = await server.api.get('/health');
  endTransactions('committed');

  expect([health.status, ...(await Promise.all(transactions))]).toEqual([
    'ok',
    ...Array(12).fill('committed'),
  ]);
});

test('PostgreSQL ends an idle transaction, which frees its locks', async ({ onTestFinished }) => {
  const database = createDatabase(createPool(server.databaseUrl, 1, server.context.logger, 1000));
  onTestFinished(() => database.pool.end());
  const user = await createUser(server);

  const idleTransaction = database.runTransaction(async (transaction) => {
    await transaction.execute("UPDATE users SET bio = 'Idle' WHERE id = $1", [user.id]);
    await user.patch('/me', { bio: 'Waited' });
  });

  await expect(idleTransaction).rejects.toThrow();
  expect(await user.get('/me')).toMatchObject({ bio: 'Waited' });
});

test('a message for a locked thread is retried with backoff', async () => {
  const { sender, threadId } = await createConversation(server);
  const runTransaction = vi.fn(server.database.runTransaction);
  const batcher = new MessageBatcher({
    ...server.context,
    database: { ...server.database, runTransaction },
  });

  const { outcome } = await withClient(server.databaseUrl, async (client) => {
    await client.query(`BEGIN; SELECT FROM threads WHERE id = '${threadId}' FOR UPDATE`);
    const outcome = batcher.storeDraft({
      senderId: sender.id,
      clientId: randomUUID(),
      threadId,
      body: 'Hello',
    });
    await sleep(1000);
    return { outcome };
  });

  expect(await outcome).toMatchObject({ status: 'stored' });
  expect(runTransaction.mock.calls.length).toBeLessThan(15);
});

test('moving photos between a profile and listings at once causes no deadlock', async ({
  onTestFinished,
}) => {
  // Without a lock timeout, only a deadlock makes a transaction run again.
  const database = createDatabase(createPool(server.databaseUrl, 4, server.context.logger));
  onTestFinished(() => database.pool.end());
  const errors = [];
  const recordError = (error) => {
    errors.push(error);
    throw error;
  };
  const runTransaction = (work) =>
    database.runTransaction((transaction) => work(transaction).catch(recordError));
  const context = { ...server.context, database: { ...database, runTransaction } };
  const user = await createUser(server);
  const photos = [await uploadPhoto(user), await uploadPhoto(user)];
  const listings = [
    await createListing(user),
    await createListing(user),
    await createListing(user),
  ];

  for (let round = 0; round < 20; round += 1) {
    await Promise.all([
      updateProfile(context, user.id, { photoUrl: photos[round % 2] }),
      ...listings.map(({ id }, index) =>
        updateListing(context, user.id, id, { photos: [photos[(round + index) % 2]] }),
      ),
    ]);
  }

  expect(errors).toEqual([]);
});
