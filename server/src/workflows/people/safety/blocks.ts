import type { Page, PageQuery, UserSummary } from '@semestay/contract/core';
import { safetyRefusals } from '@semestay/contract/safety';
import type { Context } from '../../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../../database/paging';
import {
  canContactUser,
  deleteBlock,
  insertBlock,
  selectBlockedUsers,
  selectBlockStatus,
} from '../../../queries/blocks';
import { RefusalError } from '../../../refusal-error';
import { preventAccountDeletion } from '../../accounts/lock-account';
import { toUserSummary } from '../../accounts/to-user-summary';
import { publishChange, relationshipResources } from '../../alerts/events/publish-change';

export async function blockUser(
  context: Context,
  userId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === userId) throw new RefusalError(safetyRefusals.ownAccount);
  await context.database.runTransaction(async (transaction) => {
    await preventAccountDeletion(transaction, [userId, blockedId]);
    await insertBlock(transaction, userId, blockedId, context.clock.now());
    await publishChange(context, transaction, [userId], relationshipResources);
  });
}

export function unblockUser(context: Context, userId: string, blockedId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    if (!(await deleteBlock(transaction, userId, blockedId))) return;
    // While the opposite block stands, nothing changes for the other user.
    const canContact = await canContactUser(transaction, userId, blockedId);
    const userIds = canContact ? [userId, blockedId] : [userId];
    await publishChange(context, transaction, userIds, relationshipResources);
  });
}

/** Reports only the caller's own block, never one against the caller. */
export function getBlockStatus(
  context: Context,
  userId: string,
  otherUserId: string,
): Promise<{ isBlocked: boolean }> {
  return selectBlockStatus(context.database, userId, otherUserId);
}

export async function listBlockedUsers(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<UserSummary>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const rows = await selectBlockedUsers(context.database, userId, beforeKey, limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.blockedUser.id],
    (row) => toUserSummary(context, row.blockedUser),
  );
}
