import { nearFitsSchema } from '@semestay/contract/discovery';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { buildPath, listAllItems, swipeListing } from '../../support/discovery';
import { createListing } from '../../support/listings';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

const filters = { city: 'Ann Arbor, MI', from: '2027-05-15', to: '2027-08-20' };

let seeker, provider;
beforeEach(async () => {
  await server.database.execute("UPDATE listings SET status = 'archived'");
  seeker = await createUser(server);
  provider = await createUser(server);
});

function publishListing(firstDay, lastDay, overrides = {}) {
  return createListing(provider, {
    availableFrom: `2027-${firstDay}`,
    availableTo: `2027-${lastDay}`,
    devicePosition: { lat: 42.28, lng: -83.74 },
    ...overrides,
  });
}

const getNearFits = (query = filters) => seeker.get(buildPath('/deck/near-fits', query));

describe('a near fit', () => {
  test('names the days that it misses, and prices the rest', async () => {
    await publishListing('05-29', '08-06');
    expect((await getNearFits()).places).toMatchObject([
      {
        startDate: '2027-05-29',
        endDate: '2027-08-06',
        totalRentCents: 2175_80,
        missingDates: [
          { from: '2027-05-15', to: '2027-05-28' },
          { from: '2027-08-07', to: '2027-08-20' },
        ],
      },
    ]);
  });

  test.each([
    ['misses 15 days at the start', '05-30', '08-31'],
    ['misses 15 days at the end', '05-01', '08-05'],
    ['covers every day', '05-15', '08-20'],
  ])('is not a listing that %s', async (_case, firstDay, lastDay) => {
    await publishListing(firstDay, lastDay);
    expect((await getNearFits()).places).toEqual([]);
  });

  test('is not a listing that leaves less than the minimum stay', async () => {
    await publishListing('05-20', '08-31');
    expect((await getNearFits({ ...filters, to: '2027-06-15' })).places).toEqual([]);
  });

  test.each([
    ['like', 1],
    ['pass', 0],
  ])('after a %s leaves %i on offer', async (direction, count) => {
    await swipeListing(seeker, await publishListing('05-20', '08-31'), direction);
    expect((await getNearFits()).places).toHaveLength(count);
  });
});

describe('an offer of two sublets', () => {
  test('has one total, and only the fields of the contract', async () => {
    await publishListing('05-01', '06-30');
    await publishListing('07-01', '08-31', { devicePosition: { lat: 42.32, lng: -83.74 } });
    const nearFits = await getNearFits();
    expect(nearFits.splitStays).toMatchObject([
      { distanceMiles: 2.8, totalRentCents: 1456_66 + 1562_90 },
    ]);
    expect(nearFitsSchema.parse(nearFits)).toEqual(nearFits);
  });

  test.each([
    [1000_00, '2027-07-20', '2027-07-21'],
    [900_00, '2027-06-14', '2027-06-15'],
  ])(
    'with a second rent of %i leaves only a month at the dearer',
    async (priceCents, endDate, startDate) => {
      await publishListing('05-01', '07-31');
      await publishListing('06-01', '08-31', { priceCents });
      expect((await getNearFits()).splitStays).toMatchObject([
        { first: { endDate }, second: { startDate } },
      ]);
    },
  );

  test.each([
    ['leave a day between them', '06-30', '07-02', 42.28],
    ['are over 3 miles apart', '06-30', '07-01', 42.33],
    ['leave under a month at the first', '06-13', '06-01', 42.28],
    ['leave under a month at the second', '07-31', '07-22', 42.28],
  ])('is not made of places that %s', async (_case, firstEnd, secondStart, lat) => {
    await publishListing('05-01', firstEnd);
    await publishListing(secondStart, '08-31', { devicePosition: { lat, lng: -83.74 } });
    expect((await getNearFits()).splitStays).toEqual([]);
  });

  test('is made in a town that has one wide ZIP code', async () => {
    const place = { city: 'Davis, CA', zip: '95616', devicePosition: null };
    await publishListing('05-01', '06-30', place);
    await publishListing('07-01', '08-31', place);
    expect((await getNearFits({ ...filters, city: place.city })).splitStays).toHaveLength(1);
  });

  test('is not made of a place that is known only by its city', async () => {
    await publishListing('05-01', '06-30');
    await publishListing('07-01', '08-31', { devicePosition: null });
    expect((await getNearFits()).splitStays).toEqual([]);
  });
});

describe('a request for two sublets', () => {
  let first, second;
  beforeEach(async () => {
    const listings = [
      await publishListing('05-01', '06-30'),
      await publishListing('07-01', '08-31'),
    ];
    first = { listingId: listings[0].id, startDate: '2027-05-15', endDate: '2027-06-30' };
    second = { listingId: listings[1].id, startDate: '2027-07-01', endDate: '2027-08-20' };
  });

  const requestBoth = () => seeker.post('/split-stays', { first, second });
  const listFallThroughAlerts = async () =>
    (await listAllItems(seeker, '/activity')).filter(({ title }) => title.includes('fell through'));

  test('makes two bookings that name each other', async () => {
    const stay = await requestBoth();
    expect(stay).toMatchObject({
      first: { ...first, state: 'requested', otherStay: { id: stay.second.id } },
      second: { ...second, state: 'requested', otherStay: { id: stay.first.id } },
    });
  });

  test('shows a provider nothing of the other booking', async () => {
    const stay = await requestBoth();
    expect(await provider.get(`/bookings/${stay.first.id}`)).toMatchObject({ otherStay: null });
  });

  test('sends neither when the second is refused, and says which', async () => {
    const body = { first, second: { ...second, expectedRentCents: 900_00 } };
    const response = await seeker.request('POST', '/split-stays', body);
    expect(response).toMatchObject({
      status: 409,
      body: { message: expect.stringMatching(/^Second place: /) },
    });
    expect(await listAllItems(provider, '/bookings')).toEqual([]);
  });

  test('is refused when a day lies between the stays', async () => {
    const body = { first, second: { ...second, startDate: '2027-07-02' } };
    expect(await seeker.request('POST', '/split-stays', body)).toMatchObject({ status: 400 });
  });

  test('leads the tenant to the other booking when one is declined', async () => {
    const stay = await requestBoth();
    await provider.post(`/bookings/${stay.second.id}/decline`);
    expect(await listFallThroughAlerts()).toMatchObject([{ path: `/booking/${stay.first.id}` }]);
  });

  test('leads the tenant to the other booking when a provider cancels one', async () => {
    const stay = await requestBoth();
    await provider.post(`/bookings/${stay.first.id}/accept`);
    await provider.post(`/bookings/${stay.first.id}/cancel`);
    expect(await listFallThroughAlerts()).toMatchObject([{ path: `/booking/${stay.second.id}` }]);
  });

  test('raises one alert when both requests lapse', async () => {
    await requestBoth();
    await server.setClock('2027-04-20T16:00:00Z');
    expect(await listFallThroughAlerts()).toHaveLength(1);
  });

  test('raises no second alert when the tenant drops the other', async () => {
    const stay = await requestBoth();
    await provider.post(`/bookings/${stay.second.id}/decline`);
    await seeker.post(`/bookings/${stay.first.id}/cancel`);
    expect(await listFallThroughAlerts()).toHaveLength(1);
  });
});
