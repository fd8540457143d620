import type { Page, PageQuery, UserSummary } from '@semestay/contract/core';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { selectBlockedUsers } from '../../queries/blocks';
import { toUserSummary } from '../users/to-user-summary';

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
