import { afterAll, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { readReleasedFile, released, replaceDeletedNames } from './released-data';
import { startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer();
afterAll(() => server.stop());

const responses = replaceDeletedNames(readReleasedFile('responses.json', server.url));

/** A booking's wording and allowed actions are derived on each read, so a release may change them. */
function omitDerivedFields({ nextCursor, ...body }) {
  if (!body.timeline) return body;
  const { status, actions, mainAction, deadline, timeline, ...storedFields } = body;
  return { ...storedFields, timeline: timeline.map(({ id, at }) => ({ id, at })) };
}

test.each(responses)('$name reads as it did', async ({ token, path, body }) => {
  expect(await createApiClient(server.url, token).get(path)).toMatchObject(omitDerivedFields(body));
});

test('every photo URL that the release gave out still opens', async () => {
  const urls = new Set(JSON.stringify(responses).match(/http[^"]+\/media\/[^"]+/g));
  const statuses = await Promise.all([...urls].map(async (url) => (await fetch(url)).status));
  expect(new Set(statuses)).toEqual(new Set([200]));
});

test.each([{ email: 'sam@example.com' }, { phone: '+10612345678' }])(
  'the stored password signs in with %o',
  async (contact) => {
    const { user } = await server.api.post('/auth/login', { ...contact, password: TEST_PASSWORD });
    expect(user.id).toBe(released.users.seeker.id);
  },
);

test('the migrated ledger reconciles', async () => {
  expect(await server.database.queryRows('TABLE support.reconciliation')).toEqual([]);
});
