import { afterAll, describe, expect, test } from 'vitest';
import { findRareCondition } from '../../../server/src/queries/rare-filters';
import { buildListingSearch } from '../../../server/src/workflows/search/resolve-listing-search';
import { buildPath, listDeckIds, publishAsNewProvider } from '../../support/discovery';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

const seeker = await createUser(server);
const origin = { lat: 42.28, lng: -83.74 };

async function publishListing(overrides) {
  return (await publishAsNewProvider(server, overrides)).listing.id;
}

function findCondition(filters) {
  const search = buildListingSearch(seeker.id, filters, undefined, new Date('2027-04-01'));
  return findRareCondition(server.database, search);
}

await Promise.all(
  [
    { title: 'Common attic', priceCents: 811_00 },
    { title: 'Common cellar', priceCents: 950_00 },
  ].flatMap((overrides) => Array.from({ length: 21 }, () => publishListing(overrides))),
);

test('filters that many listings pass have no rare condition', async () => {
  expect(await findCondition({ maxPrice: 811_00, q: 'common' })).toBeUndefined();
});

test('filters that exclude every listing only together have no rare condition', async () => {
  expect(await findCondition({ maxPrice: 811_00, q: 'cellar' })).toBeUndefined();
});

test('a word that five listings hold is rare', async () => {
  await Promise.all(Array.from({ length: 5 }, () => publishListing({ title: 'Garden yurt' })));
  expect(await findCondition({ q: 'yurt' })).toContain('words');
});

test('a q of only stop words keeps the rare condition of another filter', async () => {
  expect(await findCondition({ to: '2031-01-01', q: 'the' })).toContain('available_to');
});

// The estimate is made before the matching listings exist, and stays cached after that.
describe.each([
  ['room_type', { minSpots: 7, q: 'common' }, { spotsTotal: 7, title: 'Common hall' }],
  ['available_to', { from: '2027-05-03', to: '2029-03-17' }, { availableTo: '2029-03-17' }],
  ['words', { q: 'igloo', maxPrice: 2_001_00 }, { title: 'Igloo' }],
])('a search through the index of %s', async (column, filters, overrides) => {
  const condition = await findCondition(filters);
  const publishAt = (lat, priceCents) =>
    publishListing({ ...overrides, priceCents, devicePosition: { ...origin, lat } });
  const nearId = await publishAt(42.28, 1_300_00);
  const middleId = await publishAt(42.3, 1_100_00);
  const farId = await publishAt(42.34, 1_200_00);

  test('uses the rarest condition', () => {
    expect(condition).toContain(column);
  });

  test('pages nearest first', async () => {
    expect(await listDeckIds(seeker, { ...filters, ...origin, limit: 1 })).toEqual([
      nearId,
      middleId,
      farId,
    ]);
  });

  test('pages cheapest first', async () => {
    expect(await listDeckIds(seeker, { ...filters, sort: 'price', limit: 1 })).toEqual([
      middleId,
      farId,
      nearId,
    ]);
  });

  test('counts only the listings in the radius', async () => {
    const path = buildPath('/deck/count', { ...filters, ...origin, radiusMiles: 3 });
    expect(await seeker.get(path)).toEqual({ count: 2, isCapped: false });
  });
});
