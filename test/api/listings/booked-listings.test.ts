import { afterAll, describe, expect, test } from 'vitest';
import { createBooking } from '../../support/bookings';
import { createListing, listingInput, uploadPhoto } from '../../support/listings';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

async function bookListing(state, options = {}) {
  const booking = await createBooking(server, { state, ...options });
  return { ...booking, listingPath: `/listings/${booking.listing.id}` };
}

describe('the address', () => {
  test('is hidden from a tenant until both have signed', async () => {
    const { tenant, listingPath } = await bookListing('agreement_sent');
    expect(await tenant.get(listingPath)).toMatchObject({ addressLine: null, lat: null });
  });

  test('reaches a tenant with a fully signed agreement', async () => {
    const { tenant, listingPath } = await bookListing('signed');
    expect((await tenant.get(listingPath)).addressLine).toBe(listingInput.addressLine);
  });

  test('is hidden again once the booking is cancelled', async () => {
    const { tenant, path, listingPath } = await bookListing('signed');
    await tenant.post(`${path}/cancel`);
    expect((await tenant.get(listingPath)).addressLine).toBeNull();
  });
});

describe('under a live booking', async () => {
  const { id, provider, tenant, listingPath } = await bookListing('requested');

  test.each([
    { addressLine: '9 Oak Avenue' },
    { unit: '4' },
    { zip: '48103' },
    { city: 'Austin, TX' },
  ])('the edit %j is refused', async (changes) => {
    expect(await provider.request('PATCH', listingPath, changes)).toMatchObject({
      status: 409,
      body: { reason: 'address_locked' },
    });
  });

  test('an edit that repeats the address is accepted', async () => {
    const changes = { addressLine: listingInput.addressLine, city: 'ann arbor', unit: '' };
    expect((await provider.request('PATCH', listingPath, changes)).status).toBe(200);
  });

  test("the tenant's listing names their booking", async () => {
    expect((await tenant.get(listingPath)).myBookingId).toBe(id);
  });

  test("the provider's list counts the request", async () => {
    expect((await provider.get('/me/listings')).items).toMatchObject([{ requestCount: 1 }]);
  });
});

describe('spots', () => {
  test('cannot be cut below those reserved', async () => {
    const listingOverrides = { spotsTotal: 3 };
    const { provider, listing, listingPath } = await bookListing('accepted', { listingOverrides });
    await bookListing('accepted', { provider, listing });
    expect(await provider.request('PATCH', listingPath, { spotsTotal: 1 })).toMatchObject({
      status: 409,
      body: { reason: 'spots_below_taken' },
    });
  });

  test('that are added make a filled listing active', async () => {
    const { provider, listingPath } = await bookListing('paid_escrow');
    const edited = await provider.patch(listingPath, { spotsTotal: 2 });
    expect(edited).toMatchObject({ status: 'active', spotsOpen: 1 });
  });

  test('that are all filled keep a republished listing filled', async () => {
    const { provider, listingPath } = await bookListing('paid_escrow');
    await provider.patch(listingPath, { status: 'archived' });
    expect((await provider.patch(listingPath, { status: 'active' })).status).toBe('filled');
  });
});

describe('a booked tenant still opens the listing', () => {
  test('with its photos after it is archived', async () => {
    const { provider, tenant, listingPath } = await bookListing('accepted');
    await provider.patch(listingPath, {
      status: 'archived',
      photos: [await uploadPhoto(provider)],
    });
    const { photos } = await tenant.get(listingPath);
    expect((await fetch(photos[0], { method: 'HEAD' })).status).toBe(200);
  });

  test('after the provider blocks them', async () => {
    const { provider, tenant, listingPath } = await bookListing('paid_escrow');
    await provider.post('/blocks', { userId: tenant.id });
    expect((await tenant.request('GET', listingPath)).status).toBe(200);
  });
});

test("a listing carries the reader's fit with a provider who lives there", async () => {
  const provider = await createUser(server, { quiz: Array(8).fill(3) });
  const seeker = await createUser(server, { quiz: Array(8).fill(4) });
  const { id } = await createListing(provider, { providerLivesHere: true });
  expect((await seeker.get(`/listings/${id}`)).housemateFit).toBe(75);
});

test.each([
  { spotsTotal: 1, expectedFit: null },
  { spotsTotal: 2, expectedFit: 75 },
])(
  'a paid tenant of $spotsTotal spots gives a fit of $expectedFit',
  async ({ spotsTotal, expectedFit }) => {
    const { listing } = await createBooking(server, {
      state: 'paid_escrow',
      tenant: await createUser(server, { quiz: Array(8).fill(3) }),
      listingOverrides: { spotsTotal, letRemainingDates: true },
    });
    const seeker = await createUser(server, { quiz: Array(8).fill(4) });
    expect((await seeker.get(`/listings/${listing.id}`)).housemateFit).toBe(expectedFit);
  },
);
