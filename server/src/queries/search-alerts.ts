import type { SavedSearchFilters } from '@semestay/contract/discovery';
import type { Queryable } from '../database/queryable';
import type { City } from './cities';
import { declareSearch, IS_UNSWIPED, MATCHES_SEARCH, type ListingSearch } from './listing-search';

export interface SearchAlertBatch {
  listingId: string;
  /** The old values of the changed columns. Without them, the listing counts as new. */
  previousValues?: Record<string, unknown>;
  /** Set when the change is that the listing's provider became verified. */
  isNewlyVerified?: boolean;
  /** A search that was saved after this already showed the changed listing. */
  lastSavedAt?: string;
  afterSearchId?: string;
}

export interface SavedSearchRow {
  id: string;
  userId: string;
  filters: SavedSearchFilters;
  city: Pick<City, 'id' | 'lat' | 'lng' | 'timeZone'>;
}

const SAVED_SEARCH_COLUMNS = `
  saved.id, saved.user_id, saved.filters,
  (SELECT json_build_object('id', id, 'lat', lat, 'lng', lng, 'timeZone', time_zone)
   FROM cities WHERE id = saved.city_id) AS city`;

export function listUserSavedSearches(
  database: Queryable,
  userId: string,
): Promise<SavedSearchRow[]> {
  return database.queryRows(
    `SELECT ${SAVED_SEARCH_COLUMNS} FROM saved_searches saved WHERE user_id = $1`,
    [userId],
  );
}

/** The saved searches whose area may hold the listing, in id order. */
export function listNearbySavedSearches(
  database: Queryable,
  { listingId, lastSavedAt, afterSearchId }: SearchAlertBatch,
  rowLimit: number,
): Promise<SavedSearchRow[]> {
  return database.queryRows(
    `SELECT ${SAVED_SEARCH_COLUMNS}
     FROM listings listing
     JOIN saved_searches saved ON saved.city_id = listing.city_id OR saved.bounds @> listing.earth_point
     WHERE listing.id = $1 AND coalesce(saved.created_at <= $2 AND saved.id > $3, true)
     ORDER BY saved.id
     LIMIT $4`,
    [listingId, lastSavedAt, afterSearchId, rowLimit],
  );
}

/** The viewers of the `searches` that match the listing only since its change, and have no `alertKey`. */
export async function listNewlyMatchedUserIds(
  database: Queryable,
  searches: ListingSearch[],
  { listingId, previousValues = { status: 'draft' } }: SearchAlertBatch,
  alertKey: string,
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT DISTINCT viewer.id
     FROM json_array_elements($1) search_json, ${declareSearch('search_json')}, listings listing
     WHERE listing.id = $2 AND ${MATCHES_SEARCH} AND ${IS_UNSWIPED}
       AND NOT EXISTS (SELECT FROM jsonb_populate_record(listing, $3) listing WHERE ${MATCHES_SEARCH})
       AND NOT EXISTS (SELECT FROM alerts WHERE user_id = viewer.id AND deduplication_key = $4)
     ORDER BY viewer.id`,
    [JSON.stringify(searches), listingId, previousValues, alertKey],
  );
  return rows.map(({ id }) => id);
}

export async function queueSearchAlerts(
  database: Queryable,
  batch: SearchAlertBatch,
): Promise<void> {
  await database.execute('SELECT queue_search_alerts($1)', [batch]);
}
