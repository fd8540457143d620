import { afterAll, describe, expect, test } from 'vitest';
import { createBooking, createPairRequest } from '../../support/bookings';
import { createThread } from '../../support/chat';
import { createListing } from '../../support/listings';
import { sendMessage } from '../../support/socket-client';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

const listIds = async (user, path) => (await user.get(path)).items.map((item) => item.id);

async function createProvider() {
  const user = await createUser(server, { lookingForRoommates: true });
  return { ...user, listingId: (await createListing(user)).id };
}

const blocker = await createProvider();
const blocked = await createProvider();
const threadId = await createThread(server, blocker, blocked);
await blocker.post('/blocks', { userId: blocked.id });

describe.each([
  ['the blocker', blocker, blocked],
  ['the blocked user', blocked, blocker],
])('%s', (_role, user, other) => {
  test("does not see the other's listing in the deck", async () => {
    expect(await listIds(user, '/listings')).not.toContain(other.listingId);
  });

  test('does not see the other in People', async () => {
    expect(await listIds(user, '/people')).not.toContain(other.id);
  });

  test('cannot message the other', async () => {
    expect((await sendMessage(user, threadId, 'Hello')).reason).toBe('thread_closed');
  });

  test("cannot request the other's listing", async () => {
    const request = { listingId: other.listingId, startDate: '2027-05-15', endDate: '2027-08-20' };
    expect((await user.request('POST', '/bookings', request)).body.reason).toBe('user_unavailable');
  });
});

test('a repeated block is listed once', async () => {
  await blocker.post('/blocks', { userId: blocked.id });
  expect(await listIds(blocker, '/blocks')).toEqual([blocked.id]);
});

test('the blocked user cannot remove the block', async () => {
  await blocked.delete(`/blocks/${blocker.id}`);
  expect(await blocker.get(`/blocks/${blocked.id}`)).toEqual({ isBlocked: true });
});

test('unblocking brings the listing back', async () => {
  const user = await createUser(server);
  await user.post('/blocks', { userId: blocked.id });
  await user.delete(`/blocks/${blocked.id}`);
  expect(await listIds(user, '/listings')).toContain(blocked.listingId);
});

test('a live booking stays visible to both parties', async () => {
  const { id, tenant, provider } = await createBooking(server, { state: 'paid_escrow' });
  await provider.post('/blocks', { userId: tenant.id });
  expect([await listIds(tenant, '/bookings'), await listIds(provider, '/bookings')]).toEqual([
    [id],
    [id],
  ]);
});

test('a provider cannot accept a pair that includes someone they blocked', async () => {
  const { provider, teammate, paths } = await createPairRequest(server);
  await provider.post('/blocks', { userId: teammate.id });
  const { body } = await provider.request('POST', `${paths[0]}/accept`);
  expect(body.message).toContain('You blocked someone in this request');
  expect((await provider.get(paths[0])).state).toBe('requested');
});

test('a user cannot block themself', async () => {
  const response = await blocker.request('POST', '/blocks', { userId: blocker.id });
  expect(response.body.reason).toBe('own_account');
});
