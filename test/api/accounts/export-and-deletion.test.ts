import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { bindToTransaction } from '../../../dev/demo/bind-to-transaction';
import { createDatabase, createPool } from '../../../server/src/database/database';
import { storeMessageBatch } from '../../../server/src/workflows/chat/store-message-batch';
import { createUserWithPassword, requestCode, TEST_PASSWORD } from '../../support/accounts';
import { createBooking, setClockToDate } from '../../support/bookings';
import { createThread, listBodies } from '../../support/chat';
import { buildPhotoForm, createListing, generatePhoto } from '../../support/listings';
import { startTestServer } from '../../support/test-server';
import { createFullAccount, ERASABLE_TEXT } from './full-account';
import { personalTables } from './personal-tables';

const server = await startTestServer();
afterAll(server.stop);
const { database } = server;

const account = await createFullAccount(server);
const dataExport = await account.user.get('/me/export');
const userForeignKeys = await database.queryRows(
  `SELECT conrelid::regclass::text AS table_name, attname AS column_name
   FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
   WHERE confrelid = 'users'::regclass`,
);

const requestDeletion = (user, password = TEST_PASSWORD) =>
  user.request('DELETE', '/me', { password });

test('every table that references users is accounted for', () => {
  const tableNames = new Set(userForeignKeys.map(({ tableName }) => tableName));
  expect(tableNames).toEqual(new Set(Object.keys(personalTables)));
});

describe('the export', () => {
  test('holds the profile', () => {
    expect(dataExport.profile).toMatchObject({ email: account.user.email, bio: ERASABLE_TEXT });
  });

  test('holds records in the section of every personal table', () => {
    const sections = Object.values(personalTables).flatMap(({ section }) => section ?? []);
    expect(sections.filter((section) => !dataExport.records[section]?.length)).toEqual([]);
  });

  test("holds no secret and no other user's contact", () => {
    expect(JSON.stringify(dataExport)).not.toMatch(
      new RegExp(`argon2|token|${account.friend.email}`, 'i'),
    );
  });
});

describe('after deletion', () => {
  const { user, friend, pastStay } = account;

  beforeAll(async () => {
    await user.delete('/me', { password: TEST_PASSWORD });
    await server.runDueWork();
  });

  test('the token is refused', async () => {
    expect((await user.request('GET', '/me')).status).toBe(401);
  });

  test('no table marked as deleted has a row of the account', async () => {
    for (const { tableName, columnName } of userForeignKeys) {
      if (personalTables[tableName].onDeletion !== 'deleted') continue;
      const rowCount = await database.execute(`SELECT FROM ${tableName} WHERE ${columnName} = $1`, [
        user.id,
      ]);
      expect.soft(rowCount, tableName).toBe(0);
    }
  });

  test("no table holds the account's contacts or texts", async () => {
    const patterns = [user.email, user.phone, account.schoolEmail, ERASABLE_TEXT].map(
      (text) => `%${text}%`,
    );
    const tables = await database.queryRows(
      `SELECT tablename FROM pg_tables
       WHERE schemaname = 'public' AND tablename NOT IN ('cities', 'neighborhoods', 'campuses', 'place_names', 'zip_codes')`,
    );
    for (const { tablename } of tables) {
      const rowCount = await database.execute(
        `SELECT FROM ${tablename} AS record WHERE record::text LIKE ANY($1)`,
        [patterns],
      );
      expect.soft(rowCount, tablename).toBe(0);
    }
  });

  test("other people's alerts no longer name it", async () => {
    const { items } = await friend.get('/activity?limit=50');
    expect(items.map(({ title }) => title)).toContain('You matched with Deleted account');
    expect(JSON.stringify(items)).not.toMatch(/Rivera|Sunny room/);
  });

  test('its photo is not served', async () => {
    expect((await fetch(account.photoUrl)).status).toBe(404);
  });

  test('its listing is not found', async () => {
    expect((await friend.request('GET', `/listings/${account.listing.id}`)).status).toBe(404);
  });

  test('the other party keeps the signed agreement', async () => {
    expect(await friend.get(`${pastStay.path}/agreement`)).toMatchObject({
      locked: true,
      providerSignedName: user.name,
    });
  });

  test('an unsigned agreement is gone from a booking that still loads', async () => {
    const { provider, path } = account.unsignedStay;
    expect((await provider.get(path)).counterpart.name).toBe('Deleted account');
    expect((await provider.request('GET', `${path}/agreement`)).status).toBe(404);
  });

  test('the other party keeps the money records', async () => {
    const { records } = await friend.get('/me/export');
    expect(records.payments.map(({ amountCents }) => amountCents).toSorted()).toEqual([
      145000, 50000,
    ]);
  });

  test('the other party keeps their own messages', async () => {
    const { items } = await friend.get(`/threads/${account.threadId}/messages`);
    expect(items.map(({ body }) => body)).toEqual(['See you on Friday', '']);
  });

  test('the contact can sign up again, as a new account', async () => {
    const answer = await requestCode(server, '/auth/signup', {
      email: user.email,
      password: TEST_PASSWORD,
    });
    expect((await server.api.post('/auth/verify', answer)).user.id).not.toBe(user.id);
  });
});

describe('deletion against a simultaneous request', () => {
  // A lock timeout would send a waiter to the back of the queue, so these requests run without one.
  beforeAll(() => {
    const pool = createPool(server.databaseUrl, 5, server.context.logger);
    server.context.database = createDatabase(pool);
    return async () => {
      server.context.database = database;
      await server.runDueWork();
      await pool.end();
    };
  });

  /** Queues both requests, in order, behind a lock on the user's row, then releases it. */
  async function raceRequests(user, sendRequests) {
    const pendingResponses = [];
    const countWaitingQueries = () =>
      database.execute(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
    await database.runTransaction(async (transaction) => {
      await transaction.execute('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
      for (const sendRequest of sendRequests) {
        pendingResponses.push(sendRequest());
        await expect.poll(countWaitingQueries).toBe(pendingResponses.length);
      }
    });
    return (await Promise.all(pendingResponses)).map(({ status }) => status);
  }

  async function prepareRace(role) {
    const parties = {
      tenant: await createUserWithPassword(server),
      provider: await createUserWithPassword(server),
    };
    const listing = await createListing(parties.provider);
    const body = { listingId: listing.id, startDate: '2027-09-01', endDate: '2027-12-20' };
    return {
      user: parties[role],
      deleteUser: () => requestDeletion(parties[role]),
      requestBooking: () => parties.tenant.request('POST', '/bookings', body),
    };
  }

  test.each(['tenant', 'provider'])('a deleted %s gets no booking', async (role) => {
    const { user, deleteUser, requestBooking } = await prepareRace(role);
    expect(await raceRequests(user, [deleteUser, requestBooking])).toEqual([204, 404]);
  });

  test.each(['tenant', 'provider'])('a booked %s is not deleted', async (role) => {
    const { user, deleteUser, requestBooking } = await prepareRace(role);
    expect(await raceRequests(user, [requestBooking, deleteUser])).toEqual([200, 409]);
  });

  test.each([
    [
      '/swipes',
      {
        clientId: randomUUID(),
        targetType: 'user',
        targetId: account.friend.id,
        direction: 'like',
      },
    ],
    ['/me/school-email', { email: 'deleted@example.edu' }],
    ['/blocks', { userId: account.friend.id }],
    ['/saved-searches', { city: 'Ann Arbor, MI' }],
  ])('POST %s stores nothing for a deleted account', async (path, body) => {
    const { user, deleteUser } = await prepareRace('tenant');
    const sendRequest = () => user.request('POST', path, body);
    expect(await raceRequests(user, [deleteUser, sendRequest])).toEqual([204, 404]);
  });

  test('POST /media stores nothing for a deleted account', async () => {
    const { user, deleteUser } = await prepareRace('tenant');
    const form = buildPhotoForm(await generatePhoto());
    const upload = () => user.request('POST', '/media', form);
    expect(await raceRequests(user, [deleteUser, upload])).toEqual([204, 404]);
  });

  test('a photo file that is written after the deletion is removed', async () => {
    const { user, deleteUser } = await prepareRace('tenant');
    const { fileStore } = server.context;
    const { writeFile } = fileStore;
    const writeSpy = vi
      .spyOn(fileStore, 'writeFile')
      .mockImplementationOnce(async (key, content) => {
        await deleteUser();
        await server.runDueWork();
        await writeFile(key, content);
      });
    await user.request('POST', '/media', buildPhotoForm(await generatePhoto()));
    const paths = writeSpy.mock.calls.map(([key]) => fileStore.getFilePath(key));
    expect(paths.map(existsSync)).toEqual([false, false]);
  });
});

describe('deletion is refused', () => {
  test('with a wrong password', async () => {
    const response = await requestDeletion(await createUserWithPassword(server), 'wrong');
    expect(response).toMatchObject({ status: 400, body: { reason: 'wrong_password' } });
  });

  test('while a booking is requested, and names it', async () => {
    const tenant = await createUserWithPassword(server);
    await createBooking(server, {
      tenant,
      startDate: '2027-09-01',
      endDate: '2027-12-20',
      listingOverrides: { title: 'Attic room' },
    });
    expect(await requestDeletion(tenant)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('Attic room (Sep 1 – Dec 20, 2027)') },
    });
  });

  test('after a stay whose deposit is still owed', async () => {
    const provider = await createUserWithPassword(server);
    await createBooking(server, {
      state: 'released',
      provider,
      startDate: '2027-06-01',
      endDate: '2027-06-30',
    });
    await setClockToDate(server, '2027-07-02');
    expect((await requestDeletion(provider)).status).toBe(409);
  });
});

test("a message that commits after its sender's deletion is erased", async () => {
  const sender = await createUserWithPassword(server);
  const recipient = await createUserWithPassword(server);
  const threadId = await createThread(server, sender, recipient);
  await database.runTransaction(async (transaction) => {
    const context = { ...server.context, database: bindToTransaction(database, transaction) };
    await storeMessageBatch(context, [
      { senderId: sender.id, clientId: randomUUID(), threadId, body: 'Goodbye' },
    ]);
    await requestDeletion(sender);
  });
  await server.runDueWork();
  expect(await listBodies(recipient, threadId)).toEqual(['']);
});
