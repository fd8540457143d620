import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../../test/support/api-client';
import { startTestServer } from '../../test/support/test-server';
import { seedDemoData } from './seed-demo-data';
import { testLogins } from './test-logins';

const server = await startTestServer();
afterAll(server.stop);
await seedDemoData(server.context.settings, server.context);
await server.runDueWork();

const [ana, marcus, kenji, oliver, caleb] = await Promise.all(
  testLogins.map(async ({ contact, password }) => {
    const contactField = contact.includes('@') ? 'email' : 'phone';
    const { token } = await server.api.post('/auth/login', { [contactField]: contact, password });
    return createApiClient(server.url, token);
  }),
);

test('adds nothing on a second run', async () => {
  await seedDemoData(server.context.settings, server.context);
  const counts = await server.database.queryRow(
    'SELECT (SELECT count(*) FROM users) AS users, (SELECT count(*) FROM listings) AS listings',
  );
  expect(counts).toEqual({ users: 33, listings: 42 });
});

test('gives the seeker an agreement to sign', async () => {
  const { items } = await ana.get('/bookings');
  expect(items[0].actions).toContain('sign');
});

test('gives the seeker a saved-search alert', async () => {
  const { items } = await ana.get('/activity');
  expect(items.map((item) => item.category)).toContain('search');
});

test('gives the seeker a saved place that has filled', async () => {
  const { items } = await ana.get('/me/saved-listings');
  expect(items.map((listing) => listing.status)).toContain('filled');
});

test('gives the seeker a saved search that only near fits answer', async () => {
  const { items } = await ana.get('/saved-searches');
  const { filters } = items.find((search) => search.filters.city === 'Berkeley, CA');
  expect(await ana.get(`/deck/near-fits?${new URLSearchParams(filters)}`)).toMatchObject({
    places: { length: 1 },
    splitStays: { length: 1 },
  });
});

test('gives the provider paid and scheduled payouts', async () => {
  const { items } = await marcus.get('/payouts');
  expect(new Set(items.map((payout) => payout.state))).toEqual(new Set(['paid', 'scheduled']));
});

test('gives the provider a request that leaves dates to let', async () => {
  const { items } = await marcus.get('/bookings?group=requests');
  expect(items.some((booking) => booking.remainingDatesOffer)).toBe(true);
});

test('shows the seeker a listing whose first weeks are let', async () => {
  const [card] = (await ana.get('/listings?city=Ann Arbor&q=Compact studio')).items;
  expect(card.openDates[0].from > card.availableFrom).toBe(true);
});

test('gives the provider an offer, an extension and an early end to answer', async () => {
  const { items } = await marcus.get('/me/booking-tasks');
  expect(items.filter(({ proposal }) => proposal).map(({ state }) => state)).toEqual([
    'requested',
    'released',
    'released',
  ]);
});

test('gives the provider a tenant whose rent is overdue', async () => {
  const { items } = await marcus.get('/bookings');
  expect(items.map(({ status }) => status.label)).toContain('Rent overdue');
});

test('gives a school badge to exactly those with a school email', async () => {
  const mismatches = await server.database.queryRows(
    'SELECT name FROM users WHERE (school_email IS NULL) <> (confirmed_school IS NULL)',
  );
  expect(mismatches).toEqual([]);
});

test('gives the phone account a move-in to confirm', async () => {
  const { items } = await kenji.get('/bookings');
  expect(items[0].actions).toContain('confirm_move_in');
});

test('gives the phone account a payer who covers the rent', async () => {
  const { items } = await kenji.get('/bookings');
  expect((await kenji.get(`/bookings/${items[0].id}`)).payerLink.rentCover).toMatchObject({
    payerName: 'Hiroshi Watanabe',
  });
});

test("gives the provider a tenant's payment in progress", async () => {
  const { items } = await marcus.get('/bookings');
  expect(items.map(({ status }) => status.label)).toContain('Payment in progress');
});

test('tells the seeker why two of her requests ended', async () => {
  const { items } = await ana.get('/bookings?group=past');
  expect(items.map(({ status }) => status.label)).toEqual([
    'Booking cancelled',
    'No longer available',
  ]);
});

test('shows the seeker a listing in the next town', async () => {
  const { items } = await ana.get('/listings?city=Ann Arbor&q=Depot Town');
  expect(items).toMatchObject([{ city: 'Ypsilanti, MI' }]);
});

test('tells the provider of a chargeback', async () => {
  const { items } = await marcus.get('/activity');
  expect(items.map(({ title }) => title)).toContain('Payment reversed');
});

test('gives the provider one month of waived rent', async () => {
  const { items } = await marcus.get('/bookings');
  const { id } = items.find(({ counterpart }) => counterpart.name === 'Jamal Wright');
  const { rentPeriods } = await marcus.get(`/bookings/${id}`);
  expect(rentPeriods.slice(0, 3).map(({ status }) => status)).toEqual(['paid', 'waived', 'due']);
});

test('gives a tenant a booking that a suspension has paused', async () => {
  const { items } = await oliver.get('/bookings');
  expect(items.map(({ status }) => status.label)).toContain('Booking paused');
});

test('gives the unverified provider a dispute to answer', async () => {
  const { items } = await caleb.get('/bookings');
  expect(items.flatMap(({ actions }) => actions)).toContain('reply_to_dispute');
});

test('gives the unverified provider a held payout', async () => {
  const { items } = await caleb.get('/payouts');
  expect(items.map(({ state }) => state)).toContain('held');
});

test("lists the provider's alerts newest first", async () => {
  const { items } = await marcus.get('/activity?limit=50');
  const dates = items.map(({ createdAt }) => createdAt.slice(0, 10));
  expect(dates).toEqual(dates.toSorted().toReversed());
});

test('leaves the books balanced', async () => {
  expect(await server.database.queryRows('SELECT * FROM support.reconciliation')).toEqual([]);
});
