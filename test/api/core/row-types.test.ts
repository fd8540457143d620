import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createDatabase, createPool } from '../../../server/src/database/database';
import { createLogger } from '../../../server/src/logger';
import { getDevDatabaseUrl, replaceDatabaseName } from '../../../dev/postgres';

const url = new URL(replaceDatabaseName(getDevDatabaseUrl(), 'postgres'));
url.searchParams.set('options', '-c timezone=Asia/Kolkata');
const database = createDatabase(createPool(url.href, 1, createLogger('error')));
afterAll(() => database.pool.end());

test.each([
  ['2027-05-15T09:30:00Z', '2027-05-15T09:30:00.000Z'],
  ['2027-05-15T09:30:00.05Z', '2027-05-15T09:30:00.050Z'],
  ['2027-05-15T23:59:59.999999-04:00', '2027-05-16T03:59:59.999Z'],
])('the instant %s reads as %s, whatever the default time zone', async (stored, expected) => {
  const row = await database.queryRow('SELECT $1::timestamptz AS created_at', [stored]);
  expect(row).toEqual({ createdAt: expected });
});

test('a datemultirange reads as ranges that include their last day', async () => {
  const stored = '{[2027-05-01,2027-06-01),[2027-07-01,2028-01-01)}';
  expect(await database.queryRow('SELECT $1::datemultirange AS dates', [stored])).toEqual({
    dates: [
      { from: '2027-05-01', to: '2027-05-31' },
      { from: '2027-07-01', to: '2027-12-31' },
    ],
  });
});

test.each([0, 1, 3])('a uuid[] of length %i reads as strings', async (length) => {
  const ids = Array.from({ length }, () => randomUUID());
  expect(await database.queryRow('SELECT $1::uuid[] AS ids', [ids])).toEqual({ ids });
});

test('a column name that is no identifier becomes a key', async () => {
  expect(await database.queryRow('SELECT 1 AS "a"" }", 2')).toEqual({ 'a" }': 1, '?column?': 2 });
});
