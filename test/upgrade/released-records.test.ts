import { afterAll, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { readReleasedFile, released, replaceDeletedNames } from './released-data';
import { getReleasedBooking, startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer();
afterAll(() => server.stop());

const responses = replaceDeletedNames(readReleasedFile('responses.json', server.url));

/** A booking's wording and allowed actions are derived on each read, so a release may change them. */
function omitDerivedFields({ nextCursor, ...body }) {
  if (!body.timeline) return body;
  const { status, actions, mainAction, deadline, timeline, ...storedFields } = body;
  return { ...storedFields, timeline: timeline.map(({ id, at }) => ({ id, at })) };
}

/** The fields that a migration converts, by path. */
const convertedFields = {
  [`/bookings/${released.bookings.endedAhead.id}`]: {
    state: 'released',
    stayEndedAt: null,
    depositReturn: null,
  },
};

test.each(responses)('$name reads as it did', async ({ token, path, body }) => {
  expect(await createApiClient(server.url, token).get(path)).toMatchObject({
    ...omitDerivedFields(body),
    ...convertedFields[path],
  });
});

test.each([
  ['declined', 'declined'],
  ['cancelled', 'tenant'],
  ['running', null],
])('the booking %s has the closure cause %s', async (name, closureCause) => {
  const { path, tenant } = getReleasedBooking(server, name);
  expect(await tenant.get(path)).toMatchObject({ closureCause });
});

test('an open request to end early becomes a proposal with its last day', async () => {
  const { path, tenant } = getReleasedBooking(server, 'endProposed');
  expect((await tenant.get(path)).proposal).toMatchObject({
    kind: 'early_end',
    endDate: '2027-06-02',
    expiresAt: expect.stringMatching(/^2027-05-07T16/),
  });
});

test('a missed month stays owed', async () => {
  const { path, tenant } = getReleasedBooking(server, 'missedMonth');
  const statuses = (await tenant.get(path)).rentPeriods.map(({ status }) => status);
  expect(statuses).toEqual(['paid', 'paid', 'due', 'paid', 'due', 'due']);
});

test('a released timeline addresses its reader and names the other party', async () => {
  const { path, tenant, provider } = getReleasedBooking(server, 'depositDeducted');
  expect((await provider.get(path)).timeline.map(({ text }) => text)).toContain(
    `You deduct $80.00 and return $420.00. ${tenant.name} can contest this for 14 days.`,
  );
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

test('a released report of a profile stays open, without photos', async () => {
  const reports = await server.database.queryRows('TABLE support.open_reports');
  expect(reports).toMatchObject([{ targetType: 'user', photoPaths: [] }]);
});

test('the migrated ledger reconciles', async () => {
  expect(await server.database.queryRows('TABLE support.reconciliation')).toEqual([]);
});
