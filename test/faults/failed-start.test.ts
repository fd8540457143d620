import { createServer } from 'node:net';
import { expect, test } from 'vitest';
import { getDevDatabaseUrl } from '../../dev/postgres';
import { migrateDatabase } from '../../server/src/database/migrate';
import { explainDatabaseErrors } from '../../server/src/lifecycle/explain-database-errors';
import { listenOnPort } from '../../server/src/lifecycle/listen-on-port';
import { prepareMediaDirectory } from '../../server/src/lifecycle/prepare-media-directory';
import { createLogger } from '../../server/src/logger';
import { findFreePort } from '../support/ports';
import { reserveTestDatabase } from '../support/test-database';

function migrateWithExplanation(databaseUrl) {
  return explainDatabaseErrors(databaseUrl, () =>
    migrateDatabase(databaseUrl, createLogger('silent')),
  );
}

test('names the address of an unreachable PostgreSQL', async () => {
  const address = `127.0.0.1:${await findFreePort()}`;
  await expect(
    migrateWithExplanation(`postgres://semestay:secret@${address}/semestay`),
  ).rejects.toThrow(
    `PostgreSQL is not reachable at ${address}: start it, or set DATABASE_URL to a running server.`,
  );
});

test('names a role whose login is refused', async () => {
  const url = new URL(getDevDatabaseUrl());
  url.searchParams.set('user', 'semestay_missing_role');
  await expect(migrateWithExplanation(url.href)).rejects.toThrow(
    'PostgreSQL refused the login of role "semestay_missing_role": set DATABASE_URL',
  );
});

test('says how to create a missing database', async () => {
  await expect(migrateWithExplanation(reserveTestDatabase().url)).rejects.toThrow(
    'does not exist: create it with "createdb',
  );
});

test('names the setting of a port that is in use', async ({ onTestFinished }) => {
  const address = { port: await findFreePort(), host: '127.0.0.1' };
  const firstServer = createServer();
  await listenOnPort(firstServer, 'PORT', address);
  onTestFinished(() => void firstServer.close());
  await expect(listenOnPort(createServer(), 'METRICS_PORT', address)).rejects.toThrow(
    `Port ${address.port} is in use: stop the program that uses it, or set METRICS_PORT to a free port.`,
  );
});

test('names MEDIA_DIR when it is not a directory', async () => {
  await expect(prepareMediaDirectory(import.meta.filename)).rejects.toThrow(
    'MEDIA_DIR: expected a writable directory',
  );
});
