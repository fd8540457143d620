import type { SavedSearch, SavedSearchFilters } from '@semestay/contract/discovery';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';

/** Returns the existing record when the user has already saved these filters. */
export function upsertSavedSearch(
  database: Queryable,
  search: { userId: string; cityId: number; filters: SavedSearchFilters; now: Date },
): Promise<SavedSearch> {
  return database.queryRow(
    `INSERT INTO saved_searches (user_id, city_id, filters, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, filters) DO UPDATE SET created_at = saved_searches.created_at
     RETURNING id, filters, created_at`,
    [search.userId, search.cityId, search.filters, search.now],
  );
}

export function countSavedSearches(database: Queryable, userId: string): Promise<number> {
  return database.execute('SELECT FROM saved_searches WHERE user_id = $1', [userId]);
}

export function selectSavedSearches(
  database: Queryable,
  userId: string,
  beforeKey: TimeAndIdKey,
  rowLimit: number,
): Promise<SavedSearch[]> {
  return database.queryRows(
    `SELECT id, filters, created_at FROM saved_searches
     WHERE user_id = $1 AND (created_at, id) < ($2, $3)
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [userId, ...beforeKey, rowLimit],
  );
}

export function deleteSavedSearchRow(
  database: Queryable,
  userId: string,
  savedSearchId: string,
): Promise<{ id: string } | undefined> {
  return database.queryOptionalRow(
    'DELETE FROM saved_searches WHERE user_id = $1 AND id = $2 RETURNING id',
    [userId, savedSearchId],
  );
}

export interface SearchAlertBatch {
  listingId: string;
  afterUserId: string;
}

/** The users, in id order, with a search that matches the listing and predates its publication. */
export async function selectMatchingUserIds(
  database: Queryable,
  { listingId, afterUserId }: SearchAlertBatch,
  now: Date,
  rowLimit: number,
): Promise<string[]> {
  const rows = await database.queryRows<{ userId: string }>(
    `SELECT DISTINCT saved.user_id
     FROM saved_searches saved, jsonb_populate_record(NULL::listing_search, saved.filters) search
     WHERE saved.city_id = (SELECT city_id FROM listings WHERE id = $1)
       AND saved.created_at <= (SELECT published_at FROM listings WHERE id = $1)
       AND saved.user_id > $2
       AND EXISTS (
         SELECT FROM list_unswiped_cards(saved.user_id, search, $3) WHERE listing_id = $1 OFFSET 0
       )
     ORDER BY saved.user_id
     LIMIT $4`,
    [listingId, afterUserId, now, rowLimit],
  );
  return rows.map((row) => row.userId);
}

export async function queueSearchAlerts(
  database: Queryable,
  { listingId, afterUserId }: SearchAlertBatch,
): Promise<void> {
  await database.execute('SELECT queue_search_alerts($1, $2)', [listingId, afterUserId]);
}
