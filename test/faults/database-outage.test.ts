import pg from 'pg';
import { afterAll, expect, test, vi } from 'vitest';
import { isUrlServing } from '../../dev/managed-process';
import { getDevDatabaseUrl } from '../../dev/postgres';
import { acquireAdvisoryLock } from '../../server/src/database/advisory-lock';
import { createDatabase, createPool } from '../../server/src/database/database';
import { isDatabaseOutage } from '../../server/src/database/is-database-outage';
import { queueSms } from '../../server/src/workflows/alerts/delivery';
import { createListing } from '../support/listings';
import { startServerProcess } from '../support/server-process';
import { connectSocket, sendMessage } from '../support/socket-client';
import { startTcpProxy } from '../support/tcp-proxy';
import { startTestServer } from '../support/test-server';
import { createUser } from '../support/users';

const { host, port } = new pg.Client(getDevDatabaseUrl());
const proxy = await startTcpProxy(
  host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
);
const proxyUrl = new URL(getDevDatabaseUrl());
proxyUrl.searchParams.set('host', '127.0.0.1');
proxyUrl.searchParams.set('port', String(proxy.port));
vi.stubEnv('DATABASE_URL', proxyUrl.href);

const sendSms = vi.fn();
const server = await startTestServer({
  environment: { LOG_LEVEL: 'silent' },
  overrideServices: (services) => ({ ...services, smsSender: { sendSms } }),
});

afterAll(async () => {
  await server.stop();
  await proxy.stop();
});

function waitUntilReady({ url }) {
  return vi.waitUntil(() => isUrlServing(`${url}/health`), 30_000);
}

async function runDuringOutage(work) {
  await proxy.stop();
  const result = await work();
  await proxy.start();
  await waitUntilReady(server);
  return result;
}

test.each([
  ['GET', '/health', undefined],
  ['GET', '/me', undefined],
  ['PATCH', '/me', { bio: 'Hello' }],
])('%s %s answers 503 during a PostgreSQL outage', async (method, path, body) => {
  const user = await createUser(server);
  const response = await runDuringOutage(() => user.request(method, path, body));
  expect(response).toMatchObject({ status: 503, body: { reason: 'database_unavailable' } });
});

test('PostgreSQL cancels a slow write, so it cannot commit after its 503', async ({
  onTestFinished,
}) => {
  const user = await createUser(server);
  const database = createDatabase(createPool(server.databaseUrl, 1, server.context.logger, 500));
  onTestFinished(() => database.pool.end());

  const result = database.execute("UPDATE users SET bio = 'Late' FROM pg_sleep(60) WHERE id = $1", [
    user.id,
  ]);

  await expect(result).rejects.toSatisfy(
    (error) => error.code === '57014' && isDatabaseOutage(error),
  );
});

test('a transaction that times out in the queue counts as an outage', async ({
  onTestFinished,
}) => {
  const pool = new pg.Pool({
    connectionString: server.databaseUrl,
    max: 1,
    connectionTimeoutMillis: 60_000,
    pipeline: true,
  });
  onTestFinished(() => pool.end());
  const database = createDatabase(pool);
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());

  const results = Promise.all([
    database.runTransaction(async () => vi.advanceTimersByTime(60_001)),
    database.runTransaction(async () => undefined),
  ]);

  await expect(results).rejects.toSatisfy(isDatabaseOutage);
});

test.each([
  ['last', async () => undefined],
  ['before a query', (transaction) => transaction.execute('SELECT 1')],
  [
    'before two uses of an unprepared statement',
    async (transaction) => {
      await transaction.submitStatement("SELECT 'unprepared'");
      await transaction.execute("SELECT 'unprepared'");
    },
  ],
])(
  'a submitted statement that fails %s rolls its transaction back with its own error',
  async (_name, finishWork) => {
    const user = await createUser(server);
    const afterCommit = vi.fn();

    const result = server.database.runTransaction(async (transaction) => {
      transaction.afterCommit(afterCommit);
      await transaction.submitStatement("UPDATE users SET name = 'Lost' WHERE id = $1", [user.id]);
      await transaction.submitStatement('SELECT 1 / $1::integer', [0]);
      await finishWork(transaction);
    });

    await expect(result).rejects.toThrow('division by zero');
    expect(await user.get('/me')).toMatchObject({ name: user.name });
    expect(afterCommit).not.toHaveBeenCalled();
  },
);

test('statements that are sent together fail with the error of the first', async () => {
  const result = server.database.runTransaction(async (transaction) => {
    const [, second] = await Promise.allSettled([
      transaction.execute('SELECT 1 / $1::integer', [0]),
      transaction.execute('SELECT 1'),
    ]);
    throw second.reason;
  });

  await expect(result).rejects.toThrow('division by zero');
});

test('both transactions of a deadlock complete', async () => {
  const heldKeys = new Set();
  const lockInOrder = (firstKey, secondKey) =>
    server.database.runTransaction(async (transaction) => {
      await acquireAdvisoryLock(transaction, firstKey);
      heldKeys.add(firstKey);
      await vi.waitUntil(() => heldKeys.has(secondKey), 30_000);
      await acquireAdvisoryLock(transaction, secondKey);
      return firstKey;
    });
  expect(await Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')])).toEqual(['a', 'b']);
});

test('jobs resume when one ended during the outage', async () => {
  let finishJob;
  sendSms.mockReturnValueOnce(new Promise((resolve) => (finishJob = resolve)));
  const logWarning = vi.spyOn(server.context.logger, 'warn');
  await queueSms(server.database, { to: '+12025550142', text: 'Before' });
  await expect.poll(() => sendSms).toHaveBeenCalledOnce();

  await runDuringOutage(async () => {
    finishJob();
    await expect.poll(() => logWarning).toHaveBeenCalledWith('Restarting the job runner');
  });

  const laterSms = { to: '+12025550142', text: 'After' };
  await queueSms(server.database, laterSms);
  await expect.poll(() => sendSms).toHaveBeenCalledWith(laterSms);
});

test('chat fan-out between processes resumes on a socket that stayed open', async ({
  onTestFinished,
}) => {
  const otherProcess = await startServerProcess(server);
  onTestFinished(otherProcess.stop);
  const [provider, seeker] = await Promise.all([createUser(server), createUser(server)]);
  const thread = await seeker.post('/threads', { listingId: (await createListing(provider)).id });
  const providerSocket = await connectSocket(otherProcess.connectUser(provider));

  await runDuringOutage(() => otherProcess.api.request('GET', '/health'));
  await waitUntilReady(otherProcess);

  await sendMessage(seeker, thread.id, 'Still there?');
  expect(await providerSocket.waitForEvent('message:new')).toMatchObject({ body: 'Still there?' });
});
