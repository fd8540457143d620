import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createBooking } from '../../support/bookings';
import { swipeListing } from '../../support/discovery';
import { createListing, listingInput, uploadPhoto } from '../../support/listings';
import { sendMessage } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

let provider;
let seeker;
beforeEach(async () => {
  [provider, seeker] = await Promise.all([createUser(server), createUser(server)]);
});

const postListing = (fields) =>
  provider.request('POST', '/listings', { ...listingInput, ...fields });
const getOwnListing = async () => (await provider.get('/me/listings')).items[0];
const fetchText = async (url) => (await fetch(url)).text();

describe('the home details', () => {
  const details = { bedrooms: 3, bathrooms: 1.5, housemateCount: 0, utilitiesCents: 62_50 };

  test('reach Detail and Compare', async () => {
    const listing = await createListing(provider, details);
    await swipeListing(seeker, listing);
    expect(await seeker.get(`/listings/${listing.id}`)).toMatchObject(details);
    expect(await seeker.get(`/me/saved-listings/${listing.id}`)).toMatchObject(details);
  });

  test.each([
    ['bedrooms', 1.5],
    ['bathrooms', 1.25],
    ['housemateCount', -1],
  ])('refuse %s = %s', async (field, value) => {
    expect((await postListing({ [field]: value })).body.fields).toHaveProperty(field);
  });
});

describe('dates with less than a month left', () => {
  const dates = { availableFrom: '2027-03-01', availableTo: '2027-04-29' };

  test('are refused in a new published listing', async () => {
    expect((await postListing(dates)).body.fields.availableTo).toContain('Less than a month');
  });

  test('keep a draft from being published', async () => {
    const { id } = await createListing(provider, { ...dates, status: 'draft' });
    const { body } = await provider.request('PATCH', `/listings/${id}`, { status: 'active' });
    expect(body.fields.availableTo).toContain('Less than a month');
  });

  test.each(['', '/flyer'])('close the page /l/:id%s', async (suffix) => {
    const { id, shareUrl } = await createListing(provider);
    await provider.patch(`/listings/${id}`, dates);
    const page = await fetchText(shareUrl + suffix);
    expect(page).toContain('og:title" content="This place is no longer available"');
    expect(page).not.toContain('spot open');
  });
});

describe('deleting', () => {
  test('removes a listing that was only saved and opened', async () => {
    const listing = await createListing(provider);
    await swipeListing(seeker, listing);
    await seeker.post('/threads', { listingId: listing.id });
    await seeker.get(`/listings/${listing.id}`);
    await provider.delete(`/listings/${listing.id}`);
    await server.runDueWork();
    expect(await getOwnListing()).toBeUndefined();
    expect((await seeker.get('/me/saved-listings')).items).toEqual([]);
  });

  test('makes its photos private', async () => {
    const listing = await createListing(provider, { photos: [await uploadPhoto(provider)] });
    await provider.delete(`/listings/${listing.id}`);
    expect((await fetch(listing.photos[0])).status).toBe(404);
  });

  test('is refused after a message', async () => {
    const listing = await createListing(provider);
    const thread = await seeker.post('/threads', { listingId: listing.id });
    await sendMessage(seeker, thread.id, 'Is this available?');
    expect((await provider.request('DELETE', `/listings/${listing.id}`)).body.reason).toBe(
      'listing_in_use',
    );
  });

  test('is refused after a request, even a declined one', async () => {
    const { listing } = await createBooking(server, { provider, state: 'declined' });
    expect((await provider.request('DELETE', `/listings/${listing.id}`)).status).toBe(409);
    expect(await getOwnListing()).toMatchObject({ isDeletable: false });
  });

  test('and a simultaneous request do not both succeed', async () => {
    const { id, availableFrom, availableTo } = await createListing(provider);
    const responses = await Promise.all([
      provider.request('DELETE', `/listings/${id}`),
      seeker.request('POST', '/bookings', {
        listingId: id,
        startDate: availableFrom,
        endDate: availableTo,
      }),
    ]);
    expect([
      [204, 404],
      [409, 200],
    ]).toContainEqual(responses.map(({ status }) => status));
  });
});

describe('the stats', () => {
  async function getStats() {
    await server.runDueWork();
    return (await getOwnListing()).stats;
  }

  test('count each other person who opened the listing once', async () => {
    const { id } = await createListing(provider);
    for (const user of [seeker, seeker, provider]) {
      await user.get(`/listings/${id}`);
      await server.runDueWork();
    }
    expect(await getStats()).toMatchObject({ viewerCount: 1 });
  });

  test("do not count a chat card's read", async () => {
    const { id } = await createListing(provider);
    await seeker.get(`/listings/${id}?purpose=preview`);
    expect(await getStats()).toMatchObject({ viewerCount: 0 });
  });

  test('count link visits, but not link previews', async () => {
    const { shareUrl } = await createListing(provider);
    for (const agent of [
      'Mozilla/5.0',
      'Mozilla/5.0',
      'WhatsApp/2.23',
      'Mozilla/5.0 (compatible; Discordbot/2.0)',
    ]) {
      await fetch(shareUrl, { headers: { 'User-Agent': agent } });
    }
    expect(await getStats()).toMatchObject({ linkVisitCount: 2 });
  });

  test('count saves, chats and requests, and name nobody', async () => {
    const { listing } = await createBooking(server, { provider });
    await swipeListing(seeker, listing);
    await seeker.get(`/listings/${listing.id}`);
    expect(await getStats()).toMatchObject({ saveCount: 1, chatCount: 1, requestCount: 1 });
    expect(JSON.stringify([await getOwnListing(), await provider.get('/me/export')])).not.toContain(
      seeker.id,
    );
  });
});

describe('for a visitor', () => {
  test('a cut-off share link is a page', async () => {
    const response = await fetch((await createListing(provider)).shareUrl.slice(0, -5));
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('The link may be incomplete');
  });

  test("the flyer keeps the provider's text as text and holds no address", async () => {
    const { shareUrl } = await createListing(provider, { title: '<b>Room', neighborhood: '<b>' });
    const page = await fetchText(`${shareUrl}/flyer`);
    expect(page).toContain('&lt;b&gt;Room');
    expect(page).not.toMatch(/<b>|Hill Street/);
  });

  test('a draft has no preview', async () => {
    const { id } = await createListing(provider, { status: 'draft' });
    expect((await server.api.request('GET', `/listings/${id}/preview`)).status).toBe(404);
  });
});
