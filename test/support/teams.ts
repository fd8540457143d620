import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server';
import { createUser, type TestUser } from './users';

function likeTarget(user: TestUser, targetType: 'user' | 'listing', targetId: string) {
  return user.post('/swipes', { clientId: randomUUID(), targetType, targetId, direction: 'like' });
}

export async function saveListingForAll(users: TestUser[], listingId: string) {
  await Promise.all(users.map((user) => likeTarget(user, 'listing', listingId)));
}

export async function createMatchedPair(server: TestServer) {
  const inviter = await createUser(server, { name: 'Ada Okafor', lookingForRoommates: true });
  const invitee = await createUser(server, { name: 'Lena Fischer', lookingForRoommates: true });
  await likeTarget(inviter, 'user', invitee.id);
  await likeTarget(invitee, 'user', inviter.id);
  return { inviter, invitee };
}

export async function createTeam(server: TestServer, { isAccepted = true } = {}) {
  const { inviter, invitee } = await createMatchedPair(server);
  const { id } = await inviter.post('/teams', { userId: invitee.id });
  if (isAccepted) await invitee.post(`/teams/${id}/accept`);
  return { id: id as string, path: `/teams/${id}`, inviter, invitee };
}
