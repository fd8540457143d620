import type { Queryable } from '../database/queryable';

export async function listContactIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database.queryRows<{ counterpartId: string }>(
    `SELECT counterpart_id FROM thread_members WHERE user_id = $1
     EXCEPT SELECT other_user_id FROM blocked_pairs WHERE user_id = $1`,
    [userId],
  );
  return rows.map((row) => row.counterpartId);
}

export async function listListingFollowerIds(
  database: Queryable,
  listingId: string,
): Promise<string[]> {
  const rows = await database.queryRows<{ userId: string }>(
    `SELECT follower.user_id FROM listings, LATERAL (
       SELECT provider_id AS user_id
       UNION SELECT user_id FROM swipes
             WHERE target_id = $1 AND target_type = 'listing' AND direction = 'like'
       UNION SELECT user_id FROM thread_members WHERE listing_id = $1
       EXCEPT SELECT other_user_id FROM blocked_pairs WHERE user_id = provider_id
     ) AS follower
     WHERE listings.id = $1`,
    [listingId],
  );
  return rows.map((row) => row.userId);
}
