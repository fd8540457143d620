import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { migrationsDirectory } from '../../server/src/paths';
import { syncScheduledPayouts } from '../../server/src/queries/payouts';
import { shareBookingServer } from '../support/booking-server';
import { createBooking, setClockToDate } from '../support/bookings';
import { createCheapBooking, refuseSmallCharges } from '../support/minimum-charge';
import { listMoneyMoves, listScheduledPayouts } from '../support/money';
import { settleOpenPayments } from '../support/payments';

const server = await shareBookingServer(refuseSmallCharges);

/** Runs the migration's last statement. The test database already has its schema changes. */
function runDataMigration() {
  const sql = readFileSync(path.join(migrationsDirectory, '127_joined_rent_records.sql'), 'utf8');
  return server.database.execute(sql.slice(sql.indexOf('UPDATE bookings')));
}

/** A last 0.30 joins the 9.00 of May 1. */
const createStay = () => createCheapBooking(server, 'released', '2027-06-01');

/** Leaves one payout for each unpaid period, as release 2.0.0 did. */
async function splitPayouts(stay) {
  await syncScheduledPayouts(server.database, stay.id, stay.booking.rentPeriods.slice(1));
  expect(await listScheduledPayouts(stay)).toEqual(['2027-05-03 900', '2027-06-03 30']);
}

test('the first sweep after the upgrade joins a payout below the minimum to the one before it', async () => {
  const stay = await createStay();
  await splitPayouts(stay);
  await runDataMigration();
  await server.runDueWork();
  expect(await listScheduledPayouts(stay)).toEqual(['2027-05-03 930']);
});

test('a joined charge that is open during the upgrade is paid out once', async () => {
  const stay = await createStay();
  await server.planNext('charge', 'processing');
  await setClockToDate(server, '2027-05-01');
  await splitPayouts(stay);
  expect(await runDataMigration()).toBe(0);
  await settleOpenPayments(server, stay);
  await setClockToDate(server, '2027-06-10');
  expect((await listMoneyMoves(server, stay)).slice(2)).toEqual(['charge 930', 'transfer 930']);
});

test('the upgrade leaves a stay without a small payout unchanged', async () => {
  const { tenant, path: bookingPath, booking } = await createBooking(server, { state: 'released' });
  await runDataMigration();
  expect(await tenant.get(bookingPath)).toEqual(booking);
});
