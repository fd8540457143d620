import { randomUUID } from 'node:crypto';
import type { Swipe, SwipeTargetType } from '@semestay/contract/discovery';
import type { Context } from '../../server/src/context';
import { requireFound } from '../../server/src/refusal-error';
import { openThread } from '../../server/src/workflows/chat/open-thread';
import { storeMessageBatch } from '../../server/src/workflows/chat/store-message-batch';
import { recordSwipe } from '../../server/src/workflows/discovery/record-swipe';
import { inviteTeammate } from '../../server/src/workflows/teams/invite-teammate';
import { shiftContext, type DemoState } from './demo-state';
import { pickCyclically } from './pick-cyclically';

const DAYS_BETWEEN_MESSAGES = 0.004;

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

/** The two senders take turns. */
async function seedMessages(
  context: Context,
  threadId: string,
  senderIds: [string, string],
  bodies: string[],
): Promise<void> {
  for (const [index, body] of bodies.entries()) {
    const message = {
      senderId: pickCyclically(senderIds, index),
      clientId: randomUUID(),
      threadId,
      body,
    };
    await storeMessageBatch(shiftContext(context, index * DAYS_BETWEEN_MESSAGES), [message]);
  }
}

async function seedMatch(
  context: Context,
  [firstId, secondId]: [string, string],
  bodies: string[],
): Promise<void> {
  await likeTarget(context, firstId, 'user', secondId);
  const { match } = await likeTarget(context, secondId, 'user', firstId);
  await seedMessages(context, requireFound(match?.threadId), [firstId, secondId], bodies);
}

export async function seedConversations({ context, users, listings }: DemoState): Promise<void> {
  const anaId = users.getId('Ana');
  const priyaId = users.getId('Priya');

  await seedMatch(
    shiftContext(context, -2),
    [priyaId, anaId],
    [
      'Hi Ana! Another early riser, finally.',
      'Guilty. Are you looking near central campus too?',
      'Yes, up to about $1,000. Shall we team up and look for two spots?',
      'Let’s do it. I saved the house in Burns Park.',
      'Saved it too. That porch! 🌿',
    ],
  );
  await inviteTeammate(shiftContext(context, -1.9), priyaId, anaId);
  await inviteTeammate(shiftContext(context, -1.9), anaId, priyaId);
  await seedMatch(
    shiftContext(context, -0.1),
    [users.getId('Imani'), anaId],
    ['Hello! How do you feel about a foster cat now and then?'],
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
      'Hello Hannah, I arrive from Portugal in three weeks. Is bedding included?',
      'It is, and towels too. Send a request when you are ready.',
    ],
  );
}
