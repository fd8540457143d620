import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../support/accounts';
import { createBooking, setClockToDate } from '../support/bookings';
import { settleOpenPayments } from '../support/payments';
import { answerProposal } from '../support/proposals';
import { release2 } from './released-data';
import { describeReleasedRecords, testFinishedStays } from './released-records-suite';
import { getReleasedBooking, payReleasedBooking, startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer(release2);
afterAll(() => server.stop());

const { payer } = release2.readFile('index.json', server.url);
const getStay = (name: string) => getReleasedBooking(server, name);

describeReleasedRecords(server, release2.readFile('responses.json', server.url));

test('the stored password signs in', async () => {
  const credentials = { email: 'sam@example.com', password: TEST_PASSWORD };
  expect((await server.api.post('/auth/login', credentials)).user.id).toBe(
    release2.users.seeker.id,
  );
});

test.each(['url', 'sharedUrl'])("a payer link's %s still shows the rent cover", async (name) => {
  expect(await (await fetch(payer[name])).text()).toContain('up to $950.00 more');
});

test('the days of a date-range booking stay taken', async () => {
  const listing = { id: release2.listingIds.letByDay };
  const request = createBooking(server, {
    listing,
    startDate: '2027-06-01',
    endDate: '2027-06-30',
  });
  await expect(request).rejects.toThrow('listing_full');
});

test('a signed first payment does not take in a small last rent', async () => {
  const { tenant, path } = getStay('smallLastRent');
  expect((await tenant.get(path)).amountDue.amountCents).toBe(9_00);
});

describe('once every booking has run to its end', () => {
  beforeAll(async () => {
    for (const { provider, path } of ['firstRange', 'offered'].map(getStay)) {
      await answerProposal(provider, (await provider.get(path)).proposal);
    }
    for (const name of ['offered', 'smallLastRent']) await payReleasedBooking(server, name);
    await settleOpenPayments(server, getStay('secondRange'));
    await server.database.execute(
      "SELECT support.resolve_reversal(reversal_id, 'recovered', 'Won.') FROM support.open_reversals",
    );
    await setClockToDate(server, '2027-09-01');
  });

  // The proposal moves firstRange to May 20 – Jun 30, which costs 1,298.33. A payout includes the deposit.
  testFinishedStays(server, [
    ['extended', 2369_35, 500_00],
    ['coveredByPayer', 3350_00, 500_00],
    ['firstRange', 1798_33, 500_00],
    ['secondRange', 1450_00, 500_00],
    ['offered', 1400_00, 500_00],
    ['smallLastRent', 9_29, 0],
    ['reversed', 1450_00, 500_00],
  ]);

  test('the payer has paid the covered rent and has the deposit back', async () => {
    const subjects = (await server.listMessages(payer.email)).map(({ subject }) => subject);
    expect(subjects.toSorted()).toEqual(['Your receipt for $950.00', 'Your refund of $500.00']);
  });
});
