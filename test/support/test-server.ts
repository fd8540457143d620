import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runDueWork, waitForJobs } from '../../dev/run-due-work';
import { listProcessorRecords } from '../../dev/stand-ins/processor/payment-store';
import { listMessages } from '../../dev/stand-ins/message-store';
import {
  planOutcome,
  type CallKind,
  type PlannedOutcome,
} from '../../dev/stand-ins/planned-outcomes';
import { startDevServer, type DevServerOptions } from '../../dev/start-dev-server';
import { createApiClient } from './api-client';
import { findFreePort } from './ports';
import { createTestDatabase } from './test-database';

/** Every test server's clock starts here, so tests can use literal dates. */
export const TEST_START_TIME = '2027-04-01T15:00:00Z';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface TestServerOptions {
  environment?: Record<string, string>;
  overrideServices?: DevServerOptions['overrideServices'];
  createDatabase?: typeof createTestDatabase;
  startTime?: string;
}

/** The real server in this process, with the stand-ins, real SMTP and a throw-away database. */
export async function startTestServer({
  environment,
  overrideServices,
  createDatabase = createTestDatabase,
  startTime = TEST_START_TIME,
}: TestServerOptions = {}) {
  const testDatabase = await createDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'semestay-media-'));
  const devServer = await startDevServer({
    environment: {
      DATABASE_URL: testDatabase.url,
      DATABASE_POOL_SIZE: '5',
      PORT: String(await findFreePort()),
      MEDIA_DIR: mediaDirectory,
      LOG_LEVEL: 'error',
      ...environment,
    },
    overrideServices,
  });
  const { context, standIns } = devServer;
  const { database } = context;
  await standIns.clock.setTime(new Date(startTime));

  return {
    url: context.settings.PUBLIC_URL,
    databaseUrl: testDatabase.url,
    mediaDirectory,
    devServer,
    context,
    database,
    /** A client without a token. */
    api: createApiClient(context.settings.PUBLIC_URL),
    runDueWork: () => runDueWork(devServer),

    /** Moves the clock and runs the work due by then. Sessions are kept from expiring. */
    async setClock(now: string | Date) {
      await database.execute('UPDATE sessions SET last_used_at = $1', [now]);
      await standIns.clock.setTime(new Date(now));
      await runDueWork(devServer);
    },

    /** Mail and SMS for `recipient`, newest first, once the queued ones are delivered. */
    async listMessages(recipient: string) {
      await waitForJobs(database);
      return listMessages(database, recipient);
    },

    async listProcessorRecords(bookingId?: string) {
      const records = await listProcessorRecords(database);
      return records.filter((record) => !bookingId || record.bookingId === bookingId);
    },

    failNext: (kind: CallKind) => planOutcome(database, kind, 'failure'),
    planNext: (kind: CallKind, outcome: PlannedOutcome) => planOutcome(database, kind, outcome),

    async stop() {
      await devServer.stop();
      await Promise.all([testDatabase.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}
