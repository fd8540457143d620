import { afterAll, expect, test } from 'vitest';
import { getDevDatabaseUrl, replaceDatabaseName } from '../../dev/postgres';
import { createDatabase, createPool } from '../../server/src/database/database';
import { isDatabaseOutage } from '../../server/src/database/is-database-outage';
import { createLogger } from '../../server/src/logger';

const TIMEOUT_MS = 1500;
const url = replaceDatabaseName(getDevDatabaseUrl(), 'postgres');
const database = createDatabase(createPool(url, 1, createLogger('silent'), TIMEOUT_MS));
afterAll(() => database.pool.end());

test('a connection that goes silent is an outage, and is replaced', async () => {
  const silentQuery = database.pool.query('SET statement_timeout = 0; SELECT pg_sleep(15)');
  await expect(silentQuery).rejects.toSatisfy(isDatabaseOutage);
  expect(await database.queryRow('SELECT 1 AS result')).toEqual({ result: 1 });
});
