import { bookingTransitions } from '@semestay/contract/bookings';
import { expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking } from '../../support/bookings';
import { uploadPhoto } from '../../support/listings';

const server = await shareBookingServer();
const { path, tenant } = await createBooking(server, { state: 'released' });
await tenant.post(`${path}/condition-photos`, {
  phase: 'move_in',
  photos: [await uploadPhoto(tenant)],
});

test("the database lists exactly the contract's transitions", async () => {
  const rows = await server.database.queryRows(
    'SELECT from_state AS from, to_state AS to FROM booking_transitions',
  );
  const listPairs = (transitions) => transitions.map(({ from, to }) => `${from} ${to}`).sort();
  expect(listPairs(rows)).toEqual(listPairs(bookingTransitions));
});

test.each([
  ["UPDATE bookings SET state = 'refunded'", 'cannot change from released to refunded'],
  ["UPDATE agreements SET body_text = 'No rent is due.'", 'locked'],
  ['UPDATE agreements SET tenant_signed_at = NULL', 'locked'],
  ['DELETE FROM agreements', 'locked'],
  ['UPDATE ledger_entries SET amount_cents = 2 * amount_cents', 'append-only'],
  ['DELETE FROM ledger_entries', 'append-only'],
  ['TRUNCATE ledger_entries', 'append-only'],
  ['UPDATE booking_photos SET created_at = now()', 'append-only'],
  ['DELETE FROM booking_photos', 'append-only'],
  ['UPDATE rent_periods SET amount_cents = 1', 'the period is paid'],
  ['DELETE FROM rent_periods', 'the period is paid'],
  ["UPDATE receipts SET lines = '[]'", 'append-only'],
  ["UPDATE payouts SET state = 'paid' WHERE period_index = 1", 'payout_follows_charge'],
])('%s is refused', async (statement, message) => {
  await expect(server.database.execute(statement)).rejects.toThrow(message);
});

test('a posting that does not balance is refused', async () => {
  const insertion = server.database.execute(
    `INSERT INTO ledger_entries (posting_id, booking_id, account, amount_cents, created_at)
     SELECT gen_random_uuid(), id, 'escrow', 1, created_at FROM bookings`,
  );
  await expect(insertion).rejects.toThrow('do not sum to zero');
});
