import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import { buildUserSummary, type UserSummaryRow } from './user-summary-row';

export interface BlockedUserRow {
  blockedUser: UserSummaryRow;
  createdAt: string;
}

/** A repeated block keeps its first time and snapshot. */
export async function insertBlock(
  database: Queryable,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  await database.execute(
    `INSERT INTO blocks (blocker_id, blocked_id, created_at, blocker_snapshot)
     VALUES ($1, $2, $3, snapshot_user($1, $2))
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId, now],
  );
}

/** Returns whether there was such a block. */
export async function deleteBlock(
  database: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
    [blockerId, blockedId],
  );
  return rowCount > 0;
}

export function selectBlockStatus(
  database: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<{ isBlocked: boolean }> {
  return database.queryRow(
    'SELECT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2) AS is_blocked',
    [blockerId, blockedId],
  );
}

export function selectBlockedUsers(
  database: Queryable,
  blockerId: string,
  beforeKey: TimeAndIdKey,
  rowLimit: number,
): Promise<BlockedUserRow[]> {
  return database.queryRows(
    `SELECT ${buildUserSummary('users', '$1')} AS blocked_user, blocks.created_at
     FROM blocks JOIN users ON users.id = blocked_id
     WHERE blocker_id = $1 AND (blocks.created_at, blocked_id) < ($2, $3)
     ORDER BY blocks.created_at DESC, blocked_id DESC
     LIMIT $4`,
    [blockerId, ...beforeKey, rowLimit],
  );
}

export async function canContactUser(
  database: Queryable,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    `SELECT FROM users
     WHERE id = $2 AND suspended_at IS NULL AND deleted_at IS NULL
       AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = $1 AND other_user_id = $2)`,
    [userId, otherUserId],
  );
  return rowCount > 0;
}
