import { describe, expect, test } from 'vitest';
import { shareBookingServer } from '../../support/booking-server';
import { createBooking, createPairRequest, setClockToDate } from '../../support/bookings';
import { createListing } from '../../support/listings';
import { getBookingState, listAlertTitles } from '../../support/money';
import { createUser } from '../../support/users';

const server = await shareBookingServer();
const MAY_AND_JUNE = { startDate: '2027-05-15', endDate: '2027-06-30' };
const JULY_ON = { startDate: '2027-07-01', endDate: '2027-08-20' };
const julyOnDates = [{ from: '2027-07-01', to: '2027-08-20' }];

/** A listing from May 15 to Aug 20. */
async function createSummerListing(overrides = {}) {
  const provider = await createUser(server, { name: 'Maya Chen' });
  const listing = await createListing(provider, {
    availableFrom: '2027-05-15',
    availableTo: '2027-08-20',
    ...overrides,
  });
  const listingPath = `/listings/${listing.id}`;
  return {
    provider,
    listing,
    listingPath,
    getListing: () => provider.get(listingPath),
    bookDates: (state, dates) => createBooking(server, { state, provider, listing, ...dates }),
  };
}

describe('with letRemainingDates', () => {
  const createSplitListing = (overrides = {}) =>
    createSummerListing({ letRemainingDates: true, ...overrides });

  test.each(['accepted', 'paid_escrow'])(
    'a booking in %s leaves the other days open',
    async (state) => {
      const { bookDates, getListing } = await createSplitListing();
      await bookDates(state, MAY_AND_JUNE);
      expect(await getListing()).toMatchObject({
        status: 'active',
        spotsFilled: 0,
        spotsOpen: 1,
        openDates: julyOnDates,
      });
    },
  );

  test('a second stay from the next day fills the listing', async () => {
    const { bookDates, getListing } = await createSplitListing();
    await bookDates('paid_escrow', MAY_AND_JUNE);
    await bookDates('paid_escrow', JULY_ON);
    expect(await getListing()).toMatchObject({ status: 'filled', spotsFilled: 1, openDates: [] });
  });

  test('a request that shares one day with a paid stay is refused with its dates', async () => {
    const { listing, bookDates } = await createSplitListing();
    await bookDates('paid_escrow', MAY_AND_JUNE);
    const request = { listingId: listing.id, ...JULY_ON, startDate: '2027-06-30' };
    expect(
      (await (await createUser(server)).request('POST', '/bookings', request)).body,
    ).toMatchObject({
      reason: 'listing_full',
      message: expect.stringContaining('May 15 – Jun 30, 2027'),
    });
  });

  test('the listing fills on the day that its last open month gets too short', async () => {
    const { bookDates, getListing } = await createSplitListing();
    await bookDates('paid_escrow', JULY_ON);
    await setClockToDate(server, '2027-06-01');
    expect((await getListing()).openDates).toEqual([{ from: '2027-06-01', to: '2027-06-30' }]);
    await setClockToDate(server, '2027-06-02');
    expect(await getListing()).toMatchObject({ status: 'filled', spotsFilled: 1, openDates: [] });
  });

  test('with two spots, only the days that have two tenants are closed', async () => {
    const { bookDates, getListing } = await createSplitListing({ spotsTotal: 2 });
    await bookDates('paid_escrow', MAY_AND_JUNE);
    await bookDates('paid_escrow', { startDate: '2027-05-15', endDate: '2027-08-20' });
    expect(await getListing()).toMatchObject({
      spotsFilled: 1,
      spotsOpen: 1,
      openDates: julyOnDates,
    });
  });

  test('a cancellation opens its days again', async () => {
    const { bookDates, getListing } = await createSplitListing();
    const { path, tenant } = await bookDates('paid_escrow', MAY_AND_JUNE);
    await tenant.post(`${path}/cancel`);
    expect((await getListing()).openDates).toEqual([{ from: '2027-05-15', to: '2027-08-20' }]);
  });

  test('the date filter and the card use the open dates', async () => {
    const { bookDates } = await createSplitListing({ city: 'Austin, TX' });
    await bookDates('paid_escrow', MAY_AND_JUNE);
    const seeker = await createUser(server);
    const searchFrom = async (from) =>
      (await seeker.get(`/listings?city=Austin, TX&from=${from}&to=2027-08-20`)).items;
    expect(await searchFrom('2027-06-30')).toEqual([]);
    expect(await searchFrom('2027-07-01')).toMatchObject([{ openDates: julyOnDates }]);
  });

  test('the share page shows the open dates', async () => {
    const { listing, bookDates } = await createSplitListing();
    await bookDates('paid_escrow', MAY_AND_JUNE);
    expect(await (await fetch(listing.shareUrl)).text()).toContain('Jul 1 – Aug 20, 2027');
  });

  describe('and two stays back to back', () => {
    async function acceptBoth() {
      const summer = await createSplitListing();
      const first = await summer.bookDates('accepted', MAY_AND_JUNE);
      await summer.bookDates('accepted', JULY_ON);
      return { ...summer, first };
    }

    test('the database refuses one more day', async () => {
      const { first } = await acceptBoth();
      const update = server.database.execute(
        'UPDATE bookings SET end_date = end_date + 1 WHERE id = $1',
        [first.id],
      );
      await expect(update).rejects.toThrow('spots_within_total');
    });

    test('it cannot be switched off', async () => {
      const { provider, listingPath } = await acceptBoth();
      expect(
        await provider.request('PATCH', listingPath, { letRemainingDates: false }),
      ).toMatchObject({
        status: 409,
        body: { fields: { letRemainingDates: expect.any(String) } },
      });
    });
  });
});

describe('without letRemainingDates', () => {
  test('one paid stay fills the listing', async () => {
    const { bookDates, getListing } = await createSummerListing();
    await bookDates('paid_escrow', MAY_AND_JUNE);
    expect(await getListing()).toMatchObject({
      letRemainingDates: false,
      status: 'filled',
      openDates: [],
    });
  });

  test('a request that leaves a month offers it with its rent', async () => {
    const { provider, bookDates } = await createSummerListing();
    const { path } = await bookDates('requested', MAY_AND_JUNE);
    expect((await provider.get(path)).remainingDatesOffer).toEqual({
      dates: julyOnDates,
      rentCents: 1562_90,
      isRequired: false,
    });
  });

  test('a request that leaves less than a month has empty dates and no offer', async () => {
    const { provider, bookDates } = await createSummerListing();
    const { path } = await bookDates('requested', { ...MAY_AND_JUNE, endDate: '2027-07-31' });
    expect(await provider.get(path)).toMatchObject({
      emptyDates: [{ from: '2027-08-01', to: '2027-08-20' }],
      remainingDatesOffer: null,
    });
  });

  test('a request for the other days is accepted only together with switching it on', async () => {
    const { provider, bookDates, getListing } = await createSummerListing();
    const { path } = await bookDates('requested', JULY_ON);
    await bookDates('paid_escrow', MAY_AND_JUNE);
    expect((await provider.get(path)).remainingDatesOffer.isRequired).toBe(true);
    expect((await provider.request('POST', `${path}/accept`)).body.reason).toBe('listing_full');
    expect((await provider.post(`${path}/accept`, { letRemainingDates: true })).state).toBe(
      'accepted',
    );
    expect((await getListing()).letRemainingDates).toBe(true);
  });
});

describe('a request that can no longer be met', () => {
  test('is declined when two others pay for the two spots', async () => {
    const { bookDates } = await createSummerListing({ spotsTotal: 2 });
    const { path, tenant } = await bookDates('requested', JULY_ON);
    await bookDates('paid_escrow', JULY_ON);
    await bookDates('paid_escrow', JULY_ON);
    await server.runDueWork();
    expect(await tenant.get(path)).toMatchObject({ state: 'declined', closureCause: 'filled' });
    expect(await listAlertTitles(server, tenant)).toEqual(['No longer available']);
  });

  test.each([
    [{ status: 'archived' }, 'archived'],
    [{ availableTo: '2027-08-19' }, 'dates_moved'],
    [{ availableFrom: '2027-07-02' }, 'dates_moved'],
  ])('is declined after the edit %j', async (edit, closureCause) => {
    const { provider, listingPath, bookDates } = await createSummerListing();
    const { path, tenant } = await bookDates('requested', JULY_ON);
    await provider.patch(listingPath, edit);
    await server.runDueWork();
    expect(await tenant.get(path)).toMatchObject({ state: 'declined', closureCause });
  });

  test('is declined for both of a pair when one spot is left', async () => {
    const { provider, listing, listStates } = await createPairRequest(server);
    await createBooking(server, { state: 'paid_escrow', provider, listing });
    await server.runDueWork();
    expect(await listStates()).toEqual(['declined', 'declined']);
  });
});

describe('a request whose spot is only reserved', () => {
  async function reserveSpotForOther() {
    const { bookDates } = await createSummerListing();
    const request = await bookDates('requested', JULY_ON);
    const reservation = await bookDates('accepted', JULY_ON);
    await server.runDueWork();
    return { ...request, reservation };
  }

  test('stays open and says so', async () => {
    const fixture = await reserveSpotForOther();
    expect(await getBookingState(fixture)).toBe('requested');
    expect((await fixture.tenant.get(fixture.path)).status.label).toBe('Reserved for others');
  });

  test('awaits the provider only once the spot is free again', async () => {
    const { provider, reservation } = await reserveSpotForOther();
    const countRequests = async () => (await provider.get('/me/unread-counts')).requestCount;
    expect(await countRequests()).toBe(0);
    await reservation.tenant.post(`${reservation.path}/cancel`);
    await server.runDueWork();
    expect(await countRequests()).toBe(1);
  });
});
