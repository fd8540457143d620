import { bookingSchema } from '@semestay/contract/bookings';
import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking } from '../../support/bookings';
import { createListing } from '../../support/listings';
import { createUser } from '../../support/users';

const server = await shareBookingServer();
const dates = { startDate: '2027-05-15', endDate: '2027-08-20' };

async function prepareRequest(listingOverrides = {}) {
  const [tenant, provider] = [await createUser(server), await createUser(server)];
  const listing = await createListing(provider, listingOverrides);
  const sendRequest = (overrides = {}, user = tenant) =>
    user.request('POST', '/bookings', { listingId: listing.id, ...dates, ...overrides });
  return { tenant, provider, listing, sendRequest };
}

describe('a request', () => {
  test('answers with the booking and its rent schedule', async () => {
    const { sendRequest } = await prepareRequest();
    const booking = bookingSchema.parse((await sendRequest()).body);
    expect(booking).toMatchObject({
      ...dates,
      state: 'requested',
      rentCents: 950_00,
      depositCents: 500_00,
    });
    expect(booking.schedule.map(({ amountCents }) => amountCents)).toEqual([
      950_00, 950_00, 950_00, 183_87,
    ]);
  });

  test.each([
    [
      'shorter than a month',
      { startDate: '2027-06-01', endDate: '2027-06-29' },
      'endDate',
      'Jun 30',
    ],
    ['in the past', { startDate: '2027-03-31' }, 'startDate', 'past'],
    ['before the listing is available', { startDate: '2027-04-30' }, 'startDate', 'May 1'],
    ['after the listing is available', { endDate: '2028-05-01' }, 'endDate', 'Apr 30'],
    ['on a day that does not exist', { startDate: '2027-02-30' }, 'startDate', 'YYYY-MM-DD'],
    ['with text for a date', { startDate: 'soon' }, 'startDate', 'YYYY-MM-DD'],
  ])('%s is refused beside its field', async (_name, overrides, field, message) => {
    const { sendRequest } = await prepareRequest();
    const { status, body } = await sendRequest(overrides);
    expect(status).toBe(400);
    expect(body.fields[field]).toContain(message);
  });

  test("on one's own listing is refused", async () => {
    const { provider, sendRequest } = await prepareRequest();
    expect((await sendRequest({}, provider)).body.reason).toBe('own_listing');
  });

  test('on a draft is a 404', async () => {
    const { sendRequest } = await prepareRequest({ status: 'draft' });
    expect((await sendRequest()).status).toBe(404);
  });

  test('sent five times at once makes one booking', async () => {
    const { sendRequest } = await prepareRequest();
    const responses = await Promise.all(Array.from({ length: 5 }, () => sendRequest()));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  test('can follow a cancelled one', async () => {
    const { tenant, provider, listing } = await createBooking(server, { state: 'cancelled' });
    const { booking } = await createBooking(server, { tenant, provider, listing });
    expect(booking.state).toBe('requested');
  });

  test('keeps its rent when the listing is edited', async () => {
    const { path, tenant, provider, listing } = await createBooking(server);
    await provider.patch(`/listings/${listing.id}`, { priceCents: 1200_00, depositCents: 0 });
    expect(await tenant.get(path)).toMatchObject({ rentCents: 950_00, depositCents: 500_00 });
  });
});

describe('a block or suspension', () => {
  test('a block stops a new request', async () => {
    const { tenant, provider, sendRequest } = await prepareRequest();
    await provider.post('/blocks', { userId: tenant.id });
    expect((await sendRequest()).status).toBe(403);
  });

  test("a provider's suspension stops a new request", async () => {
    const { provider, sendRequest } = await prepareRequest();
    await server.database.execute('UPDATE users SET suspended_at = created_at WHERE id = $1', [
      provider.id,
    ]);
    expect((await sendRequest()).status).toBe(403);
  });

  test('a block leaves a live booking working', async () => {
    const { path, tenant, provider } = await createBooking(server, { state: 'signed' });
    await provider.post('/blocks', { userId: tenant.id });
    expect(await tenant.post(`${path}/charge`)).toEqual({ status: 'succeeded' });
  });
});

describe('the terms that a user saw', () => {
  test.each([[{ priceCents: 1100_00 }], [{ depositCents: 900_00 }]])(
    'a request is refused after the edit %j',
    async (edit) => {
      const { provider, listing, sendRequest } = await prepareRequest();
      await provider.patch(`/listings/${listing.id}`, edit);
      expect(
        await sendRequest({ expectedRentCents: 950_00, expectedDepositCents: 500_00 }),
      ).toMatchObject({
        status: 409,
        body: { reason: 'terms_changed' },
      });
    },
  );

  test('a request with the current amounts is made', async () => {
    const { sendRequest } = await prepareRequest();
    const { body } = await sendRequest({ expectedRentCents: 950_00, expectedDepositCents: 500_00 });
    expect(body.state).toBe('requested');
  });

  test('a cancellation confirmed before the payment is refused', async () => {
    const { path, booking, tenant, provider } = await createBooking(server, { state: 'signed' });
    await tenant.post(`${path}/charge`);
    const { body } = await provider.request('POST', `${path}/cancel`, {
      expectedRevision: booking.revision,
    });
    expect(body.reason).toBe('terms_changed');
    expect((await provider.get(path)).state).toBe('paid_escrow');
  });

  test('a cancellation confirmed after the payment names its refund', async () => {
    const { path, booking, tenant, provider } = await createBooking(server, {
      state: 'paid_escrow',
    });
    await provider.post(`${path}/cancel`, { expectedRevision: booking.revision });
    expect((await tenant.get(path)).status.sentence).toBe(
      'Maya Chen cancelled. $1,450.00 was refunded to you.',
    );
  });
});

test("a request's note is the tenant's message in the chat", async () => {
  const { provider, sendRequest } = await prepareRequest();
  const { body: booking } = await sendRequest({ note: 'Hello from Seoul' });
  expect((await provider.get(`/threads/${booking.threadId}/messages`)).items).toMatchObject([
    { kind: 'booking' },
    { kind: 'text', senderId: booking.tenantId, body: 'Hello from Seoul' },
  ]);
});

test('an unpaid booking names a paid stay on the same dates, to its tenant only', async () => {
  const paid = await createBooking(server, { state: 'paid_escrow' });
  const { path, booking, provider } = await createBooking(server, {
    state: 'signed',
    tenant: paid.tenant,
  });
  expect(booking.overlappingStay).toMatchObject({ id: paid.id, ...dates });
  expect((await provider.get(path)).overlappingStay).toBeNull();
});

test('a block closes the chat, and only the blocker reads why', async () => {
  const { path, tenant, provider } = await createBooking(server, { state: 'accepted' });
  await provider.post('/blocks', { userId: tenant.id });
  expect((await provider.get(path)).chatStatus).toBe('blocked');
  expect((await tenant.get(path)).chatStatus).toBe('closed');
});

describe('spots', () => {
  test('accepting more requests than spots is a 409', async () => {
    const { provider, listing } = await createBooking(server, { state: 'accepted' });
    const { path } = await createBooking(server, { provider, listing });
    expect(await provider.request('POST', `${path}/accept`)).toMatchObject({
      status: 409,
      body: { reason: 'listing_full' },
    });
  });

  test('paying for the last spot fills the listing', async () => {
    const { provider, listing } = await createBooking(server, {
      state: 'paid_escrow',
      listingOverrides: { spotsTotal: 2 },
    });
    expect(await provider.get(`/listings/${listing.id}`)).toMatchObject({
      status: 'active',
      spotsFilled: 1,
    });
    await createBooking(server, { state: 'paid_escrow', provider, listing });
    expect(await provider.get(`/listings/${listing.id}`)).toMatchObject({
      status: 'filled',
      spotsFilled: 2,
    });
  });

  test('a request on a filled listing is a 409', async () => {
    const { provider, listing, sendRequest } = await prepareRequest();
    await createBooking(server, { state: 'paid_escrow', provider, listing });
    expect(await sendRequest()).toMatchObject({ status: 409, body: { reason: 'listing_full' } });
  });

  test('a cancellation makes a filled listing active again', async () => {
    const { path, tenant, provider, listing } = await createBooking(server, {
      state: 'paid_escrow',
    });
    await tenant.post(`${path}/cancel`);
    expect(await provider.get(`/listings/${listing.id}`)).toMatchObject({
      status: 'active',
      spotsFilled: 0,
    });
  });
});

describe('lists', () => {
  const listIds = async (user, path) => (await user.get(path)).items.map(({ id }) => id);

  async function createMixedBookings() {
    const declined = await createBooking(server, { state: 'declined' });
    const user = declined.provider;
    const request = await createBooking(server, { provider: user });
    const ownStay = await createBooking(server, { state: 'accepted', tenant: user });
    return { user, declined, request, ownStay };
  }

  test('filter by role, listing, group and thread', async () => {
    const { user, declined, request, ownStay } = await createMixedBookings();
    expect(await listIds(user, '/bookings?role=tenant')).toEqual([ownStay.id]);
    expect(await listIds(user, `/bookings?listingId=${request.listing.id}`)).toEqual([request.id]);
    expect(await listIds(user, '/bookings?group=past')).toEqual([declined.id]);
    expect(await listIds(user, `/bookings?threadId=${request.booking.threadId}`)).toEqual([
      request.id,
    ]);
  });

  test('filter by counterpart', async () => {
    const { user, ownStay } = await createMixedBookings();
    expect(await listIds(user, `/bookings?counterpartId=${ownStay.provider.id}`)).toEqual([
      ownStay.id,
    ]);
  });

  test('page newest first across both roles', async () => {
    const { user, declined, request, ownStay } = await createMixedBookings();
    const { items, nextCursor } = await user.get('/bookings?limit=2');
    expect(items.map(({ id }) => id)).toEqual([ownStay.id, request.id]);
    expect(await listIds(user, `/bookings?limit=2&cursor=${nextCursor}`)).toEqual([declined.id]);
  });

  test('count each group', async () => {
    const { user } = await createMixedBookings();
    expect(await user.get('/me/booking-counts')).toEqual({
      requests: 1,
      active: 1,
      past: 1,
      needsMe: 1,
    });
  });

  test('name the bookings that await the caller', async () => {
    const { user, request } = await createMixedBookings();
    expect(await listIds(user, '/me/booking-tasks')).toEqual([request.id]);
  });

  test("show an applicant's badges, compatibility and total", async () => {
    const tenant = await createUser(server, { quiz: Array(8).fill(2), confirmedSchool: 'Oberlin' });
    const provider = await createUser(server, { quiz: Array(8).fill(3) });
    await createBooking(server, { tenant, provider });
    expect((await provider.get('/bookings?role=provider')).items).toMatchObject([
      {
        compatibility: 75,
        totalRentCents: 3033_87,
        counterpart: { id: tenant.id, badges: { confirmedSchool: 'Oberlin' } },
      },
    ]);
  });
});
