import type { ActivityItem, Alert, UnreadCounts } from '@semestay/contract/chat';
import type { Queryable } from '../database/queryable';

export interface NewAlertRow extends Omit<Alert, 'id'> {
  userId: string;
  /** A second alert with the same `userId` and `key` is dropped. */
  key: string;
}

/** `title` and `body` have their references resolved. */
export interface InsertedAlert extends Pick<Alert, 'id' | 'title' | 'body'> {
  email: string | null;
  phone: string | null;
}

/** Returns undefined for a repeated key or a deleted account. */
export function insertAlert(
  database: Queryable,
  alert: NewAlertRow,
  now: Date,
): Promise<InsertedAlert | undefined> {
  return database.queryOptionalRow(
    `WITH recipient AS (
       SELECT id, email, phone FROM users WHERE id = $1 AND deleted_at IS NULL
     ), inserted AS (
       INSERT INTO alerts (user_id, deduplication_key, category, title, body, path, created_at)
       SELECT id, $2, $3, $4, $5, $6, $7 FROM recipient
       ON CONFLICT (user_id, deduplication_key) DO NOTHING
       RETURNING id
     )
     SELECT inserted.id, recipient.email, recipient.phone,
            resolve_references($4, $1) AS title, resolve_references($5, $1) AS body
     FROM inserted, recipient`,
    [alert.userId, alert.key, alert.category, alert.title, alert.body, alert.path, now],
  );
}

export function selectActivity(
  database: Queryable,
  userId: string,
  beforeSequence: number,
  rowLimit: number,
): Promise<(ActivityItem & { sequence: number })[]> {
  return database.queryRows(
    `SELECT id, sequence, category, path, is_read, created_at,
            resolve_references(title, $1) AS title, resolve_references(body, $1) AS body
     FROM alerts WHERE user_id = $1 AND sequence < $2
     ORDER BY sequence DESC LIMIT $3`,
    [userId, beforeSequence, rowLimit],
  );
}

/** Returns undefined when `alertId` is not one of the user's alerts. */
export function updateAlertsAsRead(
  database: Queryable,
  userId: string,
  alertId: string,
): Promise<{ sequence: number } | undefined> {
  return database.queryOptionalRow(
    `WITH newest AS (
       SELECT sequence FROM alerts WHERE id = $2 AND user_id = $1
     ), updated AS (
       UPDATE alerts SET is_read = true
       WHERE user_id = $1 AND NOT is_read AND sequence <= (SELECT sequence FROM newest)
     )
     SELECT sequence FROM newest`,
    [userId, alertId],
  );
}

export async function updateAlertsAsReadByPath(
  database: Queryable,
  userId: string,
  path: string,
): Promise<void> {
  await database.execute(
    'UPDATE alerts SET is_read = true WHERE user_id = $1 AND NOT is_read AND path = $2',
    [userId, path],
  );
}

export async function deleteAlertsByKey(
  database: Queryable,
  userIds: string[],
  key: string,
): Promise<void> {
  await database.execute('DELETE FROM alerts WHERE user_id = ANY ($1) AND deduplication_key = $2', [
    userIds,
    key,
  ]);
}

/** `userId` is in subqueries, because PostgreSQL would otherwise plan again for each user. */
export function selectUnreadCounts(database: Queryable, userId: string): Promise<UnreadCounts> {
  return database.queryRow(
    `SELECT
       (SELECT coalesce(sum(unread_count), 0) FROM thread_members
        WHERE user_id = (SELECT $1::uuid) AND unread_count > 0) AS message_count,
       (SELECT count(*) FROM alerts WHERE user_id = (SELECT $1::uuid) AND NOT is_read) AS alert_count,
       (SELECT count(*) FROM bookings
        WHERE provider_id = (SELECT $1::uuid) AND state = 'requested' AND awaits_provider) AS request_count`,
    [userId],
  );
}
