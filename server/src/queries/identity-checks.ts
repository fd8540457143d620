import type { IdentityStatus } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

interface IdentityCheckKey {
  userId: string;
  checkId: string;
}

export interface IdentityCheck extends IdentityCheckKey {
  startedAt: string;
}

interface IdentityRow {
  name: string;
  status: IdentityStatus;
  /** Set until the result of the latest check has been fully processed. */
  check: IdentityCheck | null;
}

export function getIdentity(database: Queryable, userId: string): Promise<IdentityRow> {
  return database.queryRow(
    `SELECT name, id_status AS status,
       (SELECT json_build_object(
          'userId', user_id, 'checkId', check_id, 'startedAt', format_instant(started_at))
        FROM identity_checks WHERE user_id = $1) AS "check"
     FROM users WHERE id = $1`,
    [userId],
  );
}

/** Does nothing when a simultaneous request has already started a check. */
export async function insertIdentityCheck(
  database: Queryable,
  check: IdentityCheck & { checkedName: string; nextPollAt: Date },
): Promise<void> {
  await database.execute(
    `WITH started AS (
       UPDATE users SET id_status = 'pending'
       WHERE id = $1 AND id_status IN ('none', 'failed') RETURNING id
     )
     INSERT INTO identity_checks (user_id, check_id, checked_name, next_poll_at, started_at)
     SELECT id, $2, $3, $4, $5 FROM started
     ON CONFLICT (user_id) DO UPDATE
       SET check_id = $2, checked_name = $3, next_poll_at = $4, started_at = $5`,
    [check.userId, check.checkId, check.checkedName, check.nextPollAt, check.startedAt],
  );
}

export async function saveIdentityConsent(
  database: Queryable,
  userId: string,
  consentAt: Date,
): Promise<void> {
  await database.execute('UPDATE users SET id_consent_at = $2 WHERE id = $1', [userId, consentAt]);
}

export async function discardPendingIdentityCheck(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.execute(
    `WITH discarded AS (
       UPDATE users SET id_status = 'none' WHERE id = $1 AND id_status = 'pending' RETURNING id
     )
     DELETE FROM identity_checks USING discarded WHERE user_id = discarded.id`,
    [userId],
  );
}

/** Returns whether `status` was stored. A result for a name that has since changed is void. */
export async function saveIdentityResult(
  transaction: Queryable,
  { userId, checkId }: IdentityCheckKey,
  status: Exclude<IdentityStatus, 'pending'>,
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

export function listDueIdentityChecks(database: Queryable, now: Date): Promise<IdentityCheck[]> {
  return database.queryRows(
    `SELECT user_id, check_id, started_at FROM identity_checks
     WHERE next_poll_at <= $1 ORDER BY next_poll_at`,
    [now],
  );
}
