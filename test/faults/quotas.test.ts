import { limits } from '@semestay/contract/core';
import { afterAll, expect, test, vi } from 'vitest';
import { consumeQuota } from '../../server/src/workflows/operations/quotas';
import { advanceClock } from '../support/accounts';
import { createBooking } from '../support/bookings';
import {
  buildPhotoForm,
  createListing,
  generatePhoto,
  listingInput,
  uploadPhoto,
} from '../support/listings';
import { readRunbookSections, runRunbookSection } from '../support/runbook';
import { startTestServer } from '../support/test-server';
import { createUser } from '../support/users';

const server = await startTestServer({
  overrideServices: (services) => ({
    ...services,
    mailer: { ...services.mailer, sendMail: async () => undefined },
  }),
});
afterAll(server.stop);

const agent = await createUser(server);
const listings = [];
for (let count = 0; count <= limits.newChatsPerDay; count += 1)
  listings.push(await createListing(agent));

const dates = { startDate: '2027-05-15', endDate: '2027-08-20' };
const buildRefusal = (text: string) => ({
  status: 429,
  body: { reason: 'quota_exceeded', message: expect.stringContaining(text) },
});

async function createProviderAtQuota() {
  const provider = await createUser(server, { listingQuota: 1 });
  return { provider, listing: await createListing(provider) };
}

test('of 25 simultaneous new listings, 20 are stored', async () => {
  const provider = await createUser(server, { listingQuota: null });
  const responses = await Promise.all(
    Array.from({ length: 25 }, () => provider.request('POST', '/listings', listingInput)),
  );
  expect(responses.filter(({ status }) => status !== 200)).toMatchObject(
    Array(5).fill(buildRefusal('20 new listings')),
  );
});

test('an account has at most 50 active listings', async () => {
  await server.database.execute('UPDATE users SET active_listing_quota = NULL WHERE id = $1', [
    agent.id,
  ]);
  expect(await agent.request('POST', '/listings', listingInput)).toMatchObject(
    buildRefusal('50 active listings'),
  );
});

test('the daily quota opens again after 24 hours', async () => {
  const { provider } = await createProviderAtQuota();
  await advanceClock(server, 24 * 3600);
  expect(await createListing(provider, { status: 'draft' })).toMatchObject({ status: 'draft' });
});

test('publishing a draft counts against the active listings', async () => {
  const { provider } = await createProviderAtQuota();
  await advanceClock(server, 24 * 3600);
  const draft = await createListing(provider, { status: 'draft' });
  expect(
    await provider.request('PATCH', `/listings/${draft.id}`, { status: 'active' }),
  ).toMatchObject(buildRefusal('1 active listings'));
});

test('a listing can be edited at the quota', async () => {
  const { provider, listing } = await createProviderAtQuota();
  const changes = { title: 'Edited', status: 'active' };
  expect(await provider.patch(`/listings/${listing.id}`, changes)).toMatchObject(changes);
});

test("support raises an account's listing quota", async () => {
  const { provider } = await createProviderAtQuota();
  const section = readRunbookSections('moderation.md').get('Raising a listing quota');
  await runRunbookSection(server, section, { user_id: provider.id });
  expect(await createListing(provider)).toMatchObject({ status: 'active' });
});

test('requesting and cancelling one listing is refused the fourth time', async () => {
  const tenant = await createUser(server);
  const request = { listingId: listings[0].id, ...dates };
  for (let count = 0; count < 3; count += 1) {
    const { id } = await tenant.post('/bookings', request);
    await tenant.post(`/bookings/${id}/cancel`);
  }
  expect(await tenant.request('POST', '/bookings', request)).toMatchObject(
    buildRefusal('3 requests for one place'),
  );
});

test.each([
  [30, 'booking requests', '/bookings', (listingId) => ({ listingId, ...dates })],
  [50, 'new chats', '/threads', (listingId) => ({ listingId })],
  [30, 'reports', '/reports', (targetId) => ({ targetType: 'listing', targetId, reason: 'scam' })],
])('an account gets %i %s a day', async (maxCount, noun, path, buildBody) => {
  const user = await createUser(server);
  for (const { id } of listings.slice(0, maxCount)) await user.post(path, buildBody(id));
  expect(await user.request('POST', path, buildBody(listings[maxCount].id))).toMatchObject(
    buildRefusal(`${maxCount} ${noun}`),
  );
});

test('rewording a quota keeps its count', async () => {
  const quota = { name: 'reportsPerDay', maxCount: 1, subjectIds: [crypto.randomUUID()] };
  await consumeQuota(server.context, server.database, { ...quota, noun: 'reports' });
  await expect(
    consumeQuota(server.context, server.database, { ...quota, noun: 'complaints' }),
  ).rejects.toThrow('daily limit of 1 complaints');
});

async function createUserWithOnePhotoLeft() {
  const user = await createUser(server);
  const quota = { name: 'photosPerDay', noun: 'photos', subjectIds: [user.id] };
  for (let count = 0; count < 299; count += 1)
    await consumeQuota(server.context, server.database, quota);
  return user;
}

test('an account gets 300 photos a day', async () => {
  const user = await createUserWithOnePhotoLeft();
  await uploadPhoto(user);
  expect(await user.request('POST', '/media', buildPhotoForm(await generatePhoto()))).toMatchObject(
    buildRefusal('300 photos'),
  );
});

test('a photo that the disk could not store does not count', async () => {
  const user = await createUserWithOnePhotoLeft();
  const sendPhoto = async () =>
    (await user.request('POST', '/media', buildPhotoForm(await generatePhoto()))).status;
  vi.spyOn(server.context.fileStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  expect([await sendPhoto(), await sendPhoto()]).toEqual([503, 200]);
});

test('arrival instructions are saved without an alert past the quota', async () => {
  const { tenant, provider, path } = await createBooking(server, { state: 'paid_escrow' });
  const maxCount = limits.arrivalAlertsPerBookingPerDay;
  for (let count = 0; count <= maxCount; count += 1) {
    await provider.put(`${path}/arrival-instructions`, { door: `Code ${count}` });
  }
  const alertCount = await server.database.execute(
    "SELECT FROM alerts WHERE user_id = $1 AND title = 'New arrival instructions'",
    [tenant.id],
  );
  expect(alertCount).toBe(maxCount);
  expect((await tenant.get(path)).arrivalInstructions.door).toBe(`Code ${maxCount}`);
});
