import { computeSignature } from '../../../../server/src/signatures';
import { createConversation, sendAlert } from '../../../support/chat';
import type { TestServer } from '../../../support/test-server';
import { createUser } from '../../../support/users';
import {
  ANY_USER,
  BOTH_PARTIES,
  defineCase,
  OWNER_ONLY,
  PUBLIC,
  type RouteCases,
} from '../route-case';
import { defineOwnDataCase, prepareListingRequest } from '../scenarios';

async function prepareThreadRequest(server: TestServer) {
  const { sender, recipient, threadId } = await createConversation(server);
  return { caller: sender, otherParty: recipient, id: threadId };
}

async function prepareUnsubscribe(server: TestServer) {
  const { id: userId } = await createUser(server);
  const signature = computeSignature(server.context, `unsubscribe-unread:${userId}`);
  return { caller: server.api, query: { userId, signature } };
}

export const chatCases: RouteCases = {
  'POST /threads': defineCase(ANY_USER, async (server) => {
    const { caller, id } = await prepareListingRequest(server);
    return { caller, body: { listingId: id } };
  }),
  'GET /threads': defineOwnDataCase(),
  'GET /threads/:id': defineCase(BOTH_PARTIES, prepareThreadRequest),
  'GET /threads/:id/messages': defineCase(BOTH_PARTIES, prepareThreadRequest),
  'GET /activity': defineOwnDataCase(),
  'POST /activity/:id/read': defineCase(OWNER_ONLY, async (server) => {
    const caller = await createUser(server);
    await sendAlert(server, caller);
    const { items } = await caller.get('/activity');
    return { caller, id: items[0].id };
  }),
  'POST /activity/read': defineOwnDataCase({ body: { path: '/stays' } }),
  'GET /me/unread-counts': defineOwnDataCase(),
  'GET /me/notification-settings': defineOwnDataCase(),
  'PATCH /me/notification-settings': defineOwnDataCase({ body: { match: false } }),
  'GET /unsubscribe/messages': defineCase(PUBLIC, prepareUnsubscribe),
  'POST /unsubscribe/messages': defineCase(PUBLIC, prepareUnsubscribe),
  'PUT /me/push-registration': defineOwnDataCase({ body: { pushId: 'device-1' } }),
};
