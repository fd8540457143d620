import type { InboundEventData } from '@semestay/contract/chat';
import type { Context } from '../../context';
import { selectMemberMessage } from '../../queries/messages';
import { advanceReadSequence } from '../../queries/thread-writes';
import { requireFound } from '../../refusal-error';

/** Marks `messageId` and all earlier messages as read, and tells both members if that is news. */
export async function markThreadRead(
  context: Context,
  userId: string,
  { threadId, messageId }: InboundEventData<'message:read'>,
): Promise<void> {
  const { sequence, counterpartId, isCounterpartBlocked } = requireFound(
    await selectMemberMessage(context.database, { threadId, messageId, userId }),
  );
  const readMark = { threadId, messageId, sequence, userId };
  const side = userId < counterpartId ? 'a' : 'b';
  const userIds = isCounterpartBlocked ? [userId] : [userId, counterpartId];

  await context.database.runTransaction(async (transaction) => {
    const hasAdvanced = await advanceReadSequence(transaction, readMark, side);
    if (!hasAdvanced) return;
    await context.userEventBus.publishEvents(transaction, [
      { userIds, frame: { event: 'message:read', data: readMark } },
    ]);
  });
}
