import { randomUUID } from 'node:crypto';
import { createConversation, listHistory, storeMessages } from '../../support/chat';
import type { TestServer } from '../../support/test-server';

interface SocketCase {
  /** The refusal that a stranger gets, and that a member whom the other member blocked gets. */
  expectedReasons: { stranger: string[]; blockedMember: string[] };
  buildData: (ids: { threadId: string; messageId: string }) => Record<string, unknown>;
}

/** One row for each event that a client may send. */
export const socketCases: Record<string, SocketCase> = {
  'message:send': {
    expectedReasons: { stranger: ['not_found'], blockedMember: ['thread_closed'] },
    buildData: ({ threadId }) => ({ clientId: randomUUID(), threadId, body: 'Hello' }),
  },
  'message:read': {
    expectedReasons: { stranger: ['not_found'], blockedMember: [] },
    buildData: ({ threadId, messageId }) => ({ threadId, messageId }),
  },
  'connection:ping': {
    expectedReasons: { stranger: [], blockedMember: [] },
    buildData: () => ({}),
  },
};

/** A thread in which `recipient` has one unread message. */
export async function createSocketScenario(server: TestServer) {
  const { sender, recipient, threadId } = await createConversation(server);
  await storeMessages(server, sender, threadId, ['Hello']);
  const [message] = await listHistory(sender, threadId);
  return { sender, recipient, threadId, messageId: message.id };
}
