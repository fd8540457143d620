import type { ViewingKind, ViewingProposal } from '@semestay/contract/viewings';
import type { Queryable } from '../database/queryable';

export interface ViewingRow {
  id: string;
  threadId: string;
  proposerId: string;
  inviteeId: string;
  kind: ViewingKind;
  location: string;
  times: string[];
  status: 'proposed' | 'confirmed' | 'cancelled';
  startsAt: string | null;
  expiresAt: string;
  remindAt: string | null;
}

/** A thread from the point of view of the member `userId`. */
export interface ViewingThread {
  threadId: string;
  userId: string;
  counterpartId: string;
  /** False without a listing, and after a block, suspension, deletion or takedown. */
  isOpen: boolean;
  listingId: string;
  listingTitle: string;
  /** The listing's zone stands in for a member whose device has reported none. */
  timeZone: string;
  counterpartTimeZone: string;
}

const VIEWING_COLUMNS = `
  id, thread_id, proposer_id, invitee_id, kind, location, status, starts_at, expires_at, remind_at,
  ARRAY(SELECT format_instant(unnest(times))) AS times`;

export function findViewingThread(
  database: Queryable,
  userId: string,
  threadId: string,
): Promise<ViewingThread | undefined> {
  return database.queryOptionalRow(
    `SELECT thread_id, user_id, counterpart_id, listing_id, listing.title AS listing_title,
            coalesce(account.time_zone, listing.time_zone) AS time_zone,
            coalesce(counterpart.time_zone, listing.time_zone) AS counterpart_time_zone,
            listing.id IS NOT NULL
              AND num_nonnulls(listing.taken_down_at, account.deleted_at, account.suspended_at,
                               counterpart.deleted_at, counterpart.suspended_at) = 0
              AND NOT EXISTS (
                SELECT FROM blocked_pairs WHERE user_id = $1 AND other_user_id = counterpart_id
              ) AS is_open
     FROM thread_members
     JOIN users account ON account.id = user_id
     JOIN users counterpart ON counterpart.id = counterpart_id
     LEFT JOIN LATERAL (
       SELECT listings.id, title, taken_down_at, cities.time_zone
       FROM listings JOIN cities ON cities.id = city_id WHERE listings.id = listing_id
     ) listing ON true
     WHERE thread_id = $2 AND user_id = $1`,
    [userId, threadId],
  );
}

/** Every change to a thread's viewings holds this lock. */
export async function lockThread(
  transaction: Queryable,
  userId: string,
  threadId: string,
): Promise<void> {
  await transaction.execute(
    'SELECT FROM threads WHERE id = $2 AND $1 IN (user_a, user_b) FOR NO KEY UPDATE',
    [userId, threadId],
  );
}

export function findViewing(database: Queryable, id: string): Promise<ViewingRow | undefined> {
  return database.queryOptionalRow(`SELECT ${VIEWING_COLUMNS} FROM viewings WHERE id = $1`, [id]);
}

export function findLiveViewing(
  database: Queryable,
  threadId: string,
  now: Date,
): Promise<ViewingRow | undefined> {
  return database.queryOptionalRow(
    `SELECT ${VIEWING_COLUMNS} FROM viewings
     WHERE thread_id = $1 AND status <> 'cancelled' AND expires_at > $2`,
    [threadId, now],
  );
}

export function listLiveViewings(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<ViewingRow[]> {
  return database.queryRows(
    `SELECT ${VIEWING_COLUMNS} FROM viewings
     WHERE $1 IN (proposer_id, invitee_id) AND status <> 'cancelled' AND expires_at > $2`,
    [userId, now],
  );
}

export function listViewingsToRemind(
  database: Queryable,
  now: Date,
  rowLimit: number,
): Promise<ViewingRow[]> {
  return database.queryRows(
    `SELECT ${VIEWING_COLUMNS} FROM viewings WHERE remind_at <= $1 ORDER BY remind_at LIMIT $2`,
    [now, rowLimit],
  );
}

export function insertViewing(
  transaction: Queryable,
  { threadId, userId, counterpartId }: ViewingThread,
  { kind, location, times }: ViewingProposal,
  now: Date,
): Promise<ViewingRow> {
  return transaction.queryRow(
    `INSERT INTO viewings
       (thread_id, proposer_id, invitee_id, kind, location, times, expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING ${VIEWING_COLUMNS}`,
    [threadId, userId, counterpartId, kind, location, times, times.at(-1), now],
  );
}

export function markViewingConfirmed(
  transaction: Queryable,
  id: string,
  values: { startsAt: string; location: string; expiresAt: Date; remindAt: Date | null },
): Promise<ViewingRow> {
  return transaction.queryRow(
    `UPDATE viewings
     SET status = 'confirmed', starts_at = $2, location = $3, expires_at = $4, remind_at = $5
     WHERE id = $1 RETURNING ${VIEWING_COLUMNS}`,
    [id, values.startsAt, values.location, values.expiresAt, values.remindAt],
  );
}

export function markViewingCancelled(transaction: Queryable, id: string): Promise<ViewingRow> {
  return transaction.queryRow(
    `UPDATE viewings SET status = 'cancelled', remind_at = NULL
     WHERE id = $1 RETURNING ${VIEWING_COLUMNS}`,
    [id],
  );
}

export async function markViewingReminded(transaction: Queryable, id: string): Promise<void> {
  await transaction.execute('UPDATE viewings SET remind_at = NULL WHERE id = $1', [id]);
}

export async function updateTimeZone(
  database: Queryable,
  userId: string,
  timeZone: string,
): Promise<void> {
  await database.execute(
    `UPDATE users SET time_zone = $2
     WHERE id = $1 AND deleted_at IS NULL AND time_zone IS DISTINCT FROM $2`,
    [userId, timeZone],
  );
}
