import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import {
  createBooking,
  createEndedStay,
  createPairRequest,
  setClockToDate,
} from '../../support/bookings';
import { listAlertTitles, listMoneyMoves } from '../../support/money';
import { callSupportFunction, queryAsSupport } from '../../support/runbook';

const server = await shareBookingServer();

const suspendAccount = (user) => callSupportFunction(server, 'suspend_account', user.id);
const reinstateAccount = (user) => callSupportFunction(server, 'reinstate_account', user.id);
const cancelBooking = (booking) => callSupportFunction(server, 'cancel_booking', booking.id);

async function createPausedEscrow() {
  const fixture = await createBooking(server, { state: 'paid_escrow' });
  await suspendAccount(fixture.provider);
  await setClockToDate(server, '2027-05-25');
  return fixture;
}

/** May's rent is charged and not yet paid out when the provider is suspended. */
async function createPausedStay() {
  const stay = await createBooking(server, { state: 'released' });
  await setClockToDate(server, '2027-05-01');
  await suspendAccount(stay.provider);
  await setClockToDate(server, '2027-06-10');
  return stay;
}

describe('suspending a provider', () => {
  test('ends an unpaid booking', async () => {
    const { path, tenant, provider } = await createBooking(server, { state: 'signed' });
    await suspendAccount(provider);
    expect(await tenant.get(path)).toMatchObject({
      state: 'cancelled',
      closureCause: 'account_suspended',
    });
  });

  test('ends both halves of a pair, and tells neither that theirs stands', async () => {
    const { provider, tenant, teammate } = await createPairRequest(server);
    await suspendAccount(provider);
    for (const user of [tenant, teammate]) {
      const titles = await listAlertTitles(server, user);
      expect(titles).toContain('Booking cancelled');
      expect(titles).not.toContain('Your teammate’s booking ended');
    }
  });

  test('keeps the escrow, and leaves the tenant only the dispute', async () => {
    const { path, tenant } = await createPausedEscrow();
    const booking = await tenant.get(path);
    expect(booking).toMatchObject({
      state: 'paid_escrow',
      mainAction: null,
      deadline: null,
      status: { label: 'Booking paused' },
    });
    expect(booking.actions).toContain('dispute');
  });

  test('tells the tenant, and does not urge them to move in', async () => {
    const titles = await listAlertTitles(server, (await createPausedEscrow()).tenant);
    expect(titles).toContain('Booking paused');
    expect(titles).not.toContain('Time to move in');
  });

  test('stops rent charges and payouts', async () => {
    const stay = await createPausedStay();
    expect((await listMoneyMoves(server, stay)).slice(2)).toEqual(['charge 95000']);
    expect((await stay.tenant.request('POST', `${stay.path}/charge`)).status).toBe(409);
  });

  test('pauses a stay whose cancellation waits for a payout', async () => {
    await server.planNext('transfer', 'processing');
    const stay = await createBooking(server, { state: 'released' });
    await cancelBooking(stay);
    await suspendAccount(stay.provider);
    expect((await stay.tenant.get(stay.path)).status.label).toBe('Booking paused');
  });

  test('announces no pause of a booking that is cancelled with it', async () => {
    const { id, tenant, provider } = await createBooking(server, { state: 'paid_escrow' });
    await queryAsSupport(
      server,
      `SELECT support.suspend_account('${provider.id}', 'Fraud'), support.cancel_booking('${id}', 'Fraud')`,
    );
    await server.runDueWork();
    expect(await listAlertTitles(server, tenant)).not.toContain('Booking paused');
  });

  test('lets support rule on a deposit that the provider cannot return', async () => {
    const stay = await createEndedStay(server);
    await suspendAccount(stay.provider);
    await queryAsSupport(
      server,
      `SELECT support.rule_on_deposit('${stay.id}', 50000, 'No damage.')`,
    );
    await server.runDueWork();
    expect((await listMoneyMoves(server, stay)).at(-1)).toBe('refund 50000');
  });
});

describe('reinstating a provider', () => {
  test('gives the tenant a fresh 72 hours', async () => {
    const { path, tenant, provider } = await createPausedEscrow();
    await reinstateAccount(provider);
    expect(await tenant.get(path)).toMatchObject({
      mainAction: 'confirm_move_in',
      deadline: { at: expect.stringMatching(/^2027-05-28T16/) },
    });
  });

  test('pays what was held and charges what fell due', async () => {
    const stay = await createPausedStay();
    await reinstateAccount(stay.provider);
    expect((await listMoneyMoves(server, stay)).slice(3)).toEqual([
      'transfer 95000',
      'charge 95000',
    ]);
  });

  test('gives them a fresh 14 days for the deposit', async () => {
    const { path, tenant, provider } = await createEndedStay(server);
    await suspendAccount(provider);
    await setClockToDate(server, '2027-06-01');
    await reinstateAccount(provider);
    expect((await tenant.get(path)).deadline.at).toBe('2027-06-14T04:00:00.000Z');
  });
});

test("a suspended tenant's refund waits until they are reinstated", async () => {
  const fixture = await createBooking(server, { state: 'paid_escrow' });
  await suspendAccount(fixture.tenant);
  await fixture.provider.post(`${fixture.path}/cancel`);
  expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000']);
  await reinstateAccount(fixture.tenant);
  expect(await listMoneyMoves(server, fixture)).toEqual(['charge 145000', 'refund 145000']);
});

test('a refund that waited for a reinstatement is dated by it', async () => {
  const { path, tenant, provider } = await createBooking(server, { state: 'paid_escrow' });
  await suspendAccount(tenant);
  await provider.post(`${path}/cancel`);
  await setClockToDate(server, '2027-04-20');
  await reinstateAccount(tenant);
  expect((await provider.get(path)).timeline.at(-1)).toMatchObject({
    title: 'Refund sent',
    at: expect.stringMatching(/^2027-04-20/),
  });
});

test('a paused stay that is cancelled ahead of the sweep ends on the day of the ruling', async () => {
  const stay = await createBooking(server, { state: 'released' });
  await suspendAccount(stay.provider);
  await setClockToDate(server, '2027-04-30');
  await server.devServer.standIns.clock.setTime(new Date('2027-05-10T16:00:00Z'));
  await cancelBooking(stay);
  expect((await stay.tenant.get(stay.path)).endDate).toBe('2027-05-10');
});

describe('a takedown', () => {
  test('ends an unpaid booking', async () => {
    const { path, tenant, listing } = await createBooking(server, { state: 'accepted' });
    await callSupportFunction(server, 'take_down_listing', listing.id);
    expect(await tenant.get(path)).toMatchObject({
      state: 'cancelled',
      closureCause: 'taken_down',
    });
  });

  test('warns a tenant who has paid', async () => {
    const { tenant, listing } = await createBooking(server, { state: 'paid_escrow' });
    await callSupportFunction(server, 'take_down_listing', listing.id);
    expect(await listAlertTitles(server, tenant)).toContain('This listing was taken down');
  });
});

describe("support's cancellation", () => {
  test.each([
    ['requested', 'cancelled', 0],
    ['accepted', 'cancelled', 0],
    ['signed', 'cancelled', 0],
    ['paid_escrow', 'cancelled', 1450_00],
    ['disputed', 'refunded', 1450_00],
    ['released', 'cancelled', 1450_00],
  ])('takes %s to %s and refunds %i cents', async (state, expectedState, refundedCents) => {
    const fixture = await createBooking(server, { state, isProviderVerified: false });
    await cancelBooking(fixture);
    expect(await fixture.tenant.get(fixture.path)).toMatchObject({
      state: expectedState,
      money: { refundedCents },
    });
  });

  test('of a running stay opens its reviews at once', async () => {
    const stay = await createBooking(server, { state: 'released' });
    await cancelBooking(stay);
    const review = { rating: 1, body: 'No keys.' };
    expect((await stay.tenant.request('POST', `${stay.path}/reviews`, review)).status).toBe(200);
  });

  test('of a stay that was paid out makes the deposit due in 14 days', async () => {
    const stay = await createBooking(server, { state: 'released' });
    await cancelBooking(stay);
    expect(await stay.provider.get(stay.path)).toMatchObject({
      mainAction: 'return_deposit',
      deadline: { at: '2027-04-14T04:00:00.000Z' },
      money: { refundedCents: 0 },
    });
  });
});
