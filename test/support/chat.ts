import { randomUUID } from 'node:crypto';
import { notifyUser, type NewAlert } from '../../server/src/workflows/alerts/notify-user';
import { ensureThread } from '../../server/src/workflows/chat/open-thread';
import { storeMessageBatch } from '../../server/src/workflows/chat/store-message-batch';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';
import { createUser, type TestUser } from './users';

export function createThread(server: TestServer, first: TestUser, second: TestUser) {
  return ensureThread(server.context, server.database, {
    memberIds: [first.id, second.id],
    listingId: null,
  });
}

/** Two new users who share a thread. */
export async function createConversation(server: TestServer) {
  const sender = await createUser(server, { name: 'Sam Rivera' });
  const recipient = await createUser(server, { name: 'Priya Nair' });
  return { sender, recipient, threadId: await createThread(server, sender, recipient) };
}

/** Stores messages without a socket. */
export function storeMessages(
  server: TestServer,
  sender: TestUser,
  threadId: string,
  bodies: string[],
) {
  return storeMessageBatch(
    server.context,
    bodies.map((body) => ({ senderId: sender.id, clientId: randomUUID(), threadId, body })),
  );
}

export function buildNumberedBodies(count: number, prefix = 'Message') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

/** Every message of the thread, oldest first, read page by page. */
export async function listHistory(user: ApiClient, threadId: string) {
  const messages = [];
  let cursor = '';
  do {
    const page = await user.get(`/threads/${threadId}/messages?cursor=${cursor}`);
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages.reverse();
}

export async function listBodies(user: ApiClient, threadId: string) {
  return (await listHistory(user, threadId)).map((message) => message.body);
}

export function sendAlert(server: TestServer, user: TestUser, overrides: Partial<NewAlert> = {}) {
  return server.database.runTransaction((transaction) =>
    notifyUser(server.context, transaction, {
      userId: user.id,
      key: randomUUID(),
      category: 'booking',
      title: 'Request accepted',
      body: 'Sign the agreement by Apr 4.',
      path: '/stays',
      ...overrides,
    }),
  );
}
