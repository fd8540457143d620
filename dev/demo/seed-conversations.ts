import { randomUUID } from 'node:crypto';
import type { Swipe, SwipeTargetType } from '@semestay/contract/discovery';
import type { Context } from '../../server/src/context';
import { requireFound } from '../../server/src/refusal-error';
import { openThread } from '../../server/src/workflows/chat/open-thread';
import { storeMessageBatch } from '../../server/src/workflows/chat/store-message-batch';
import { recordSwipe } from '../../server/src/workflows/search/swipes';
import { inviteTeammate } from '../../server/src/workflows/people/teams/team-membership';
import type { DemoState } from './demo-state';
import { markInboxRead } from './mark-inbox-read';
import { pickCyclically } from './pick-cyclically';
import { shiftContext } from './timeline';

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

/** A chat about a listing, in which the seeker writes first. */
export function scheduleInquiry(
  { users, listings, timeline }: DemoState,
  { seekerName, listingTitle, day }: { seekerName: string; listingTitle: string; day: number },
  contents: MessageContent[],
): void {
  const seekerId = users.getId(seekerName);
  timeline.scheduleStep(day, async (context) => {
    const thread = await openThread(context, seekerId, listings.getId(listingTitle));
    await seedMessages(context, thread.id, [seekerId, thread.counterpart.id], contents);
  });
}

export function scheduleConversations(state: DemoState): void {
  const { users, listings, timeline } = state;
  const anaId = users.getId('Ana');
  const priyaId = users.getId('Priya');

  timeline.scheduleStep(-2, (context) =>
    seedMatch(
      context,
      [priyaId, anaId],
      [
        { body: 'Hi Ana! Another early riser, finally.' },
        { body: 'Guilty. Are you looking near central campus too?' },
        { body: 'Yes, up to about $1,000. Want to team up and look for two spots?' },
        { body: 'Sure! How about this one?', listingId: listings.getId('Burns Park') },
        { body: 'Saved it too. That porch! 🌿' },
      ],
    ),
  );
  timeline.scheduleStep(-1.9, async (context) => {
    await inviteTeammate(context, priyaId, anaId);
    await inviteTeammate(context, anaId, priyaId);
  });
  scheduleInquiry(state, { seekerName: 'Ana', listingTitle: 'Attic room', day: -1.6 }, [
    { body: 'Hello Hannah, I arrive from Portugal in three weeks. Is bedding included?' },
    { body: 'It is, and towels too. Here is the bus from the airport: https://bus.example.com' },
  ]);
  timeline.scheduleStep(-0.1, (context) =>
    seedMatch(
      context,
      [users.getId('Imani'), anaId],
      [{ body: 'Hello! How do you feel about a foster cat now and then?' }],
    ),
  );

  // These likes are unanswered, so a right swipe by Ana makes a match.
  for (const name of ['Lucía', 'Dev', 'Zainab']) {
    timeline.scheduleStep(0, (context) => likeTarget(context, users.getId(name), 'user', anaId));
  }
}
