import { getEarliestEndDate } from '@semestay/contract/bookings';
import { addCalendarMonths } from '@semestay/contract/core';
import { afterAll, expect, test } from 'vitest';
import { withClient } from '../../dev/postgres';
import { shareBookingServer } from '../support/booking-server';
import { createBooking, createPairRequest, setClockToDate } from '../support/bookings';
import { createListing } from '../support/listings';
import { getBookingState, listMoneyMoves, listPayoutStates } from '../support/money';
import { proposeTerms } from '../support/proposals';
import { startServerProcess } from '../support/server-process';
import { createUser } from '../support/users';

const server = await shareBookingServer();
const child = await startServerProcess(server);
afterAll(() => child.stop());

/** An even `processIndex` goes to this process and an odd one to the child. Returns the status. */
async function postTo(processIndex, user, path, body?) {
  const client = processIndex % 2 === 0 ? user : child.connectUser(user);
  return (await client.request('POST', path, body)).status;
}

/** Starts `sendRequests` and a sweep together, `leadMs` before the booking's deadline. */
async function raceDeadline({ booking }, leadMs, sendRequests) {
  const deadline = Date.parse(booking.deadline.at);
  await server.devServer.standIns.clock.setTime(new Date(deadline - leadMs));
  const [statuses] = await Promise.all([sendRequests(), server.runDueWork()]);
  await server.setClock(new Date(deadline + 60_000));
  return statuses;
}

test('20 simultaneous payments make one charge', async () => {
  const fixture = await createBooking(server, { state: 'signed' });
  const statuses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      postTo(index, fixture.tenant, `${fixture.path}/charge`),
    ),
  );
  expect(statuses.filter((status) => status !== 200 && status !== 409)).toEqual([]);
  expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000']);
});

test('20 simultaneous accepts for the last spot let one through', async () => {
  const { path, provider, listing } = await createBooking(server);
  const paths = [path];
  while (paths.length < 20) paths.push((await createBooking(server, { provider, listing })).path);
  const statuses = await Promise.all(
    paths.map((path, index) => postTo(index, provider, `${path}/accept`)),
  );
  expect(statuses.sort()).toEqual([200, ...Array(19).fill(409)]);
});

test('20 simultaneous accepts for four months of one spot let one through for each month', async () => {
  const provider = await createUser(server);
  const listing = await createListing(provider, { letRemainingDates: true });
  const paths = [];
  while (paths.length < 20) {
    const startDate = addCalendarMonths('2027-05-01', paths.length % 4);
    const endDate = getEarliestEndDate(startDate);
    paths.push((await createBooking(server, { provider, listing, startDate, endDate })).path);
  }
  const statuses = await Promise.all(
    paths.map((path, index) => postTo(index % 3, provider, `${path}/accept`)),
  );
  const acceptedMonths = statuses.flatMap((status, index) => (status === 200 ? index % 4 : []));
  expect(acceptedMonths.sort()).toEqual([0, 1, 2, 3]);
  expect(new Set(statuses)).toEqual(new Set([200, 409]));
});

test('10 extensions and 10 accepts for the same days fill 10 spots and no more', async () => {
  const provider = await createUser(server);
  const listing = await createListing(provider, {
    availableFrom: '2027-04-01',
    spotsTotal: 10,
    letRemainingDates: true,
  });
  const paths = [];
  while (paths.length < 20) {
    const stay = await createBooking(server, {
      provider,
      listing,
      state: 'released',
      endDate: '2027-04-30',
    });
    const extension = await proposeTerms(stay.tenant, stay.path, { endDate: '2027-05-20' });
    const request = await createBooking(server, { provider, listing });
    paths.push(`${stay.path}/proposals/${extension.id}`, request.path);
  }
  const signature = { typedName: provider.name, consent: true };
  const statuses = await Promise.all(
    paths.map((path, index) => postTo(index % 3, provider, `${path}/accept`, signature)),
  );
  expect(statuses.sort()).toEqual([...Array(10).fill(200), ...Array(10).fill(409)]);
});

test.each([0, 5, 10, 25, 1000, 1001])(
  'confirm, dispute and the timer have one winner %i ms before the deadline',
  async (leadMs) => {
    const fixture = await createBooking(server, { state: 'paid_escrow', startDate: '2027-04-02' });
    const { path, tenant } = fixture;
    const statuses = await raceDeadline(fixture, leadMs, () =>
      Promise.all([
        postTo(leadMs, tenant, `${path}/confirm-move-in`),
        postTo(leadMs + 1, tenant, `${path}/dispute`, { details: 'No key' }),
      ]),
    );

    const releaseMoves = ['charge 145000', 'transfer 145000'];
    expect([
      { statuses: [200, 409], state: 'released', moves: releaseMoves },
      { statuses: [409, 200], state: 'disputed', moves: ['charge 145000'] },
      { statuses: [409, 409], state: 'released', moves: releaseMoves },
    ]).toContainEqual({
      statuses,
      state: await getBookingState(fixture),
      moves: await listMoneyMoves(server, fixture),
    });
  },
);

test.each([0, 1, 2, 3])(
  "paying against cancelling never keeps the tenant's money (run %i)",
  async (runIndex) => {
    const fixture = await createBooking(server, { state: 'signed' });
    const { path, tenant, provider } = fixture;
    await Promise.all([
      postTo(runIndex, tenant, `${path}/charge`),
      postTo(runIndex + 1, provider, `${path}/cancel`),
    ]);
    expect(await getBookingState(fixture)).toBe('cancelled');
    expect([[], ['charge 145000', 'refund 145000']]).toContainEqual(
      await listMoneyMoves(server, fixture),
    );
  },
);

test.each([0, 5, 10, 25, 1000])(
  "paying %i ms before the lapse never keeps the tenant's money",
  async (leadMs) => {
    const fixture = await createBooking(server, { state: 'signed' });
    const status = await raceDeadline(fixture, leadMs, () =>
      postTo(1, fixture.tenant, `${fixture.path}/charge`),
    );
    expect([
      { status: 200, state: 'paid_escrow', moves: ['charge 145000'] },
      { status: 409, state: 'cancelled', moves: [] },
    ]).toContainEqual({
      status,
      state: await getBookingState(fixture),
      moves: await listMoneyMoves(server, fixture),
    });
  },
);

test.each([0, 1, 2, 3])(
  'a pair racing one applicant for the last two spots is never split (run %i)',
  async (runIndex) => {
    const { provider, listing, paths, listStates } = await createPairRequest(server);
    const single = await createBooking(server, { provider, listing });
    const racingPaths = runIndex < 2 ? [single.path, ...paths] : [...paths, single.path];
    const statuses = await Promise.all(
      racingPaths.map((path, index) => postTo(runIndex + index, provider, `${path}/accept`)),
    );
    expect(statuses.sort()).toEqual([200, 409, 409]);
    expect([
      ['accepted', 'accepted', 'requested'],
      ['requested', 'requested', 'accepted'],
    ]).toContainEqual([...(await listStates()), await getBookingState(single)]);
  },
);

test.each([0, 1])(
  'verification racing move-in leaves no payout held (run %i)',
  async (runIndex) => {
    const fixture = await createBooking(server, {
      state: 'paid_escrow',
      startDate: '2027-04-01',
      isProviderVerified: false,
    });
    await fixture.provider.post('/identity/start');
    await Promise.all([
      postTo(runIndex, fixture.tenant, `${fixture.path}/confirm-move-in`),
      fixture.provider.get('/identity/status'),
    ]);
    expect((await listPayoutStates(fixture))[0]).toBe('paid');
  },
);

test('a sweep waits for a due booking that another process has locked', async () => {
  const fixture = await createBooking(server, { state: 'paid_escrow' });
  const countWaitingSessions = () =>
    server.database.execute(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
  await withClient(server.databaseUrl, async (client) => {
    await client.query('BEGIN');
    await client.query('SELECT FROM bookings WHERE id = $1 FOR UPDATE', [fixture.id]);
    const movesAfterSweep = setClockToDate(server, '2027-05-20').then(() =>
      listMoneyMoves(server, fixture),
    );
    await expect.poll(countWaitingSessions).toBeGreaterThan(0);
    await client.query('ROLLBACK');
    expect(await movesAfterSweep).toEqual(['charge 145000', 'transfer 145000']);
  });
});
