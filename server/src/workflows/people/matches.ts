import type { Page, PageQuery } from '@semestay/contract/core';
import type { Match } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { canContactUser } from '../../queries/blocks';
import {
  deleteMatch,
  findStoredMatch,
  insertMatch,
  selectMatch,
  selectMatches,
  type MatchRow,
} from '../../queries/matches';
import { changeSwipeToPass, lockSwipePair } from '../../queries/swipes';
import { updateThreadUnmatched } from '../../queries/thread-writes';
import { toUserSummary } from '../accounts/to-user-summary';
import { publishChange, relationshipResources } from '../alerts/events/publish-change';
import { notifyUser } from '../alerts/notify-user';
import { referToUser } from '../alerts/text-references';
import { ensureThread } from '../chat/open-thread';
import { removeTeam } from './teams/team-membership';

export function toMatch(context: Context, row: MatchRow): Match {
  return { listingId: null, ...row, counterpart: toUserSummary(context, row.counterpart) };
}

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
    title: `You matched with ${referToUser(counterpartId)}`,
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
  await updateThreadUnmatched(transaction, threadId, false);
  await announceMatch(context, transaction, userId, counterpartId);
  await announceMatch(context, transaction, counterpartId, userId);
}

/** Deletes the match of `memberIds` with its team, and closes its thread. Returns whether it existed. */
export async function removeMatch(
  transaction: Transaction,
  memberIds: [string, string],
): Promise<boolean> {
  const match = await findStoredMatch(transaction, memberIds);
  if (!match) return false;
  await removeTeam(transaction, memberIds);
  await deleteMatch(transaction, match.id);
  await updateThreadUnmatched(transaction, match.threadId, true);
  return true;
}

/** Raises no alert. It succeeds also when there is no match to end. */
export function endMatch(context: Context, userId: string, counterpartId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await lockSwipePair(transaction, userId, counterpartId);
    const memberIds: [string, string] = [userId, counterpartId];
    const wasMatched = await removeMatch(transaction, memberIds);
    // Also with no match, or the caller could tell a hidden match from an ended one.
    await changeSwipeToPass(transaction, userId, counterpartId);
    // No change event crosses a block.
    const canContact = await canContactUser(transaction, userId, counterpartId);
    const userIds = wasMatched && canContact ? memberIds : [userId];
    await publishChange(context, transaction, userIds, relationshipResources);
  });
}

export async function listMatches(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Match>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  return buildPage(
    await selectMatches(context.database, userId, beforeKey, limit + 1),
    limit,
    (row) => [row.createdAt, row.id],
    (row) => toMatch(context, row),
  );
}
