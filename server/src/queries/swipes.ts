import type { Swipe, SwipeRequest } from '@semestay/contract/discovery';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import type { Transaction } from '../database/database';
import type { Queryable } from '../database/queryable';

const SWIPE_COLUMNS = 'id, user_id, client_id, target_type, target_id, direction, created_at';
const STORED_COLUMNS = `${SWIPE_COLUMNS}, price_cents`;

/** Serializes the swipes between two ids, in both directions, until `transaction` ends. */
export async function lockSwipePair(
  transaction: Transaction,
  userId: string,
  targetId: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `swipe:${[userId, targetId].toSorted().join(':')}`);
}

export function selectSwipeByClientId(
  database: Queryable,
  userId: string,
  clientId: string,
): Promise<Swipe | undefined> {
  return database.queryOptionalRow(
    `SELECT ${SWIPE_COLUMNS} FROM swipes WHERE user_id = $1 AND client_id = $2
     UNION ALL
     SELECT ${SWIPE_COLUMNS} FROM retracted_swipes WHERE user_id = $1 AND client_id = $2`,
    [userId, clientId],
  );
}

export function findCurrentSwipe(
  database: Queryable,
  userId: string,
  targetId: string,
): Promise<Swipe | undefined> {
  return database.queryOptionalRow(
    `SELECT ${SWIPE_COLUMNS} FROM swipes WHERE user_id = $1 AND target_id = $2`,
    [userId, targetId],
  );
}

export async function changeSwipeToPass(
  database: Queryable,
  userId: string,
  targetId: string,
): Promise<void> {
  await database.execute(
    `UPDATE swipes SET direction = 'pass' WHERE user_id = $1 AND target_id = $2 AND target_type = 'user'`,
    [userId, targetId],
  );
}

/** Returns undefined when a concurrent request stored the same `clientId`. */
export function insertSwipe(
  database: Queryable,
  swipe: SwipeRequest & { userId: string; priceCents: number | null; now: Date },
): Promise<Swipe | undefined> {
  const { userId, clientId, targetType, targetId, direction, priceCents, now } = swipe;
  return database.queryOptionalRow(
    `INSERT INTO swipes
       (user_id, client_id, target_type, target_id, direction, price_cents, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING
     RETURNING ${SWIPE_COLUMNS}`,
    [userId, clientId, targetType, targetId, direction, priceCents, now],
  );
}

export async function retractSwipe(
  database: Queryable,
  userId: string,
  targetId: string,
): Promise<void> {
  await database.submitStatement(
    `WITH retracted AS (
       DELETE FROM swipes WHERE user_id = $1 AND target_id = $2 RETURNING ${STORED_COLUMNS}
     )
     INSERT INTO retracted_swipes (${STORED_COLUMNS}) TABLE retracted`,
    [userId, targetId],
  );
}

export async function retractPasses(
  database: Queryable,
  userId: string,
  targetIds: string[],
): Promise<void> {
  await database.execute(
    `WITH retracted AS (
       DELETE FROM swipes
       WHERE user_id = $1 AND target_id = ANY ($2) AND direction = 'pass'
       RETURNING ${STORED_COLUMNS}
     )
     INSERT INTO retracted_swipes (${STORED_COLUMNS}) TABLE retracted`,
    [userId, targetIds],
  );
}

export async function hasLiked(
  database: Queryable,
  userId: string,
  targetId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    `SELECT FROM swipes WHERE user_id = $1 AND target_id = $2 AND direction = 'like'`,
    [userId, targetId],
  );
  return rowCount > 0;
}
