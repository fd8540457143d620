import { afterAll, expect, test } from 'vitest';
import { release1, replaceDeletedNames } from './released-data';
import { getReleasedUser, startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer(release1);
afterAll(() => server.stop());

const tables = release1.readFile('tables.json');

test('each alert reads as it did, except that it does not name a deleted user', async () => {
  const alerts = await server.database.queryRows(
    `SELECT resolve_references(title, user_id) AS title, resolve_references(body, user_id) AS body
     FROM alerts WHERE id = ANY($1) ORDER BY array_position($1, id)`,
    [tables['public.alerts'].map(({ id }) => id)],
  );
  expect(alerts).toEqual(
    replaceDeletedNames(tables['public.alerts']).map(({ title, body }) => ({ title, body })),
  );
});

test('no stored alert holds a name or a listing title', async () => {
  const patterns = [
    release1.users.deleted.name,
    ...tables['public.users'].map(({ name }) => name),
    ...tables['public.listings'].map(({ title }) => title),
  ].map((text) => `%${text}%`);
  const statement = 'SELECT title, body FROM alerts WHERE title || body LIKE ANY($1)';
  expect(await server.database.queryRows(statement, [patterns])).toEqual([]);
});

test("a released block hides the blocker's next name", async () => {
  const blocker = getReleasedUser(server, release1.users.seeker);
  const blocked = getReleasedUser(server, release1.users.blocked);
  await blocked.post('/blocks', { userId: blocker.id });
  await blocker.patch('/me', { name: 'Samantha Hidden' });
  expect((await blocked.get('/blocks')).items).toMatchObject([{ name: blocker.name }]);
});
