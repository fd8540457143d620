import { afterAll, describe, expect, test } from 'vitest';
import { referToListing } from '../../../server/src/workflows/alerts/text-references';
import { createUserWithPassword, TEST_PASSWORD } from '../../support/accounts';
import { createBooking } from '../../support/bookings';
import { createConversation, sendAlert } from '../../support/chat';
import { createListing, generatePhoto, uploadPhoto } from '../../support/listings';
import { queryAsSupport, readRunbookSections, runRunbookSection } from '../../support/runbook';
import { sendMessage } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);
const sections = readRunbookSections('moderation.md');
const seeker = await createUser(server);

const runSection = (heading, variables?) =>
  runRunbookSection(server, sections.get(heading), variables);
const listDeckIds = async () => (await seeker.get('/listings?limit=50')).items.map(({ id }) => id);
const listReports = (targetId) =>
  queryAsSupport(server, `SELECT * FROM support.open_reports WHERE target_id = '${targetId}'`);
const reportListing = (targetId, details) =>
  seeker.post('/reports', { targetType: 'listing', targetId, reason: 'scam', details });

async function createProvider() {
  const provider = await createUserWithPassword(server);
  const listing = await createListing(provider);
  return { provider, listing, variables: { user_id: provider.id, listing_id: listing.id } };
}

describe('a report', () => {
  test('keeps the text that was reported after an edit', async () => {
    const { provider, listing } = await createProvider();
    await reportListing(listing.id, '');
    await provider.patch(`/listings/${listing.id}`, { title: 'Another title' });
    expect(await listReports(listing.id)).toMatchObject([
      { content: expect.stringContaining(listing.title) },
    ]);
  });

  test('that is repeated keeps each explanation once, in one row', async () => {
    const { listing } = await createProvider();
    for (const details of ['First', 'Second', 'Second']) await reportListing(listing.id, details);
    expect(await listReports(listing.id)).toMatchObject([{ details: 'First\nSecond' }]);
  });

  test('that is repeated after an edit keeps both texts', async () => {
    const { provider, listing } = await createProvider();
    await reportListing(listing.id, '');
    await provider.patch(`/listings/${listing.id}`, { description: 'Wire the deposit.' });
    await reportListing(listing.id, '');
    expect(await listReports(listing.id)).toMatchObject([
      { content: `${listing.title}: ${listing.description}\n${listing.title}: Wire the deposit.` },
    ]);
  });

  test('leaves the view once it is closed', async () => {
    const { listing } = await createProvider();
    await reportListing(listing.id, '');
    const [report] = await listReports(listing.id);
    await runSection('Reports', report);
    expect(await listReports(listing.id)).toEqual([]);
  });

  test("loses a deleted account's text once it is closed", async () => {
    const { provider, listing } = await createProvider();
    await reportListing(listing.id, 'A copy');
    await provider.delete('/me', { password: TEST_PASSWORD });
    const [report] = await listReports(listing.id);
    await runSection('Reports', report);
    expect(
      await server.database.queryRow('SELECT * FROM reports WHERE id = $1', [report.report_id]),
    ).toMatchObject({ content: '', details: 'A copy' });
  });
});

describe('a reported chat photo', () => {
  async function reportChatPhoto() {
    const { sender, recipient, threadId } = await createConversation(server);
    const { id } = await sendMessage(sender, threadId, '', { photoUrl: await uploadPhoto(sender) });
    await recipient.post('/reports', {
      targetType: 'message',
      targetId: id,
      reason: 'scam',
      details: '',
    });
    const [report] = await listReports(id);
    return { sender, report, photoUrl: new URL(report.photo_paths[0], server.url) };
  }

  test('opens for support', async () => {
    const { report, photoUrl } = await reportChatPhoto();
    expect(report.content).toBe('[Photo]');
    expect((await fetch(photoUrl)).status).toBe(200);
  });

  test('is private again once the report is closed', async () => {
    const { report, photoUrl } = await reportChatPhoto();
    await runSection('Reports', report);
    expect((await fetch(photoUrl)).status).toBe(404);
  });

  test("gives no access to the sender's other photos", async () => {
    const { sender, photoUrl } = await reportChatPhoto();
    photoUrl.pathname = new URL(await uploadPhoto(sender)).pathname;
    expect((await fetch(photoUrl)).status).toBe(404);
  });
});

test("support sees a listing that reuses another provider's photo", async () => {
  const photo = await generatePhoto();
  const listingIds = [];
  for (const provider of [await createUser(server), await createUser(server)]) {
    listingIds.push(
      (await createListing(provider, { photos: [await uploadPhoto(provider, photo)] })).id,
    );
  }
  await server.runDueWork();
  const [flags] = await runSection('Reused photos');
  expect(flags).toMatchObject([{ original_listing_id: listingIds[0], listing_id: listingIds[1] }]);
});

describe('a listing that is taken down', async () => {
  const { provider, listing, variables } = await createProvider();
  const { tenant } = await createBooking(server, { provider, listing, state: 'requested' });
  await runSection('Taking a listing down', variables);
  const publishListing = () =>
    provider.request('PATCH', `/listings/${listing.id}`, { status: 'active' });

  test('leaves the deck', async () => {
    expect(await listDeckIds()).not.toContain(listing.id);
  });

  test('raises an alert for its provider', async () => {
    const titles = (await provider.get('/activity')).items.map(({ title }) => title);
    expect(titles).toContain('Your listing was taken down');
  });

  test.each([
    ['a seeker', 'Unavailable listing', seeker],
    ['its tenant', listing.title, tenant],
    ['its provider', listing.title, provider],
  ])('is named in the Activity of %s as %j', async (_reader, expectedBody, user) => {
    await sendAlert(server, user, { body: referToListing(listing.id) });
    expect((await user.get('/activity')).items.map(({ body }) => body)).toContain(expectedBody);
  });

  test('can be published only after it is restored', async () => {
    expect((await publishListing()).status).toBe(409);
    await runSection('Restoring a listing', variables);
    expect((await publishListing()).status).toBe(200);
  });
});

describe('a suspended account', async () => {
  const { provider, listing, variables } = await createProvider();
  await runSection('Suspending an account', variables);
  const signIn = () =>
    server.api.request('POST', '/auth/login', { email: provider.email, password: TEST_PASSWORD });

  test('is signed out', async () => {
    await expect.poll(async () => (await provider.request('GET', '/me')).status).toBe(401);
  });

  test('has no listing in the deck', async () => {
    expect(await listDeckIds()).not.toContain(listing.id);
  });

  test('can sign in only after it is reinstated', async () => {
    expect((await signIn()).body.reason).toBe('account_suspended');
    await runSection('Reinstating an account', variables);
    expect((await signIn()).status).toBe(200);
  });
});
