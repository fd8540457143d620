import { afterAll, describe, expect, test } from 'vitest';
import { createBooking } from '../../support/bookings';
import { createListing, listingInput, uploadPhoto } from '../../support/listings';
import { sendMessage } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

describe('a client cannot set', () => {
  test('its idStatus or badges', async () => {
    const user = await createUser(server);
    await user.patch('/me', {
      idStatus: 'verified',
      confirmedSchool: 'MIT',
      badges: { idVerified: true },
    });
    expect(await user.get('/me')).toMatchObject({
      idStatus: 'none',
      badges: { idVerified: false, confirmedSchool: null },
    });
  });

  test("a new listing's spotsFilled or provider", async () => {
    const [provider, other] = [await createUser(server), await createUser(server)];
    const listing = await createListing(provider, { spotsFilled: 1, providerId: other.id });
    expect(listing).toMatchObject({ spotsFilled: 0, providerId: provider.id });
  });

  test('spotsFilled in an edit', async () => {
    const { provider, listing } = await createBooking(server, { state: 'paid_escrow' });
    expect(await provider.patch(`/listings/${listing.id}`, { spotsFilled: 0 })).toMatchObject({
      spotsFilled: 1,
      status: 'filled',
    });
  });

  test("a booking's state or amounts", async () => {
    const listing = await createListing(await createUser(server));
    const tenant = await createUser(server);
    const booking = await tenant.post('/bookings', {
      listingId: listing.id,
      startDate: '2027-05-15',
      endDate: '2027-08-20',
      state: 'paid_escrow',
      rentCents: 1,
      depositCents: 0,
    });
    expect(booking).toMatchObject({ state: 'requested', rentCents: 950_00, depositCents: 500_00 });
  });

  test('the amount of a charge', async () => {
    const { id, path, tenant } = await createBooking(server, { state: 'signed' });
    const response = await tenant.request('POST', `${path}/charge`, { amountCents: 1 });
    expect(response).toMatchObject({ status: 409, body: { reason: 'terms_changed' } });
    expect(await server.listProcessorRecords(id)).toEqual([]);
  });
});

const uploader = await createUser(server);
const publishedListing = await createListing(uploader, { photos: [await uploadPhoto(uploader)] });

describe.each([
  ["another user's private upload", await uploadPhoto(uploader)],
  ["another user's public photo", publishedListing.photos[0]],
  ['an outside URL', 'https://photos.example/room.jpg'],
])('%s is refused', async (_description, photoUrl) => {
  const { tenant, path, listing } = await createBooking(server, {
    state: 'paid_escrow',
    startDate: '2027-04-01',
  });

  test.each([
    ['on a profile', 'PATCH', '/me', { photoUrl }],
    ['on a listing', 'POST', '/listings', { ...listingInput, photos: [photoUrl] }],
    ['in a dispute', 'POST', `${path}/dispute`, { details: 'No window.', photos: [photoUrl] }],
    [
      'in the room record',
      'POST',
      `${path}/condition-photos`,
      { phase: 'move_in', photos: [photoUrl] },
    ],
  ])('%s', async (_usage, method, requestPath, body) => {
    expect((await tenant.request(method, requestPath, body)).body.reason).toBe('photo_not_owned');
  });

  test('in a chat', async () => {
    const thread = await tenant.post('/threads', { listingId: listing.id });
    expect((await sendMessage(tenant, thread.id, '', { photoUrl })).reason).toBe('photo_not_owned');
  });
});
