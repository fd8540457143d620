import type { Payout } from '@semestay/contract/bookings';
import type { BookingFixture } from './bookings';
import type { TestServer } from './test-server';

/** The processor's own record of a booking, oldest first, such as "charge 145000". */
export async function listMoneyMoves(server: TestServer, { id }: { id: string }) {
  const records = await server.listProcessorRecords(id);
  return records.map(({ kind, amountCents }) => `${kind} ${amountCents}`);
}

export async function listPayouts({ id, provider }: BookingFixture): Promise<Payout[]> {
  const { items } = await provider.get('/payouts?limit=50');
  return items.filter((payout: Payout) => payout.bookingId === id);
}

export async function listPayoutStates(fixture: BookingFixture) {
  return (await listPayouts(fixture)).map((payout) => payout.state);
}

export async function getBookingState({ tenant, path }: BookingFixture): Promise<string> {
  return (await tenant.get(path)).state;
}

/** The titles of a user's alerts, in no particular order. */
export async function listAlertTitles(server: TestServer, user: { id: string }) {
  const alerts = await server.database.queryRows<{ title: string }>(
    'SELECT title FROM alerts WHERE user_id = $1',
    [user.id],
  );
  return alerts.map((alert) => alert.title);
}
