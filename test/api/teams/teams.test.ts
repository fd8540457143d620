import { afterAll, describe, expect, test } from 'vitest';
import { swipePerson } from '../../support/discovery';
import { createListing } from '../../support/listings';
import { sendMessage } from '../../support/socket-client';
import { createMatchedPair, createTeam, saveListingForAll } from '../../support/teams';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

const provider = await createUser(server);

async function listTitles(user, path) {
  const { items } = await user.get(path);
  return items.map((item) => item.title);
}

describe('inviting', () => {
  test('refuses an invitation without a match', async () => {
    const stranger = await createUser(server);
    const response = await stranger.request('POST', '/teams', { userId: provider.id });
    expect(response).toMatchObject({ status: 409, body: { reason: 'not_matched' } });
  });

  test('shows each member their own side of an invitation', async () => {
    const { path, inviter, invitee } = await createTeam(server, { isAccepted: false });
    expect(await inviter.get(path)).toMatchObject({
      status: 'invite_sent',
      teammate: { id: invitee.id },
    });
    expect(await invitee.get(path)).toMatchObject({
      status: 'invite_received',
      teammate: { id: inviter.id },
    });
  });

  test('refuses to let the inviter accept', async () => {
    const { path, inviter } = await createTeam(server, { isAccepted: false });
    expect((await inviter.request('POST', `${path}/accept`)).status).toBe(403);
  });

  test('forms one team from two simultaneous opposite invitations', async () => {
    const { inviter, invitee } = await createMatchedPair(server);
    await Promise.all([
      inviter.post('/teams', { userId: invitee.id }),
      invitee.post('/teams', { userId: inviter.id }),
    ]);
    expect((await inviter.get('/teams')).items).toMatchObject([{ status: 'active' }]);
  });

  test('removes the alert of a withdrawn invitation', async () => {
    const { path, inviter, invitee } = await createTeam(server, { isAccepted: false });
    await inviter.delete(path);
    expect(await listTitles(invitee, '/activity')).not.toContain('Ada Okafor wants to team up');
  });

  test('alerts the invitee to a second invitation on the same day', async () => {
    const { path, inviter, invitee } = await createTeam(server, { isAccepted: false });
    await invitee.post('/activity/read', { path: '/teams' });
    await invitee.delete(path);
    await inviter.post('/teams', { userId: invitee.id });
    const [newestAlert] = (await invitee.get('/activity')).items;
    expect(newestAlert).toMatchObject({ title: 'Ada Okafor wants to team up', isRead: false });
  });

  test('refuses a sixth invitation to one person in a day', async () => {
    const { inviter, invitee } = await createMatchedPair(server);
    const body = { userId: invitee.id };
    for (let count = 0; count < 5; count += 1) {
      await inviter.delete(`/teams/${(await inviter.post('/teams', body)).id}`);
    }
    expect((await inviter.request('POST', '/teams', body)).status).toBe(429);
  });

  test('finds the team by the teammate', async () => {
    const { id, inviter, invitee } = await createTeam(server);
    expect(await inviter.get(`/people/${invitee.id}/team`)).toMatchObject({
      isMatched: true,
      team: { id, status: 'active' },
    });
  });
});

describe('listings that both saved', () => {
  test('leaves out a listing that only one member saved', async () => {
    const { path, inviter, invitee } = await createTeam(server);
    const sharedListing = await createListing(provider, { title: 'Saved by both' });
    const privateListing = await createListing(provider, { title: 'Saved by one' });
    await saveListingForAll([inviter, invitee], sharedListing.id);
    await saveListingForAll([invitee], privateListing.id);
    expect(await listTitles(inviter, `${path}/listings`)).toEqual(['Saved by both']);
  });

  test('shows none before the invitation is accepted', async () => {
    const { path, inviter, invitee } = await createTeam(server, { isAccepted: false });
    await saveListingForAll([inviter, invitee], (await createListing(provider)).id);
    expect(await listTitles(inviter, `${path}/listings`)).toEqual([]);
  });

  test('leaves out an archived listing', async () => {
    const { path, inviter, invitee } = await createTeam(server);
    const listing = await createListing(provider);
    await saveListingForAll([inviter, invitee], listing.id);
    await provider.patch(`/listings/${listing.id}`, { status: 'archived' });
    expect(await listTitles(inviter, `${path}/listings`)).toEqual([]);
  });

  test('continues from a cursor', async () => {
    const { path, inviter, invitee } = await createTeam(server);
    for (const title of ['First', 'Second', 'Third']) {
      await saveListingForAll([inviter, invitee], (await createListing(provider, { title })).id);
    }
    const { nextCursor } = await inviter.get(`${path}/listings?limit=2`);
    expect(await listTitles(inviter, `${path}/listings?cursor=${nextCursor}`)).toEqual(['First']);
  });

  test('answers a stranger with 404', async () => {
    const { path } = await createTeam(server);
    expect((await provider.request('GET', `${path}/listings`)).status).toBe(404);
  });
});

describe('ending a team', () => {
  test('removes the team for the other member too', async () => {
    const { path, inviter, invitee } = await createTeam(server);
    await invitee.delete(path);
    expect((await inviter.get('/teams')).items).toEqual([]);
  });

  test('tells the remaining member', async () => {
    const { path, inviter, invitee } = await createTeam(server);
    await invitee.delete(path);
    expect(await listTitles(inviter, '/activity')).toContain('Lena Fischer left your team');
  });

  test('tells an invitee who accepted during the withdrawal', async () => {
    const { path, inviter, invitee } = await createTeam(server, { isAccepted: false });
    const [acceptance] = await Promise.all([
      invitee.request('POST', `${path}/accept`),
      inviter.delete(path),
    ]);
    const titles = await listTitles(invitee, '/activity');
    expect(titles.includes('Ada Okafor left your team')).toBe(acceptance.status === 200);
  });

  test('hides the team from a blocked member', async () => {
    const { path, inviter, invitee } = await createTeam(server);
    await inviter.post('/blocks', { userId: invitee.id });
    expect((await invitee.request('GET', path)).status).toBe(404);
  });
});

describe('a match that a block hides', () => {
  async function createHiddenMatch() {
    const { inviter: user, invitee: blocker } = await createTeam(server);
    await blocker.post('/blocks', { userId: user.id });
    return { user, blocker };
  }

  test('stays ended, with its team, once the block is lifted', async () => {
    const { user, blocker } = await createHiddenMatch();
    await user.delete(`/people/${blocker.id}/match`);
    await blocker.delete(`/blocks/${user.id}`);
    expect((await user.get('/matches')).items).toEqual([]);
    expect((await user.get('/teams')).items).toEqual([]);
  });

  test('ends when its like is undone, with no refusal that would reveal the block', async () => {
    const { user, blocker } = await createHiddenMatch();
    await user.delete(`/swipes/${blocker.id}`);
    await blocker.delete(`/blocks/${user.id}`);
    expect((await user.get('/matches')).items).toEqual([]);
  });
});

test('unmatching withdraws the like also after the other person unmatched', async () => {
  const { inviter: user, invitee: counterpart } = await createMatchedPair(server);
  await counterpart.delete(`/people/${user.id}/match`);
  await user.delete(`/people/${counterpart.id}/match`);
  expect(await user.get(`/swipes/${counterpart.id}`)).toEqual({ isLiked: false });
});

describe('unmatching', async () => {
  const { inviter: user, invitee: counterpart } = await createTeam(server);
  const [{ threadId }] = (await user.get('/matches')).items;
  const unmatch = () => user.request('DELETE', `/people/${counterpart.id}/match`);
  await unmatch();

  test.each(['/matches', '/teams'])('empties %s for the other person too', async (path) => {
    expect((await counterpart.get(path)).items).toEqual([]);
  });

  test('closes the thread', async () => {
    expect(await sendMessage(counterpart, threadId, 'Hello?')).toMatchObject({
      reason: 'thread_closed',
    });
  });

  test('can be repeated', async () => {
    expect((await unmatch()).status).toBe(204);
  });

  test('is not reversed by a new like from the other person', async () => {
    expect(await swipePerson(counterpart, user)).not.toHaveProperty('match');
  });

  test('is reversed, with its thread, by a new like from the one who unmatched', async () => {
    await swipePerson(user, counterpart);
    expect(await counterpart.get(`/threads/${threadId}`)).toMatchObject({ canSend: true });
  });
});
