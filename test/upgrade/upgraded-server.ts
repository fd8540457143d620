import { cp } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import type pg from 'pg';
import { withClient } from '../../dev/postgres';
import { startStandIns } from '../../dev/stand-ins/start-stand-ins';
import { computePlaceDataVersion } from '../../server/src/database/place-data/source-files';
import { migrationsDirectory } from '../../server/src/paths';
import { createApiClient } from '../support/api-client';
import { signAgreement } from '../support/bookings';
import { createTestDatabase } from '../support/test-database';
import { startTestServer, type TestServer } from '../support/test-server';
import type { Release } from './released-data';

/** One statement inserts every row, so that foreign keys are checked once all are present. */
async function insertReleasedRows(client: pg.Client, release: Release) {
  const tables = Object.entries<object[]>(release.readFile('tables.json'));
  const inserts = tables.map(([table, [firstRow]], index) => {
    const columns = Object.keys(firstRow).map((column) => `"${column}"`);
    return `insert_${index} AS (
      INSERT INTO ${table} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $${index + 1})
    )`;
  });
  for (const [table] of tables) await client.query(`ALTER TABLE ${table} DISABLE TRIGGER USER`);
  await client.query(
    `WITH ${inserts} SELECT`,
    tables.map(([, rows]) => JSON.stringify(rows)),
  );
  for (const [table] of tables) await client.query(`ALTER TABLE ${table} ENABLE TRIGGER USER`);
}

async function advanceSequences(client: pg.Client) {
  const { rows } = await client.query(
    `SELECT table_schema || '.' || table_name AS "table", column_name AS "column"
     FROM information_schema.columns
     WHERE is_identity = 'YES' AND table_schema <> 'graphile_worker'`,
  );
  for (const { table, column } of rows) {
    await client.query(
      `SELECT setval(pg_get_serial_sequence($1, $2), max(${column})) FROM ${table}`,
      [table, column],
    );
  }
}

/** Jobs are not in tables.json, because their tables are private to graphile-worker. */
async function enqueueReleasedJobs(client: pg.Client, { jobs = [] }: Release) {
  for (const { identifier, payload, priority } of jobs) {
    await client.query('SELECT enqueue_job($1, $2, priority => $3)', [
      identifier,
      JSON.stringify(payload),
      priority,
    ]);
  }
}

/** A load of the place data takes seconds, so only 1.0.0, which stores no version, runs one. */
async function markPlaceDataCurrent(client: pg.Client, release: Release) {
  if (!('public.place_data_version' in release.readFile('tables.json'))) return;
  await client.query('UPDATE place_data_version SET version = $1', [computePlaceDataVersion()]);
}

async function writeReleasedContent(databaseUrl: string, release: Release) {
  // This creates the stand-ins' schema, which holds some of the released rows.
  const standIns = await startStandIns(databaseUrl);
  await standIns.stop();
  await migrateJobQueue({ connectionString: databaseUrl });
  await withClient(databaseUrl, async (client) => {
    await runSqlMigrations({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      count: Object.keys(release.checksums).length,
      migrationsTable: 'schema_migrations',
      log: () => undefined,
    });
    await insertReleasedRows(client, release);
    await markPlaceDataCurrent(client, release);
    await advanceSequences(client);
    await enqueueReleasedJobs(client, release);
  });
}

async function createReleasedDatabase(release: Release) {
  const database = await createTestDatabase({
    name: `v${release.version.replaceAll('.', '_')}`,
    writeContent: (databaseUrl) => writeReleasedContent(databaseUrl, release),
  });
  const standIns = await startStandIns(database.url);
  await standIns.clock.setTime(new Date(release.now));
  await standIns.stop();
  return database;
}

export type UpgradedServer = Awaited<ReturnType<typeof startUpgradedServer>>;

/** Today's server, started on the database and the photo directory of `release`. */
export async function startUpgradedServer(release: Release, environment?: Record<string, string>) {
  const server = await startTestServer({
    environment,
    createDatabase: () => createReleasedDatabase(release),
    startTime: release.now,
  });
  await cp(path.join(release.directory, 'media'), server.mediaDirectory, { recursive: true });
  return { ...server, release };
}

export function getReleasedUser(
  server: TestServer,
  user: { id: string; name: string; token: string },
) {
  return { ...user, ...createApiClient(server.url, user.token) };
}

export function getReleasedBooking(server: UpgradedServer, name: string) {
  const { id, tenant, provider } = server.release.bookings[name];
  return {
    id,
    path: `/bookings/${id}`,
    tenant: getReleasedUser(server, tenant),
    provider: getReleasedUser(server, provider),
  };
}

/** Takes an unpaid booking through its remaining steps, up to the first payment. */
export async function payReleasedBooking(server: UpgradedServer, name: string) {
  const { id, path, tenant, provider } = getReleasedBooking(server, name);
  const isAllowed = async (user, action) => (await user.get(path)).actions.includes(action);
  if (await isAllowed(provider, 'accept')) await provider.post(`${path}/accept`);
  if (await isAllowed(provider, 'send_agreement')) await provider.post(`${path}/agreement`);
  for (const user of [provider, tenant]) {
    if (await isAllowed(user, 'sign')) await signAgreement(user, id);
  }
  await tenant.post(`${path}/charge`);
}
