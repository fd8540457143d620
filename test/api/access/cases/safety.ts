import { createConversation, listHistory, storeMessages } from '../../../support/chat';
import { ANY_USER, defineCase, OWNER_ONLY, type RouteCases } from '../route-case';
import { defineOwnDataCase, preparePersonRequest } from '../scenarios';

export const safetyCases: RouteCases = {
  'POST /blocks': defineCase(ANY_USER, async (server) => {
    const { caller, id } = await preparePersonRequest(server);
    return { caller, body: { userId: id } };
  }),
  'GET /blocks': defineOwnDataCase(),
  'GET /blocks/:userId': defineCase(ANY_USER, preparePersonRequest),
  'DELETE /blocks/:userId': defineCase(ANY_USER, preparePersonRequest),
  'GET /people/:id/reviews': defineCase(ANY_USER, preparePersonRequest),
  // The sender cannot report their own message.
  'POST /reports': defineCase({ ...OWNER_ONLY, otherParty: 400 }, async (server) => {
    const { sender, recipient, threadId } = await createConversation(server);
    await storeMessages(server, sender, threadId, ['Hello']);
    const [message] = await listHistory(recipient, threadId);
    return {
      caller: recipient,
      otherParty: sender,
      body: { targetType: 'message', targetId: message.id, reason: 'scam' },
    };
  }),
};
