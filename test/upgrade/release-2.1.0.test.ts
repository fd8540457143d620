import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { setClockToDate } from '../support/bookings';
import { answerProposal } from '../support/proposals';
import { release2_1 } from './released-data';
import { describeReleasedRecords, testFinishedStays } from './released-records-suite';
import { getReleasedBooking, payReleasedBooking, startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer(release2_1);
afterAll(() => server.stop());

describeReleasedRecords(server, release2_1.readFile('responses.json', server.url));

test('a first payment that failed late keeps its extended deadline', async () => {
  const { tenant, path } = getReleasedBooking(server, 'failedLate');
  expect((await tenant.get(path)).deadline.at).toMatch(/^2027-04-07T16:00/);
});

test('a timeline keeps its stored wording', async () => {
  const { tenant, path } = getReleasedBooking(server, 'joinedEscrow');
  expect((await tenant.get(path)).timeline.at(-1).text).toMatch(
    /^Your \$14\.30 is held until you confirm move-in\. Escrow is released automatically on /,
  );
});

describe('once every booking has run to its end', () => {
  beforeAll(async () => {
    const { provider, path } = getReleasedBooking(server, 'joinedProposal');
    await answerProposal(provider, (await provider.get(path)).proposal);
    for (const name of ['joinedProposal', 'failedLate']) await payReleasedBooking(server, name);
    await setClockToDate(server, '2027-09-01');
  });

  // The joined stays cost 9.00 a month. The 0.20 deposit of joinedPayout is never paid out.
  testFinishedStays(server, [
    ['joinedPayout', 18_30, 20],
    ['joinedEscrow', 14_30, 5_00],
    ['joinedProposal', 9_29, 0],
    ['failedLate', 1450_00, 500_00],
  ]);
});
