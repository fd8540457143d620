import { afterAll, beforeAll } from 'vitest';
import { setClockToDate } from '../support/bookings';
import { release1 } from './released-data';
import { testFinishedStays } from './released-records-suite';
import { getReleasedBooking, payReleasedBooking, startUpgradedServer } from './upgraded-server';

const server = await startUpgradedServer(release1);
afterAll(() => server.stop());

const getStay = (name: string) => getReleasedBooking(server, name);

async function payArrears(name: string) {
  const { path, tenant } = getStay(name);
  while ((await tenant.get(path)).amountDue) await tenant.post(`${path}/charge`);
}

beforeAll(async () => {
  for (const name of ['requested', 'accepted', 'halfSigned', 'signed'])
    await payReleasedBooking(server, name);
  await getStay('heldPayout').provider.post('/identity/start');
  await server.database.execute("SELECT support.rule_on_dispute($1, 'released', 'As listed.')", [
    getStay('disputed').id,
  ]);
  await server.database.execute("SELECT support.rule_on_deposit($1, 47000, 'It was cracked.')", [
    getStay('depositContested').id,
  ]);
  await setClockToDate(server, '2027-05-05');
  await setClockToDate(server, '2027-07-10');
  for (const name of ['arrears', 'missedMonth']) await payArrears(name);
  await setClockToDate(server, '2027-10-01');
});

// Feb 3 to Jul 18 costs 5,240.32, and May 15 to Aug 20 costs 3,033.87. A payout includes the deposit.
testFinishedStays(server, [
  ['running', 5740_32, 500_00],
  ['arrears', 5740_32, 500_00],
  ['missedMonth', 5740_32, 500_00],
  ['heldPayout', 5740_32, 500_00],
  ['endProposed', 5740_32, 500_00],
  ['endedEarly', 2400_00, 500_00],
  ['endedInArrears', 2400_00, 500_00],
  ['endedAhead', 4300_00, 500_00],
  ['finished', 1450_00, 500_00],
  ['depositDue', 3286_66, 500_00],
  ['depositDeducted', 3286_66, 420_00],
  ['depositContested', 3286_66, 470_00],
  ['disputed', 2859_67, 500_00],
  ['requested', 3533_87, 500_00],
  ['accepted', 3533_87, 500_00],
  ['halfSigned', 3533_87, 500_00],
  ['signed', 3533_87, 500_00],
  ['pendingCharge', 3533_87, 500_00],
  ['inEscrow', 3533_87, 500_00],
  ['refunded', 0, 1450_00],
  ['cancelledInEscrow', 0, 1450_00],
  ['cancelled', 0, 0],
  ['declined', 0, 0],
]);
