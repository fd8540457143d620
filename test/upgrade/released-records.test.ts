import { afterAll, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../support/accounts';
import { release1, replaceDeletedNames } from './released-data';
import { describeReleasedRecords } from './released-records-suite';
import { getReleasedBooking, startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer(release1);
afterAll(() => server.stop());

/** The fields that a migration converts, by path. */
const convertedFields = {
  [`/bookings/${release1.bookings.endedAhead.id}`]: {
    state: 'released',
    stayEndedAt: null,
    depositReturn: null,
  },
};

describeReleasedRecords(
  server,
  replaceDeletedNames(release1.readFile('responses.json', server.url)),
  convertedFields,
);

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

test.each([{ email: 'sam@example.com' }, { phone: '+10612345678' }])(
  'the stored password signs in with %o',
  async (contact) => {
    const { user } = await server.api.post('/auth/login', { ...contact, password: TEST_PASSWORD });
    expect(user.id).toBe(release1.users.seeker.id);
  },
);

test('a released report of a profile stays open, without photos', async () => {
  const reports = await server.database.queryRows('TABLE support.open_reports');
  expect(reports).toMatchObject([{ targetType: 'user', photoPaths: [] }]);
});
