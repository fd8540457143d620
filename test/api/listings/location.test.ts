import { listingPreviewSchema } from '@semestay/contract/listings';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createBooking } from '../../support/bookings';
import { buildPath, findDeckCard, swipeListing, toIds } from '../../support/discovery';
import { createListing } from '../../support/listings';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

let provider;
let seeker;
beforeEach(async () => {
  [provider, seeker] = await Promise.all([createUser(server), createUser(server)]);
});

describe('a neighborhood', () => {
  const inBoston = { city: 'Boston, MA', zip: '02134' };

  test('positions the listing ahead of the ZIP code', async () => {
    expect(await createListing(provider, { ...inBoston, neighborhood: ' allston' })).toMatchObject({
      neighborhood: 'Allston',
      positionSource: 'neighborhood',
      areaRadiusMiles: 1,
    });
  });

  test('that is typed as the city is kept', async () => {
    const listing = await createListing(provider, { city: 'Allston, MA' });
    expect(listing).toMatchObject({ city: 'Boston, MA', neighborhood: 'Allston' });
  });

  test('of the bundled table positions the listing', async () => {
    const listing = await createListing(provider, { neighborhood: 'kerrytown', zip: '48104' });
    expect(listing).toMatchObject({ neighborhood: 'Kerrytown', positionSource: 'neighborhood' });
  });

  test('that the data lacks is only a label', async () => {
    const listing = await createListing(provider, { neighborhood: 'Maple Glen', zip: '48104' });
    expect(listing).toMatchObject({ neighborhood: 'Maple Glen', positionSource: 'zip' });
  });

  test('is dropped with its city', async () => {
    const { id } = await createListing(provider, { city: 'Allston, MA' });
    const edited = await provider.patch(`/listings/${id}`, { city: 'Austin, TX' });
    expect(edited).toMatchObject({ neighborhood: null, positionSource: 'city' });
  });

  test('of a borough is suggested for the whole city', async () => {
    const { items } = await provider.get('/places/neighborhoods?city=NYC&q=harlem');
    expect(items.map(({ name }) => name)).toEqual(['Harlem', 'East Harlem']);
  });

  test('that the bundled table puts in a borough is suggested for the whole city', async () => {
    const { items } = await provider.get('/places/neighborhoods?city=NYC&q=bedford-stuy');
    expect(items.map(({ name }) => name)).toEqual(['Bedford-Stuyvesant']);
  });
});

describe('the distance', () => {
  const origin = { lat: 42.278, lng: -83.738 };

  test("to a ZIP code comes with the area's radius", async () => {
    const listing = await createListing(provider, { zip: '48104' });
    const card = await findDeckCard(seeker, listing, { city: listing.city, ...origin });
    expect(card).toMatchObject({ positionSource: 'zip', zip: '48104' });
    expect(card.distanceMiles + card.areaRadiusMiles).toBeGreaterThan(2.5);
  });

  test.each([origin, { city: 'Detroit, MI' }])(
    'from %j is the same on Detail and in Saved',
    async (query) => {
      const listing = await createListing(provider, { devicePosition: { lat: 42.3, lng: -83.72 } });
      await swipeListing(seeker, listing);
      const detail = await seeker.get(buildPath(`/listings/${listing.id}`, query));
      const saved = await seeker.get(buildPath('/me/saved-listings', query));
      expect(detail.distanceMiles).toBeGreaterThan(1);
      expect(saved.items).toMatchObject([{ distanceMiles: detail.distanceMiles }]);
    },
  );

  test('on Detail is the same for all homes in one grid cell', async () => {
    const distances = new Set();
    for (const lat of [42.2951, 42.3049]) {
      const { id } = await createListing(provider, { devicePosition: { lat, lng: -83.72 } });
      distances.add((await seeker.get(buildPath(`/listings/${id}`, origin))).distanceMiles);
    }
    expect(distances.size).toBe(1);
  });
});

describe('the price guide', () => {
  const getPrices = async (user, query) =>
    (await user.get(buildPath('/price-guide', { roomType: 'private', ...query }))).prices;

  async function createListings(dollarPrices, fields) {
    for (const price of dollarPrices)
      await createListing(provider, { ...fields, priceCents: price * 100 });
  }

  test('gives the quartiles of five similar listings', async () => {
    await createListings([900, 500, 700, 5000, 800], { city: 'Ithaca, NY' });
    expect(await getPrices(seeker, { city: 'Ithaca, NY' })).toEqual({
      count: 5,
      lowCents: 700_00,
      medianCents: 800_00,
      highCents: 900_00,
    });
  });

  test('gives nothing for four, whatever else is listed', async () => {
    const city = 'Eugene, OR';
    await createListings([500, 600, 700, 800], { city });
    await createListings([900], { city, roomType: 'entire' });
    await createListings([900], { city, status: 'draft' });
    await createListing(seeker, { city });
    expect(await getPrices(seeker, { city })).toBeNull();
  });

  test('is the same for all homes in one grid cell', async () => {
    const city = 'Madison, WI';
    for (const lat of [43.0651, 43.0749]) {
      await createListings([500, 600, 700], { city, devicePosition: { lat, lng: -89.4 } });
    }
    // The homes are 5.2 and 4.5 miles from this point, and their cell is 4.8.
    expect(await getPrices(seeker, { city, lat: 43.14, lng: -89.4 })).toMatchObject({ count: 6 });
  });

  test('reaches across a city line, but not far', async () => {
    await createListings([500, 600, 700, 800, 900], { city: 'Somerville, MA', zip: '02143' });
    expect(await getPrices(seeker, { city: 'Cambridge, MA' })).toMatchObject({
      medianCents: expect.any(Number),
    });
    expect(await getPrices(seeker, { city: 'Lowell, MA' })).toBeNull();
  });
});

describe('rooms at one address', () => {
  async function getAgreementText(listing) {
    const { path, tenant } = await createBooking(server, { provider, listing, state: 'signed' });
    return (await tenant.get(`${path}/agreement`)).bodyText;
  }

  test("are the provider's open listings there, however the street is written", async () => {
    const { id } = await createListing(provider);
    const room = await createListing(provider, { addressLine: '412 hill st.' });
    await createListing(provider, { status: 'draft' });
    await createListing(provider, { addressLine: '414 Hill Street' });
    await createListing(provider, { addressLine: '41/2 Hill Street' });
    await createListing(seeker);
    const { items } = await seeker.get(`/listings/${id}/other-rooms`);
    expect(toIds(items)).toEqual([room.id]);
    expect(JSON.stringify(items)).not.toMatch(/hill/i);
  });

  test('are each shown as their preview', async () => {
    const { id } = await createListing(provider);
    const room = await createListing(provider, { roomName: 'Attic', priceCents: 61_000 });
    const preview = await seeker.get(`/listings/${room.id}/preview`);
    expect(preview).toEqual(listingPreviewSchema.parse(room));
    expect((await seeker.get(`/listings/${id}/other-rooms`)).items).toEqual([preview]);
  });

  test("are none beside a provider's only listing", async () => {
    const { id } = await createListing(provider);
    expect((await seeker.get(`/listings/${id}/other-rooms`)).items).toEqual([]);
  });

  test("are not found through another user's draft", async () => {
    const { id } = await createListing(provider, { status: 'draft' });
    await createListing(provider);
    expect((await seeker.request('GET', `/listings/${id}/other-rooms`)).status).toBe(404);
  });

  test('are hidden from a tenant whom the provider blocked', async () => {
    const listing = await createListing(provider);
    await createListing(provider);
    const { tenant } = await createBooking(server, { provider, listing, state: 'paid_escrow' });
    await provider.post('/blocks', { userId: tenant.id });
    expect((await tenant.get(`/listings/${listing.id}/other-rooms`)).items).toEqual([]);
  });

  test('are named in the agreement', async () => {
    const listing = await createListing(provider, { roomName: 'Attic' });
    expect(await getAgreementText(listing)).toContain('in “Attic” at 412 Hill Street');
  });

  test('go by their titles when they have no name', async () => {
    const listing = await createListing(provider, { title: 'Garden room' });
    await createListing(provider);
    expect(await getAgreementText(listing)).toContain('in “Garden room” at');
  });
});
