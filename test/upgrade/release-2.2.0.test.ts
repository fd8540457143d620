import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readCode } from '../support/accounts';
import { setClockToDate } from '../support/bookings';
import { release2_2 } from './released-data';
import { describeReleasedRecords, testFinishedStays } from './released-records-suite';
import { getReleasedBooking, payReleasedBooking, startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer(release2_2);
afterAll(() => server.stop());

const { challengeIds } = release2_2;

describeReleasedRecords(server, release2_2.readFile('responses.json', server.url));

test('a timeline entry keeps its empty text', async () => {
  const { tenant, path } = getReleasedBooking(server, 'signed');
  const { timeline } = await tenant.get(path);
  expect(timeline.at(-1)).toMatchObject({ title: 'Signed by both', text: '' });
});

test.each(['queuedCode', 'queuedNotice'])('%s gets the delivery status sent', async (name) => {
  await server.runDueWork();
  const delivery = await server.api.get(`/auth/delivery?challengeId=${challengeIds[name]}`);
  expect(delivery).toEqual({ status: 'sent' });
});

test('a queued code completes its sign-up', async () => {
  const email = 'queued@example.com';
  const answer = { challengeId: challengeIds.queuedCode, code: await readCode(server, email) };
  expect((await server.api.post('/auth/verify', answer)).user).toMatchObject({ email });
});

describe('once every booking has run to its end', () => {
  beforeAll(async () => {
    await payReleasedBooking(server, 'signed');
    await setClockToDate(server, '2027-09-01');
  });

  // The stays last one and two months at 950.00. A payout includes the deposit.
  testFinishedStays(server, [
    ['signed', 1450_00, 500_00],
    ['inEscrow', 2400_00, 500_00],
  ]);
});
