import { randomUUID } from 'node:crypto';
import type { Swipe, SwipeTargetType } from '@semestay/contract/discovery';
import type { Context } from '../../server/src/context';
import { requireFound } from '../../server/src/refusal-error';
import { openThread } from '../../server/src/workflows/chat/open-thread';
import { storeMessageBatch } from '../../server/src/workflows/chat/store-message-batch';
import { recordSwipe } from '../../server/src/workflows/search/swipes';
import { inviteTeammate } from '../../server/src/workflows/people/teams/team-membership';
import { shiftContext, type DemoState } from './demo-state';
import { markInboxRead } from './mark-inbox-read';
import { pickCyclically } from './pick-cyclically';

const DAYS_BETWEEN_MESSAGES = 0.004;

interface MessageContent {
  body: string;
  listingId?: string;
}

export function likeTarget(
  context: Context,
  userId: string,
  targetType: SwipeTargetType,
  targetId: string,
): Promise<Swipe> {
  return recordSwipe(context, userId, {
    clientId: randomUUID(),
    targetType,
    targetId,
    direction: 'like',
  });
}

/** The two senders take turns, and each reads before replying. */
async function seedMessages(
  context: Context,
  threadId: string,
  senderIds: [string, string],
  contents: MessageContent[],
): Promise<void> {
  for (const [index, content] of contents.entries()) {
    const senderId = pickCyclically(senderIds, index);
    const message = { senderId, clientId: randomUUID(), threadId, ...content };
    if (index > 0) await markInboxRead(context, senderId);
    await storeMessageBatch(shiftContext(context, index * DAYS_BETWEEN_MESSAGES), [message]);
  }
}

async function seedMatch(
  context: Context,
  [firstId, secondId]: [string, string],
  contents: MessageContent[],
): Promise<void> {
  await likeTarget(context, firstId, 'user', secondId);
  const { match } = await likeTarget(context, secondId, 'user', firstId);
  await seedMessages(context, requireFound(match?.threadId), [firstId, secondId], contents);
}

export async function seedConversations({ context, users, listings }: DemoState): Promise<void> {
  const anaId = users.getId('Ana');
  const priyaId = users.getId('Priya');

  await seedMatch(
    shiftContext(context, -2),
    [priyaId, anaId],
    [
      { body: 'Hi Ana! Another early riser, finally.' },
      { body: 'Guilty. Are you looking near central campus too?' },
      { body: 'Yes, up to about $1,000. Want to team up and look for two spots?' },
      { body: 'Sure! How about this one?', listingId: listings.getId('Two rooms') },
      { body: 'Saved it too. That porch! 🌿' },
    ],
  );
  await inviteTeammate(shiftContext(context, -1.9), priyaId, anaId);
  await inviteTeammate(shiftContext(context, -1.9), anaId, priyaId);
  await markInboxRead(context, anaId);
  await seedMatch(
    shiftContext(context, -0.1),
    [users.getId('Imani'), anaId],
    [{ body: 'Hello! How do you feel about a foster cat now and then?' }],
  );

  // These likes are unanswered, so a right swipe by Ana makes a match.
  for (const name of ['Lucía', 'Dev', 'Zainab'])
    await likeTarget(context, users.getId(name), 'user', anaId);

  const inquiryContext = shiftContext(context, -1);
  const thread = await openThread(inquiryContext, anaId, listings.getId('Attic room'));
  await seedMessages(
    inquiryContext,
    thread.id,
    [anaId, users.getId('Hannah')],
    [
      { body: 'Hello Hannah, I arrive from Portugal in three weeks. Is bedding included?' },
      { body: 'It is, and towels too. Send a request when you are ready.' },
    ],
  );
}
