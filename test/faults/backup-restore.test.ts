import { execFile } from 'node:child_process';
import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing } from '../../dev/postgres';
import { createBooking } from '../support/bookings';
import { uploadPhoto } from '../support/listings';
import { startServerProcess } from '../support/server-process';
import { reserveTestDatabase } from '../support/test-database';
import { startTestServer } from '../support/test-server';
import { createUser } from '../support/users';

const server = await startTestServer();
const workDirectory = await mkdtemp(path.join(tmpdir(), 'semestay-backup-'));
const emptyDatabase = reserveTestDatabase();
const source = { DATABASE_URL: server.databaseUrl, MEDIA_DIR: server.mediaDirectory };
const target = { DATABASE_URL: emptyDatabase.url, MEDIA_DIR: path.join(workDirectory, 'media') };

async function runScript(fileName, environment, scriptArguments = []) {
  const scriptPath = path.join(import.meta.dirname, '../../deploy/backup', fileName);
  const env = { ...process.env, BACKUP_DIR: workDirectory, ...environment };
  const { stdout } = await promisify(execFile)(scriptPath, scriptArguments, { env });
  return stdout.trim();
}

async function downloadPhoto(url) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer()).toString('base64');
}

const provider = await createUser(server, { name: 'Maya Chen', idStatus: 'verified' });
const photoUrl = await uploadPhoto(provider);
const fixture = await createBooking(server, {
  state: 'paid_escrow',
  provider,
  listingOverrides: { photos: [photoUrl] },
});
// No test here reads these tables, whose rows and indexes make each restore slow.
await server.database.execute('TRUNCATE place_names, zip_codes, neighborhoods');
const backupDirectory = await runScript('backup.sh', source);

afterAll(async () => {
  await Promise.all([server.stop(), emptyDatabase.drop(), rm(workDirectory, { recursive: true })]);
});

describe('a server on a restored backup', () => {
  let tenant;

  beforeAll(async () => {
    await createDatabaseIfMissing(emptyDatabase.url);
    await runScript('restore.sh', target, [backupDirectory]);
    const restoredServer = await startServerProcess(server, { environment: target });
    tenant = restoredServer.connectUser(fixture.tenant);
    return restoredServer.stop;
  });

  test('opens the paid booking', async () => {
    expect(await tenant.get(fixture.path)).toEqual({ ...fixture.booking, state: 'paid_escrow' });
  });

  test('opens its locked agreement', async () => {
    const agreementPath = `${fixture.path}/agreement`;
    const originalAgreement = await fixture.tenant.get(agreementPath);
    expect(await tenant.get(agreementPath)).toEqual({ ...originalAgreement, locked: true });
  });

  test("serves its listing's photo", async () => {
    const restoredUrl = photoUrl.replace(server.url, tenant.baseUrl);
    expect(await downloadPhoto(restoredUrl)).toBe(await downloadPhoto(photoUrl));
  });
});

test('a restored server repeats no payment that was made after the backup', async () => {
  const afterJunePayout = '2027-06-20T16:00:00Z';
  await server.setClock(afterJunePayout);
  const restoredServer = await startTestServer({
    overrideServices: (services) => ({
      ...services,
      paymentProcessor: server.context.paymentProcessor,
    }),
    async createDatabase() {
      const database = reserveTestDatabase();
      await createDatabaseIfMissing(database.url);
      const environment = {
        DATABASE_URL: database.url,
        MEDIA_DIR: path.join(workDirectory, 'replay'),
      };
      await runScript('restore.sh', environment, [backupDirectory]);
      return database;
    },
  });
  onTestFinished(restoredServer.stop);
  await restoredServer.setClock(afterJunePayout);

  const statement = 'SELECT purpose, status, reference FROM payments ORDER BY sequence';
  expect(await restoredServer.database.queryRows(statement)).toEqual(
    await server.database.queryRows(statement),
  );
  expect(await server.listProcessorRecords(fixture.id)).toHaveLength(4);
});

test('restore refuses a database that has tables', async () => {
  await expect(runScript('restore.sh', source, [backupDirectory])).rejects.toThrow(
    'must name an empty database',
  );
});

test('restore refuses a corrupt backup', async () => {
  const corruptDirectory = path.join(workDirectory, 'corrupt');
  await cp(backupDirectory, corruptDirectory, { recursive: true });
  await appendFile(path.join(corruptDirectory, 'media.tar'), 'x');
  await expect(runScript('restore.sh', target, [corruptDirectory])).rejects.toThrow('media.tar');
});

test('the restore drill passes on a complete backup', async () => {
  expect(await runScript('restore-drill.sh', source)).toBe(
    `Restore drill passed: ${backupDirectory}`,
  );
});

test('the restore drill fails on a backup that lacks a photo', async () => {
  const emptyDirectory = await mkdtemp(path.join(workDirectory, 'empty-'));
  const environment = {
    ...source,
    MEDIA_DIR: emptyDirectory,
    BACKUP_DIR: path.join(workDirectory, 'incomplete'),
  };
  await runScript('backup.sh', environment);
  await expect(runScript('restore-drill.sh', environment)).rejects.toThrow(
    'These photos have no file',
  );
});
