import type { SavedSearch, SavedSearchFilters } from '@semestay/contract/discovery';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import type { SearchArea } from './listing-search';

/** Returns the existing record when the user has already saved these filters. */
export function upsertSavedSearch(
  database: Queryable,
  search: { userId: string; cityId: number; filters: SavedSearchFilters; now: Date },
  { lat, lng, radiusMiles }: SearchArea,
): Promise<SavedSearch> {
  return database.queryRow(
    `INSERT INTO saved_searches (user_id, city_id, filters, created_at, bounds)
     VALUES ($1, $2, $3, $4, cube_enlarge(to_earth_point($5, $6), $7, 3))
     ON CONFLICT (user_id, filters) DO UPDATE SET created_at = saved_searches.created_at
     RETURNING id, filters, created_at`,
    [search.userId, search.cityId, search.filters, search.now, lat, lng, radiusMiles],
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
