import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createListing, listingInput, uploadPhoto } from '../../support/listings';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);
const provider = await createUser(server);
const stranger = await createUser(server);

const postListing = (overrides) =>
  provider.request('POST', '/listings', { ...listingInput, ...overrides });
const selectListing = (id) =>
  server.database.queryRow('SELECT * FROM listings WHERE id = $1', [id]);

describe('creating a listing', () => {
  test('returns every field as entered', async () => {
    expect(await createListing(provider)).toMatchObject({
      ...listingInput,
      providerId: provider.id,
      spotsFilled: 0,
    });
  });

  test('stores any script, emoji and markup as typed', async () => {
    const title = "<b>100%</b> O'Test 家 🏠 غرفة";
    expect(await createListing(provider, { title })).toMatchObject({ title });
  });

  test("takes the time zone and country from the listing's city", async () => {
    expect(await createListing(provider, { city: 'Berlin, Germany' })).toMatchObject({
      timeZone: 'Europe/Berlin',
      countryCode: 'DE',
    });
  });

  test.each([
    { title: '🏠'.repeat(80) },
    { description: 'x'.repeat(2000) },
    { priceCents: 100_000_00, depositCents: 0 },
    { spotsTotal: 10 },
    { availableFrom: '2027-06-01', availableTo: '2027-06-30' },
    { availableTo: '2077-04-01' },
  ])('accepts a value at its limit (case %#)', async (overrides) => {
    expect(await createListing(provider, overrides)).toMatchObject(overrides);
  });

  test.each([
    ['title', { title: 'x'.repeat(81) }],
    ['title', { title: '  ' }],
    ['description', { description: 'x'.repeat(2001) }],
    ['description', { description: 'a\0b' }],
    ['priceCents', { priceCents: 100_000_01 }],
    ['priceCents', { priceCents: 0 }],
    ['priceCents', { priceCents: 950.5 }],
    ['spotsTotal', { spotsTotal: 11 }],
    ['availableTo', { availableTo: '2027-05-01' }],
    ['availableTo', { availableFrom: '2027-06-01', availableTo: '2027-06-29' }],
    ['availableTo', { availableTo: '2077-04-02' }],
    ['photos', { photos: ['https://example.com/room.jpg'] }],
    ['status', { status: 'filled' }],
    ['zip', { zip: '4810' }],
    ['zip', { zip: '90210' }],
  ])('refuses an invalid %s (case %#)', async (field, overrides) => {
    expect(await postListing(overrides)).toMatchObject({
      status: 400,
      body: { fields: { [field]: expect.any(String) } },
    });
  });

  test('accepts 12 photos and refuses 13', async () => {
    const url = await uploadPhoto(provider);
    expect((await postListing({ photos: Array(12).fill(url) })).status).toBe(200);
    expect((await postListing({ photos: Array(13).fill(url) })).status).toBe(400);
  });

  test('ignores fields that the server owns', async () => {
    const listing = await createListing(provider, { spotsFilled: 1, providerId: stranger.id });
    expect(listing).toMatchObject({ spotsFilled: 0, providerId: provider.id });
  });

  test('makes one listing from simultaneous requests with one clientId', async () => {
    const user = await createUser(server);
    const clientId = randomUUID();
    await Promise.all(Array.from({ length: 8 }, () => createListing(user, { clientId })));
    expect((await user.get('/me/listings')).items).toHaveLength(1);
  });

  test('applies the edits that a retry carries', async () => {
    const clientId = randomUUID();
    const { id } = await createListing(provider, { clientId });
    const retried = await createListing(provider, { clientId, title: 'Corrected' });
    expect(retried).toMatchObject({ id, title: 'Corrected' });
  });
});

describe('the position', () => {
  const devicePosition = { lat: 42.272134, lng: -83.744321 };

  test("is the device's within 50 km of the city", async () => {
    const listing = await createListing(provider, { devicePosition, zip: '48104' });
    expect(listing).toMatchObject({ positionSource: 'device', ...devicePosition });
  });

  test("is the ZIP code's centre when the device is further away", async () => {
    const detroit = { lat: 42.3314, lng: -83.0458 };
    const listing = await createListing(provider, { devicePosition: detroit, zip: '48104-1234' });
    expect(listing).toMatchObject({ positionSource: 'zip', zip: '48104', lat: 42.2694 });
  });

  test("is the city's centre otherwise", async () => {
    expect(await createListing(provider)).toMatchObject({ positionSource: 'city', lat: 42.27756 });
  });

  test('is rounded to 0.01 degrees for distances', async () => {
    const { id } = await createListing(provider, { devicePosition });
    expect(await selectListing(id)).toMatchObject({ coarseLat: 42.27, coarseLng: -83.74 });
  });

  test('survives an edit of other fields', async () => {
    const { id } = await createListing(provider, { devicePosition });
    expect(await provider.patch(`/listings/${id}`, { title: 'New' })).toMatchObject(devicePosition);
  });

  test.each([
    ['412 Hill St.', 'device'],
    ['412 Hil Street', 'device'],
    ['412 Hill Stret', 'device'],
    ['412 Oak Street', 'city'],
    ['4120 Hill Street', 'city'],
    ['41/2 Hill Street', 'city'],
  ])('after the address is changed to %j comes from the %s', async (addressLine, source) => {
    const user = await createUser(server);
    const { id } = await createListing(user, { devicePosition });
    expect((await user.patch(`/listings/${id}`, { addressLine })).positionSource).toBe(source);
  });

  test('comes from the city after a house number in another script is changed', async () => {
    const user = await createUser(server);
    const { id } = await createListing(user, { devicePosition, addressLine: '१२ Hill Street' });
    const edited = await user.patch(`/listings/${id}`, { addressLine: '९८ Hill Street' });
    expect(edited.positionSource).toBe('city');
  });
});

describe('editing a listing', () => {
  test('changes only the given fields of the same record', async () => {
    const user = await createUser(server);
    const listing = await createListing(user, { furnished: true, amenities: ['wifi'], unit: '2' });
    await user.patch(`/listings/${listing.id}`, { title: 'New title' });
    expect((await user.get('/me/listings')).items).toMatchObject([
      { ...listing, title: 'New title', updatedAt: expect.any(String) },
    ]);
  });

  test.each([
    ['Paris, France', null],
    ['Ypsilanti, MI', '48104'],
  ])('to move it to %s leaves the ZIP code %j', async (city, zip) => {
    const user = await createUser(server);
    const { id } = await createListing(user, { zip: '48104' });
    expect(await user.patch(`/listings/${id}`, { city })).toMatchObject({ zip });
  });

  test('is idempotent', async () => {
    const { id } = await createListing(provider);
    const firstResult = await provider.patch(`/listings/${id}`, { priceCents: 1024_10 });
    expect(await provider.patch(`/listings/${id}`, { priceCents: 1024_10 })).toEqual(firstResult);
  });

  test('accepts the record that it returned', async () => {
    const listing = await createListing(provider, { photos: [await uploadPhoto(provider)] });
    expect(await provider.patch(`/listings/${listing.id}`, listing)).toEqual(listing);
  });

  test('checks a new date against the stored one', async () => {
    const { id } = await createListing(provider);
    const changes = { availableFrom: '2028-05-01' };
    expect((await provider.request('PATCH', `/listings/${id}`, changes)).status).toBe(400);
  });

  test('keeps the first publication time when a listing is republished', async () => {
    const { id } = await createListing(provider, { status: 'draft' });
    const { updatedAt } = await provider.patch(`/listings/${id}`, { status: 'active' });
    await provider.patch(`/listings/${id}`, { status: 'archived' });
    await provider.patch(`/listings/${id}`, { status: 'active' });
    expect(await selectListing(id)).toMatchObject({ publishedAt: updatedAt });
  });

  test.each([
    ['active', 403],
    ['draft', 404],
  ])("refuses a stranger's edit when the status is %s", async (status, expectedStatus) => {
    const { id } = await createListing(provider, { status });
    const response = await stranger.request('PATCH', `/listings/${id}`, { title: 'Mine' });
    expect(response.status).toBe(expectedStatus);
  });

  test('cannot republish a listing that support took down', async () => {
    const { id } = await createListing(provider);
    await server.database.execute("SELECT support.take_down_listing($1, 'Copied ad')", [id]);
    const response = await provider.request('PATCH', `/listings/${id}`, { status: 'active' });
    expect(response).toMatchObject({ status: 409, body: { reason: 'listing_taken_down' } });
  });
});

describe('a stranger', () => {
  test('sees no address or position', async () => {
    const { id } = await createListing(provider, { unit: '3B' });
    expect(await stranger.get(`/listings/${id}`)).toMatchObject({
      city: 'Ann Arbor, MI',
      addressLine: null,
      unit: null,
      lat: null,
      lng: null,
    });
  });

  test.each(['draft', 'archived'])('cannot open a listing whose status is %s', async (status) => {
    const { id } = await createListing(provider, { status });
    expect((await stranger.request('GET', `/listings/${id}`)).status).toBe(404);
  });

  test('cannot open the listing of a provider who blocked them', async () => {
    const blockedUser = await createUser(server);
    const { id } = await createListing(provider);
    await provider.post('/blocks', { userId: blockedUser.id });
    expect((await blockedUser.request('GET', `/listings/${id}`)).status).toBe(404);
  });
});

describe('own listings', async () => {
  const user = await createUser(server);
  for (const status of ['active', 'draft', 'active']) await createListing(user, { status });

  test('are paged newest first', async () => {
    const firstPage = await user.get('/me/listings?limit=2');
    const secondPage = await user.get(`/me/listings?limit=2&cursor=${firstPage.nextCursor}`);
    expect(firstPage.items).toMatchObject([{ status: 'active' }, { status: 'draft' }]);
    expect(secondPage).toMatchObject({ items: [{ status: 'active' }], nextCursor: null });
  });

  test('are filtered by group', async () => {
    expect((await user.get('/me/listings?group=draft')).items).toMatchObject([{ status: 'draft' }]);
  });

  test('are counted by group', async () => {
    expect(await user.get('/me/listings/counts')).toEqual({ published: 2, draft: 1, archived: 0 });
  });
});

describe('the share page', () => {
  const fetchPage = async (listing) => (await fetch(listing.shareUrl)).text();

  test('has link-preview tags', async () => {
    const listing = await createListing(provider, { photos: [await uploadPhoto(provider)] });
    const page = await fetchPage(listing);
    expect(page).toContain('<meta property="og:title" content="Sunny room near campus" />');
    expect(page).toContain('<meta property="og:description" content="$950.00 a month');
    expect(page).toContain(`<meta property="og:image" content="${listing.photos[0]}" />`);
  });

  test('holds no address', async () => {
    const listing = await createListing(provider, { unit: 'Unit 3B' });
    expect(await fetchPage(listing)).not.toMatch(/Hill Street|Unit 3B/);
  });

  test("escapes the provider's text", async () => {
    const text = '"><b>bold';
    const listing = await createListing(provider, {
      title: text,
      description: text,
      houseRules: text,
    });
    const page = await fetchPage(listing);
    expect(page).toContain('&quot;&gt;&lt;b&gt;bold');
    expect(page).not.toContain('<b>');
  });

  test('reveals nothing of a draft', async () => {
    const response = await fetch((await createListing(provider, { status: 'draft' })).shareUrl);
    expect(response.status).toBe(404);
    expect(await response.text()).not.toContain(listingInput.title);
  });
});
