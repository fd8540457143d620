import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { insertMatch, selectMatch } from '../../queries/matches';
import { notifyUser } from '../alerts/notify-user';
import { ensureThread } from '../chat/ensure-thread';

async function announceMatch(
  context: Context,
  transaction: Transaction,
  userId: string,
  counterpartId: string,
): Promise<void> {
  const match = await selectMatch(transaction, userId, counterpartId);
  if (!match) return;
  await notifyUser(context, transaction, {
    userId,
    key: `match:${match.id}`,
    category: 'match',
    title: `You matched with ${match.counterpart.name || 'someone new'}`,
    body: 'You liked each other. Say hello.',
    path: `/chat/${match.threadId}`,
  });
}

/** Gives two users their one match and its thread, and alerts each of them once. */
export async function createMatch(
  context: Context,
  transaction: Transaction,
  userId: string,
  counterpartId: string,
): Promise<void> {
  const memberIds: [string, string] = [userId, counterpartId];
  const threadId = await ensureThread(context, transaction, { memberIds, listingId: null });
  await insertMatch(transaction, memberIds, threadId, context.clock.now());
  await announceMatch(context, transaction, userId, counterpartId);
  await announceMatch(context, transaction, counterpartId, userId);
}
