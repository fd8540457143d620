import { addCalendarDays } from '@semestay/contract/core';
import { computeCompatibility } from '@semestay/contract/discovery';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { buildPath, listAllItems, listDeckIds, swipeListing, toIds } from '../../support/discovery';
import { createListing } from '../../support/listings';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const SEED = 20270401;
const server = await startTestServer();
afterAll(server.stop);

const pickInteger = (min, max) => fc.integer({ min, max });
const pickDate = (firstDate) =>
  pickInteger(0, 4).map((weeks) => addCalendarDays(firstDate, 7 * weeks));
const quizArbitrary = fc.array(pickInteger(1, 5), { minLength: 8, maxLength: 8 });
const positionArbitrary = fc.record({
  lat: pickInteger(4226, 4230).map((hundredths) => hundredths / 100),
  lng: pickInteger(-8376, -8372).map((hundredths) => hundredths / 100),
});
const sharedArbitraries = {
  city: fc.constantFrom('Ann Arbor, MI', 'Ann Arbor, MI', 'Ypsilanti, MI'),
  amenities: fc.subarray(['wifi', 'desk']),
  roomType: fc.constantFrom('private', 'shared', 'entire'),
  furnished: fc.boolean(),
  utilitiesIncluded: fc.boolean(),
  petsAllowed: fc.boolean(),
};
const priceArbitrary = pickInteger(12, 24).map((steps) => steps * 50_00);
const listingArbitrary = fc.record({
  ...sharedArbitraries,
  devicePosition: positionArbitrary,
  priceCents: priceArbitrary,
  availableFrom: pickDate('2027-05-01'),
  availableTo: pickDate('2027-08-01'),
  spotsTotal: pickInteger(1, 3),
});
const filtersArbitrary = fc.record(
  {
    ...sharedArbitraries,
    maxPrice: priceArbitrary,
    from: pickDate('2027-05-01'),
    to: pickDate('2027-08-01'),
    minSpots: pickInteger(1, 3),
    verifiedOnly: fc.boolean(),
  },
  { requiredKeys: [] },
);

const [seekerQuiz, ...providerQuizzes] = fc.sample(quizArbitrary, { seed: SEED, numRuns: 31 });
const badgeOptions = [{}, { idStatus: 'verified' }, { confirmedSchool: 'State University' }];
const providers = await Promise.all(
  providerQuizzes.map(async (quiz, index) => ({
    ...(await createUser(server, { quiz, ...badgeOptions[index % 3] })),
    quiz,
  })),
);
const seeker = await createUser(server, { quiz: seekerQuiz });
const listings = await Promise.all(
  fc
    .sample(listingArbitrary, { seed: SEED, numRuns: 120 })
    .map((input, index) =>
      createListing(providers[index % providers.length], { ...input, providerLivesHere: true }),
    ),
);
const passedListings = listings.splice(0, 10);
await Promise.all(passedListings.map((listing) => swipeListing(seeker, listing, 'pass')));

/** Every listing is within 10 miles of both cities, so `city` filters none out. */
function matchesFilters(listing, filters) {
  const { idVerified, confirmedSchool } = listing.provider.badges;
  const coversDate = (date) =>
    !date || (listing.availableFrom <= date && date <= listing.availableTo);
  return (
    (!filters.roomType || listing.roomType === filters.roomType) &&
    (filters.amenities ?? []).every((amenity) => listing.amenities.includes(amenity)) &&
    ['furnished', 'utilitiesIncluded', 'petsAllowed'].every(
      (name) => !filters[name] || listing[name],
    ) &&
    listing.priceCents <= (filters.maxPrice ?? Infinity) &&
    listing.spotsOpen >= (filters.minSpots ?? 0) &&
    [filters.from, filters.to].every(coversDate) &&
    (!filters.verifiedOnly || idVerified || confirmedSchool !== null)
  );
}

function checkProperty(arbitrary, assertProperty, numRuns = 60) {
  return fc.assert(fc.asyncProperty(arbitrary, assertProperty), { seed: SEED, numRuns });
}

test('the pages hold each matching listing exactly once', () =>
  checkProperty(
    fc.tuple(filtersArbitrary, fc.option(positionArbitrary)),
    async ([filters, origin]) => {
      const deckIds = await listDeckIds(seeker, { ...filters, ...origin, limit: 3 });
      const expectedIds = toIds(listings.filter((listing) => matchesFilters(listing, filters)));
      expect(deckIds.toSorted()).toEqual(expectedIds.toSorted());
    },
  ));

test('the page size does not change the order, also between equally distant cells', () =>
  checkProperty(
    positionArbitrary,
    async (origin) => {
      expect(await listDeckIds(seeker, { ...origin, limit: 7 })).toEqual(
        await listDeckIds(seeker, { ...origin, limit: 50 }),
      );
    },
    4,
  ));

test('the deck is ordered nearest first', () =>
  checkProperty(
    positionArbitrary,
    async (origin) => {
      const cards = await listAllItems(seeker, '/listings', { ...origin, city: 'ann arbor' });
      const distances = cards.map((card) => card.distanceMiles);
      expect(distances).toEqual(distances.toSorted((left, right) => left - right));
    },
    5,
  ));

test('the deck is ordered newest first without an origin', async () => {
  const deckIds = await listDeckIds(seeker);
  const times = deckIds.map((id) => listings.find((listing) => listing.id === id).createdAt);
  expect(times).toEqual(times.toSorted().toReversed());
});

test.each([{}, { city: 'Ypsilanti, MI' }])('sort=price pages %j cheapest first', async (place) => {
  const cards = await listAllItems(seeker, '/listings', { ...place, sort: 'price', limit: 7 });
  const listPrices = (items) => items.map(({ priceCents }) => priceCents);
  expect(listPrices(cards)).toEqual(listPrices(listings).toSorted((left, right) => left - right));
});

test('sort=newest gives a city the order of a deck without an origin', async () => {
  expect(await listDeckIds(seeker, { city: 'Ypsilanti, MI', sort: 'newest', limit: 7 })).toEqual(
    await listDeckIds(seeker),
  );
});

test('the live count is the size of the deck, capped at 100', () =>
  checkProperty(fc.oneof(filtersArbitrary, fc.constant({})), async (filters) => {
    const { length } = listings.filter((listing) => matchesFilters(listing, filters));
    expect(await seeker.get(buildPath('/deck/count', filters))).toEqual({
      count: Math.min(length, 100),
      isCapped: length > 100,
    });
  }));

test('each suggested count equals what the widened deck holds', () =>
  checkProperty(
    filtersArbitrary,
    async (filters) => {
      const { widenings } = await seeker.get(buildPath('/deck/suggestions', filters));
      for (const widening of widenings) {
        const { length } = await listDeckIds(seeker, { ...widening.filters, limit: 50 });
        expect(widening).toMatchObject({ count: Math.min(length, 100), isCapped: length > 100 });
      }
    },
    30,
  ));

test('the passed count holds only passes that match the filters', () =>
  checkProperty(
    filtersArbitrary,
    async (filters) => {
      const { passed } = await seeker.get(buildPath('/deck/suggestions', filters));
      expect(passed.count).toBe(
        passedListings.filter((listing) => matchesFilters(listing, filters)).length,
      );
    },
    30,
  ));

test.each([
  [{ maxPrice: 540_00 }, 'up to $600.00'],
  [{ maxPrice: 100_00 }, 'at any price'],
  [{ from: '2027-04-25', to: '2027-08-01' }, 'if you start a week later'],
  [{ city: 'Detroit, MI' }, 'within 50 miles'],
  [{ city: 'Austin, TX' }, 'in other cities'],
])('the first suggestion for the empty deck of %j is "%s"', async (filters, description) => {
  const { widenings } = await seeker.get(buildPath('/deck/suggestions', filters));
  expect(widenings[0].description).toBe(description);
});

test('housemate fit with one housemate equals computeCompatibility', async () => {
  const cards = await listAllItems(seeker, '/listings');
  const expectedScores = cards.map(({ providerId }) =>
    computeCompatibility(seekerQuiz, providers.find(({ id }) => id === providerId).quiz),
  );
  expect(cards.map((card) => card.housemateFit)).toEqual(expectedScores);
});

test('PostgreSQL knows the time zone of every city', async () => {
  const unknownZones = await server.database.queryRows(
    'SELECT time_zone FROM cities EXCEPT SELECT name FROM pg_timezone_names',
  );
  expect(unknownZones).toEqual([]);
});
