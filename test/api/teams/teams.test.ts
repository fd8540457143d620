import { afterAll, describe, expect, test } from 'vitest';
import { createListing } from '../../support/listings';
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

  test('alerts the invitee once when an invitation is withdrawn and repeated', async () => {
    const { path, inviter, invitee } = await createTeam(server, { isAccepted: false });
    await inviter.delete(path);
    await inviter.post('/teams', { userId: invitee.id });
    const titles = await listTitles(invitee, '/activity');
    expect(titles.filter((title) => title.includes('team'))).toEqual([
      'Ada Okafor wants to team up',
    ]);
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

  test('hides the team from a blocked member', async () => {
    const { path, inviter, invitee } = await createTeam(server);
    await inviter.post('/blocks', { userId: invitee.id });
    expect((await invitee.request('GET', path)).status).toBe(404);
  });
});
