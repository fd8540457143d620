import { addCalendarDays } from '@semestay/contract/core';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { deleteUser } from '../../support/accounts';
import {
  createBooking,
  createEndedStay,
  setClockToDate,
  unscheduleBookings,
} from '../../support/bookings';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);
beforeEach(() => unscheduleBookings(server));

const reader = await createUser(server);
const review = { rating: 4, body: "Quiet <b>and</b> 100% clean, O'Test 🏠" };

function readReviewsAbout(user) {
  return reader.get(`/people/${user.id}/reviews`);
}

describe('who may write', () => {
  test.each(['cancelled', 'paid_escrow', 'released', 'refunded'] as const)(
    'refuses a review of a %s booking whose stay has not ended',
    async (state) => {
      const { path, tenant } = await createBooking(server, { state });
      const response = await tenant.request('POST', `${path}/reviews`, review);
      expect(response).toMatchObject({ status: 409, body: { reason: 'review_too_early' } });
    },
  );

  test('refuses a review before the last day of a stay that ends early', async () => {
    const { path, tenant, provider } = await createBooking(server, { state: 'released' });
    await tenant.post(`${path}/end/propose`);
    await provider.post(`${path}/end/agree`);
    expect(await tenant.get(`${path}/reviews`)).toMatchObject({ canWrite: false });
  });

  test('accepts a review after a dispute that outlasted the stay by 20 days', async () => {
    const { id, path, booking, tenant } = await createBooking(server, { state: 'disputed' });
    await setClockToDate(server, addCalendarDays(booking.endDate, 20));
    await server.database.execute("UPDATE bookings SET state = 'released' WHERE id = $1", [id]);
    await server.runDueWork();
    expect((await tenant.request('POST', `${path}/reviews`, review)).status).toBe(200);
  });

  test('refuses a second review by the same party', async () => {
    const { path, tenant } = await createEndedStay(server);
    await tenant.post(`${path}/reviews`, review);
    const response = await tenant.request('POST', `${path}/reviews`, { rating: 1 });
    expect(response).toMatchObject({ status: 409, body: { reason: 'review_already_written' } });
  });

  test('refuses a review once the window has closed', async () => {
    const { path, tenant } = await createEndedStay(server);
    await server.setClock((await tenant.get(`${path}/reviews`)).windowClosesAt);
    const response = await tenant.request('POST', `${path}/reviews`, review);
    expect(response).toMatchObject({ status: 409, body: { reason: 'review_window_closed' } });
  });

  test.each([0, 6, 4.5, '5'])('refuses the rating %j', async (rating) => {
    const { path, tenant } = await createBooking(server);
    const { body } = await tenant.request('POST', `${path}/reviews`, { rating });
    expect(body.fields).toEqual({ rating: 'Choose from 1 to 5 stars.' });
  });
});

describe('publishing', () => {
  test('hides a lone review from its subject and from the public', async () => {
    const { path, tenant, provider } = await createEndedStay(server);
    await tenant.post(`${path}/reviews`, review);
    expect(await provider.get(`${path}/reviews`)).toMatchObject({ receivedReview: null });
    expect(await readReviewsAbout(provider)).toMatchObject({
      items: [],
      reviewCount: 0,
      averageRating: null,
    });
  });

  test('publishes both reviews when they are written at the same moment', async () => {
    const { path, tenant, provider } = await createEndedStay(server);
    await Promise.all([
      tenant.post(`${path}/reviews`, review),
      provider.post(`${path}/reviews`, { rating: 5 }),
    ]);
    expect((await readReviewsAbout(provider)).items).toMatchObject([
      { ...review, authorRole: 'tenant' },
    ]);
    expect((await readReviewsAbout(tenant)).items).toMatchObject([
      { rating: 5, authorRole: 'provider' },
    ]);
  });

  test('publishes a lone review after 14 whole days in the zone of the listing', async () => {
    await server.setClock('2030-06-01T16:00:00Z');
    const { path, tenant, provider } = await createEndedStay(server);
    await tenant.post(`${path}/reviews`, review);
    await server.setClock('2030-07-15T03:50:00Z');
    expect((await readReviewsAbout(provider)).items).toEqual([]);
    await server.setClock('2030-07-15T04:00:00Z');
    expect((await readReviewsAbout(provider)).items).toMatchObject([review]);
  });

  test('averages all published ratings, not only the page', async () => {
    const provider = await createUser(server, { idStatus: 'verified' });
    for (const rating of [5, 2]) {
      const { path, tenant } = await createEndedStay(server, { provider });
      await tenant.post(`${path}/reviews`, { rating });
      await provider.post(`${path}/reviews`, review);
    }
    expect(await reader.get(`/people/${provider.id}/reviews?limit=1`)).toMatchObject({
      items: [{ rating: 2 }],
      reviewCount: 2,
      averageRating: 3.5,
    });
  });

  test('keeps the rating of a deleted author and erases the text', async () => {
    const { path, tenant, provider } = await createEndedStay(server);
    await provider.post(`${path}/deposit/return`);
    await tenant.post(`${path}/reviews`, review);
    await provider.post(`${path}/reviews`, review);
    await deleteUser(server, tenant);
    expect((await readReviewsAbout(provider)).items).toMatchObject([{ rating: 4, body: '' }]);
  });
});
