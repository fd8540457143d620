import { measureMiles } from '@semestay/contract/listings';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import {
  buildPath,
  findDeckCard,
  listAllItems,
  listDeckIds,
  publishAsNewProvider,
  toIds,
} from '../../support/discovery';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

const city = 'Ann Arbor, MI';
const seeker = await createUser(server);

describe('distance', () => {
  const origin = { lat: 42.28, lng: -83.74 };

  test('is measured from the given origin', async () => {
    const { listing } = await publishAsNewProvider(server, {
      devicePosition: { lat: 42.38, lng: -83.74 },
    });
    expect(await findDeckCard(seeker, listing, origin)).toMatchObject({ distanceMiles: 6.9 });
  });

  test('is the same for two homes in one coarse cell', async () => {
    const south = await publishAsNewProvider(server, {
      devicePosition: { lat: 42.296, lng: -83.74 },
    });
    const north = await publishAsNewProvider(server, {
      devicePosition: { lat: 42.304, lng: -83.74 },
    });
    expect(await findDeckCard(seeker, south.listing, origin)).toMatchObject({ distanceMiles: 1.4 });
    expect(await findDeckCard(seeker, north.listing, origin)).toMatchObject({ distanceMiles: 1.4 });
  });

  test('is null for a listing that is placed only by its city', async () => {
    const { listing } = await publishAsNewProvider(server);
    expect(await findDeckCard(seeker, listing, { city })).toMatchObject({ distanceMiles: null });
  });
});

describe('the area', async () => {
  const harvard = { city: 'Cambridge, MA', lat: 42.37, lng: -71.12 };
  const places = [
    ['Cambridge, 0 mi', 'Cambridge, MA', 42.37],
    ['Somerville, 1 mi', 'Somerville, MA', 42.39],
    ['Somerville, unplaced', 'Somerville, MA'],
    ['Woburn, 8 mi', 'Woburn, MA', 42.48],
    ['Woburn, 11 mi', 'Woburn, MA', 42.53],
    ['Cambridge, 12 mi', 'Cambridge, MA', 42.54],
    ['Cambridge, unplaced', 'Cambridge, MA'],
  ];
  for (const [title, city, lat] of places) {
    await publishAsNewProvider(server, {
      title,
      city,
      devicePosition: lat ? { lat, lng: -71.12 } : null,
    });
  }
  const listTitles = async (filters) =>
    (await listAllItems(seeker, '/listings', { ...filters, limit: 2 })).map(({ title }) => title);

  test('is the city and all within 10 miles, with unplaced listings last in their city', async () => {
    expect(await listTitles(harvard)).toEqual(
      places.map(([title]) => title).filter((title) => title !== 'Woburn, 11 mi'),
    );
  });

  test.each(['distance', 'price', 'newest'])(
    'is exactly radiusMiles with sort=%s',
    async (sort) => {
      expect((await listTitles({ ...harvard, radiusMiles: 11.5, sort })).toSorted()).toEqual(
        places
          .map(([title]) => title)
          .filter((title) => title !== 'Cambridge, 12 mi')
          .toSorted(),
      );
    },
  );

  test('ends at 100 miles for an origin without a city', async () => {
    await publishAsNewProvider(server);
    expect(await listTitles({ lat: harvard.lat, lng: harvard.lng })).toHaveLength(places.length);
  });

  test('is the same for the count', async () => {
    expect(await seeker.get(buildPath('/deck/count', harvard))).toMatchObject({ count: 6 });
  });
});

test('a neighborhood given as the city is the origin', async () => {
  const { listing } = await publishAsNewProvider(server, {
    city: 'Brooklyn, NY',
    neighborhood: 'Bushwick',
  });
  expect(await listDeckIds(seeker, { city: 'Bushwick', radiusMiles: 1 })).toEqual([listing.id]);
});

describe.each(['distance', 'price', 'newest'])('with sort=%s, the area', (sort) => {
  test('holds the searched city, however far the origin is', async () => {
    const { listing } = await publishAsNewProvider(server, { city: 'Seattle, WA', zip: '98105' });
    const filters = { city: 'Seattle, WA', lat: 52.52, lng: 13.4, sort };
    expect(await listDeckIds(seeker, filters)).toContain(listing.id);
  });

  test('crosses the 180th meridian', async () => {
    const { listing } = await publishAsNewProvider(server, { city: 'Labasa, Fiji' });
    expect(await listDeckIds(seeker, { lat: -16.8, lng: -179.9, sort })).toContain(listing.id);
  });
});

describe('among listings that are up to 100 miles apart', async () => {
  const SEED = 20270109;
  const centers = [
    { city: 'Raleigh, NC', lat: 35.77, lng: -78.64 },
    { city: 'Durham, NC', lat: 35.99, lng: -78.9 },
    { city: 'Greensboro, NC', lat: 36.07, lng: -79.79 },
    { city: 'Fayetteville, NC', lat: 35.05, lng: -78.88 },
  ];
  const offsetArbitrary = fc.integer({ min: -9, max: 9 }).map((hundredths) => hundredths / 100);
  const placeArbitrary = fc
    .tuple(fc.constantFrom(...centers), offsetArbitrary, offsetArbitrary)
    .map(([{ city, lat, lng }, north, east]) => ({
      city,
      devicePosition: { lat: lat + north, lng: lng + east },
    }));
  const listings = await Promise.all(
    fc.sample(placeArbitrary, { seed: SEED, numRuns: 40 }).map(async (place) => ({
      id: (await publishAsNewProvider(server, place)).listing.id,
      ...place.devicePosition,
    })),
  );

  function checkAreas(assertArea) {
    // `measureMiles` rounds to a tenth, so these radii lie between two of its results.
    const radiusArbitrary = fc.constantFrom(1.05, 3.95, 8.05, 25.05, 60.05, 99.95);
    const property = fc.asyncProperty(placeArbitrary, radiusArbitrary, (place, radiusMiles) =>
      assertArea({ ...place.devicePosition, radiusMiles, limit: 9 }),
    );
    return fc.assert(property, { seed: SEED, numRuns: 25 });
  }

  test.each(['distance', 'price', 'newest'])('sort=%s gives those within the radius', (sort) =>
    checkAreas(async (area) => {
      const expected = listings.filter((listing) => measureMiles(area, listing) < area.radiusMiles);
      const deckIds = await listDeckIds(seeker, { ...area, sort });
      expect(deckIds.toSorted()).toEqual(toIds(expected).toSorted());
    }),
  );

  test('the pages are nearest first', () =>
    checkAreas(async (area) => {
      const cards = await listAllItems(seeker, '/listings', area);
      const distances = cards.map((card) => card.distanceMiles);
      expect(distances).toEqual(distances.toSorted((left, right) => left - right));
    }));
});
