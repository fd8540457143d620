import type { ListingFilters } from '@semestay/contract/discovery';
import type { Queryable } from '../database/queryable';
import type { CardViewer } from './listing-cards';

/** Its JSON populates the SQL type listing_search. */
export interface ListingSearch extends ListingFilters {
  cityId?: number;
}

export type DeckSortKey = [distance: number | null, sortKey: string];

export function selectDeckPage(
  database: Queryable,
  { userId, now, coverUrlTemplate }: CardViewer,
  search: ListingSearch,
  afterKey: DeckSortKey | undefined,
  rowLimit: number,
): Promise<{ cardJson: string; sortKey: string; distance: number | null }[]> {
  return database.queryRows(
    `SELECT card_json, sort_key, distance
     FROM list_deck_page($1, json_populate_record(NULL::listing_search, $2), $3, $4, $5, $6, $7)`,
    [userId, search, now, coverUrlTemplate, afterKey?.[0], afterKey?.[1], rowLimit],
  );
}

export async function countDeckCards(
  database: Queryable,
  { userId, now }: CardViewer,
  search: ListingSearch,
  maxCount: number,
): Promise<number> {
  const row = await database.queryRow<{ cardCount: number }>(
    `SELECT count_deck_cards($1, json_populate_record(NULL::listing_search, $2), $3, $4)
       AS card_count`,
    [userId, search, now, maxCount],
  );
  return row.cardCount;
}

export interface SuggestionCounts {
  /** For each group, its first search whose deck is not empty, or null. */
  firstHits: ({ searchIndex: number; cardCount: number } | null)[];
  passedCount: number;
}

/** Counts the deck of each group's searches until one has cards, and the passed cards of `search`. */
export function countSuggestions(
  database: Queryable,
  { userId, now }: CardViewer,
  search: ListingSearch,
  searchGroups: ListingSearch[][],
  maxCount: number,
): Promise<SuggestionCounts> {
  return database.queryRow(
    `SELECT
       to_json(ARRAY(
         SELECT (
           SELECT json_build_object('searchIndex', ordinality - 1, 'cardCount', card_count)
           FROM json_array_elements(search_group) WITH ORDINALITY wider_search,
             count_deck_cards(
               $1, json_populate_record(NULL::listing_search, wider_search.value), $3, $4
             ) card_count
           WHERE card_count > 0
           ORDER BY ordinality
           LIMIT 1
         )
         FROM json_array_elements($5) search_group
       )) AS first_hits,
       (
         SELECT count(*) FROM (
           SELECT FROM swipes
           WHERE user_id = $1 AND target_type = 'listing' AND direction = 'pass' AND EXISTS (
             SELECT FROM list_matching_cards($1, search, $3) WHERE listing_id = target_id OFFSET 0
           )
           LIMIT $4
         ) counted
       ) AS passed_count
     FROM json_populate_record(NULL::listing_search, $2) search`,
    [userId, search, now, maxCount, JSON.stringify(searchGroups)],
  );
}
