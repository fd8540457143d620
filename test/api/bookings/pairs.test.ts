import { expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import {
  createBooking,
  createPairRequest,
  setClockToDate,
  signAgreement,
} from '../../support/bookings';
import { createListing } from '../../support/listings';
import { listAlertTitles } from '../../support/money';
import { callSupportFunction } from '../../support/runbook';
import { createUser } from '../../support/users';

const server = await shareBookingServer();
const DROP_OUT_TITLE = 'Your teammate dropped out';

test('the teammate gets a booking of their own, and is told', async () => {
  const { tenant, teammate, paths } = await createPairRequest(server);
  expect(await teammate.get(paths[1])).toMatchObject({
    role: 'tenant',
    pair: { partner: { id: tenant.id } },
  });
  expect(await listAlertTitles(server, teammate)).toEqual([
    `${tenant.name} requested two spots for you both`,
  ]);
});

test("a teammate cannot read the other's booking", async () => {
  const { teammate, paths } = await createPairRequest(server);
  expect((await teammate.request('GET', paths[0])).status).toBe(404);
});

test("someone else's team is a 404", async () => {
  const { request } = await createPairRequest(server);
  const stranger = await createUser(server);
  expect((await stranger.request('POST', '/bookings', request)).status).toBe(404);
});

test('a place with one spot refuses a pair', async () => {
  const { tenant, provider, request } = await createPairRequest(server);
  const { id: listingId } = await createListing(provider, { spotsTotal: 1 });
  expect((await tenant.request('POST', '/bookings', { ...request, listingId })).body.reason).toBe(
    'listing_full',
  );
});

test.each([
  ['accept', 'accepted'],
  ['decline', 'declined'],
  ['cancel', 'cancelled'],
])("the provider's %s makes both %s", async (action, state) => {
  const { provider, paths, listStates } = await createPairRequest(server);
  await provider.post(`${paths[1]}/${action}`);
  expect(await listStates()).toEqual([state, state]);
});

test('with one spot left, neither is accepted', async () => {
  const { provider, listing, paths, listStates } = await createPairRequest(server);
  await createBooking(server, { state: 'accepted', provider, listing });
  expect((await provider.request('POST', `${paths[0]}/accept`)).status).toBe(409);
  expect(await listStates()).toEqual(['requested', 'requested']);
});

test('when one drops out, the other is told and can cancel for free', async () => {
  const { provider, tenant, teammate, paths } = await createPairRequest(server);
  await provider.post(`${paths[0]}/accept`);
  await tenant.post(`${paths[0]}/cancel`);
  expect(await listAlertTitles(server, teammate)).toContain(DROP_OUT_TITLE);
  expect(await teammate.get(paths[1])).toMatchObject({
    state: 'accepted',
    cancellationRefundCents: 0,
    pair: { hasDroppedOut: true },
  });
});

test('one who has signed and paid alone is told when the other lapses', async () => {
  const { provider, tenant, paths, listStates } = await createPairRequest(server);
  const { id } = await provider.post(`${paths[0]}/accept`);
  await provider.post(`${paths[0]}/agreement`);
  await signAgreement(provider, id);
  await signAgreement(tenant, id);
  await tenant.post(`${paths[0]}/charge`);
  await setClockToDate(server, '2027-04-05');
  expect(await listStates()).toEqual(['paid_escrow', 'cancelled']);
  expect((await tenant.get(paths[0])).timeline.at(-1).text).toContain(
    'Maya Chen did not send Zoë Park’s agreement in time.',
  );
});

test('when both lapse together, neither is said to have dropped out', async () => {
  const { provider, tenant, teammate, paths, listStates } = await createPairRequest(server);
  await provider.post(`${paths[0]}/accept`);
  await setClockToDate(server, '2027-04-05');
  expect(await listStates()).toEqual(['cancelled', 'cancelled']);
  expect(`${await listAlertTitles(server, tenant)}`).not.toContain('Your teammate');
  expect(`${await listAlertTitles(server, teammate)}`).not.toContain('Your teammate');
});

test('when the provider cancels one half, the other reads who did it', async () => {
  const { provider, teammate, paths } = await createPairRequest(server);
  await provider.post(`${paths[0]}/accept`);
  await provider.post(`${paths[0]}/cancel`);
  expect((await teammate.get(paths[1])).timeline.at(-1)).toMatchObject({
    title: 'Your teammate’s booking ended',
    text: expect.stringContaining("Maya Chen cancelled Robin O'Test’s booking."),
  });
});

test.each(['dispute', 'confirm-move-in'])(
  'when support cancels one half after /%s, the other is told',
  async (action) => {
    const { provider, tenant, teammate, paths } = await createPairRequest(server);
    await provider.post(`${paths[0]}/accept`);
    for (const [index, user] of [tenant, teammate].entries()) {
      const { bookingId } = await provider.post(`${paths[index]}/agreement`);
      await signAgreement(provider, bookingId);
      await signAgreement(user, bookingId);
      await user.post(`${paths[index]}/charge`);
    }
    await setClockToDate(server, '2027-05-15');
    const { id } = await tenant.post(`${paths[0]}/${action}`, { details: 'No key.' });
    await callSupportFunction(server, 'cancel_booking', id);
    expect(await listAlertTitles(server, teammate)).toContain('Your teammate’s booking ended');
  },
);

test("the note is on its author's booking only", async () => {
  const { tenant, provider, request } = await createPairRequest(server);
  const { id: listingId } = await createListing(provider, { spotsTotal: 2 });
  const { note, pair } = await tenant.post('/bookings', {
    ...request,
    listingId,
    note: 'I am Robin.',
  });
  expect(note).toBe('I am Robin.');
  expect((await provider.get(`/bookings/${pair.bookingId}`)).note).toBe('');
});
