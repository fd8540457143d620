import type { IdentityStatus } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

interface IdentityRow {
  name: string;
  status: IdentityStatus;
  /** Set until the result of the latest check has been fully processed. */
  checkId: string | null;
}

export interface IdentityCheckKey {
  userId: string;
  checkId: string;
}

export function selectIdentity(database: Queryable, userId: string): Promise<IdentityRow> {
  return database.queryRow(
    `SELECT name, id_status AS status, check_id
     FROM users LEFT JOIN identity_checks ON user_id = id WHERE id = $1`,
    [userId],
  );
}

/** Does nothing when a simultaneous request has already started a check. */
export async function insertIdentityCheck(
  database: Queryable,
  { userId, checkId }: IdentityCheckKey,
  checkedName: string,
  nextPollAt: Date,
): Promise<void> {
  await database.execute(
    `WITH started AS (
       UPDATE users SET id_status = 'pending'
       WHERE id = $1 AND id_status IN ('none', 'failed') RETURNING id
     )
     INSERT INTO identity_checks (user_id, check_id, checked_name, next_poll_at)
     SELECT id, $2, $3, $4 FROM started
     ON CONFLICT (user_id) DO UPDATE SET check_id = $2, checked_name = $3, next_poll_at = $4`,
    [userId, checkId, checkedName, nextPollAt],
  );
}

/** Returns whether `status` was stored. A result for a name that has since changed is void. */
export async function saveIdentityResult(
  transaction: Queryable,
  { userId, checkId }: IdentityCheckKey,
  status: 'verified' | 'failed',
): Promise<boolean> {
  const user = await transaction.queryOptionalRow<{ idStatus: IdentityStatus }>(
    `UPDATE users SET id_status = CASE WHEN name = checked_name THEN $3::id_status ELSE 'none' END
     FROM identity_checks
     WHERE id = $1 AND user_id = $1 AND check_id = $2 AND id_status = 'pending'
     RETURNING id_status`,
    [userId, checkId, status],
  );
  return user?.idStatus === status;
}

export async function postponeIdentityCheck(
  database: Queryable,
  userId: string,
  nextPollAt: Date,
): Promise<void> {
  await database.execute('UPDATE identity_checks SET next_poll_at = $2 WHERE user_id = $1', [
    userId,
    nextPollAt,
  ]);
}

export async function deleteIdentityCheck(
  database: Queryable,
  { userId, checkId }: IdentityCheckKey,
): Promise<void> {
  await database.execute('DELETE FROM identity_checks WHERE user_id = $1 AND check_id = $2', [
    userId,
    checkId,
  ]);
}

export function selectDueIdentityChecks(
  database: Queryable,
  now: Date,
): Promise<IdentityCheckKey[]> {
  return database.queryRows(
    'SELECT user_id, check_id FROM identity_checks WHERE next_poll_at <= $1 ORDER BY next_poll_at',
    [now],
  );
}
