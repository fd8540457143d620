import type { DeckSort } from '@semestay/contract/discovery';
import { MAX_TIME_AND_ID_KEY } from '../database/paging';
import type { Queryable } from '../database/queryable';
import { CARD_COLUMNS, CARD_JOINS, type ListingCardRow } from './listing-cards';
import {
  declareRecord,
  declareSearch,
  IS_UNSWIPED,
  MATCHES_INDEXED_FILTERS,
  MATCHES_SEARCH,
  type ListingSearch,
} from './listing-search';

/** The cell of each city that reaches into the area. Its distance sorts it after the city's other cells. */
const CITY_CELLS = `
  SELECT id, city_id, (earth_point <-> origin) + city_radius_miles AS distance FROM listing_cells
  WHERE city_radius_miles IS NOT NULL AND (
    city_id = search."cityId"
    OR (earth_point <-> origin) <= search."radiusMiles" + city_radius_miles
      AND cube_enlarge(earth_point, city_radius_miles, 3) && cube_enlarge(origin, search."radiusMiles", 3)
  )`;

/** Every cell of the area. Its parts come sorted from their indexes, so a page reads only the nearest. */
const CELLS_NEAREST_FIRST = `
  (SELECT id, city_id, earth_point <-> origin AS distance FROM listing_cells
   WHERE city_radius_miles IS NULL AND city_id = search."cityId"
   ORDER BY distance)
  UNION ALL
  (SELECT id, city_id, earth_point <-> origin AS distance FROM listing_cells
   WHERE city_radius_miles IS NULL AND city_id <> coalesce(search."cityId", 0)
     AND earth_point <@ cube_enlarge(origin, search."radiusMiles", 3)
     AND (earth_point <-> origin) <= search."radiusMiles"
   ORDER BY distance)
  UNION ALL
  (${CITY_CELLS} ORDER BY distance)
  ORDER BY distance`;

/** Where to look: one index probe, with `condition`, for each row of `cells`. */
interface Scope {
  cells: string;
  condition: string;
}

const BY_CELL: Scope = { cells: CELLS_NEAREST_FIRST, condition: 'listing.cell_id = cell.id' };
const BY_CITY: Scope = { cells: CITY_CELLS, condition: 'listing.city_id = cell.city_id' };
const EVERYWHERE: Scope = { cells: 'SELECT', condition: 'true' };

/** The first sort key. Cards of equal rank come newest first. */
const RANKS: Record<DeckSort, string> = {
  distance: 'cell.distance',
  price: 'listing.price_cents',
  newest: '0',
};

function chooseScope(search: ListingSearch, sort?: DeckSort): Scope {
  if (search.radiusMiles === undefined) return EVERYWHERE;
  return sort === 'distance' ? BY_CELL : BY_CITY;
}

/** A near fit stays on offer when it is saved, and leaves when it is passed or requested. */
const IS_NEAR_FIT = `
  NOT listing.free_dates @> search."uncoveredDates"
  AND listing.id <> ALL (ARRAY(SELECT listing_id FROM bookings WHERE tenant_id = viewer.id AND is_live))
  AND (SELECT direction = 'pass' FROM swipes WHERE user_id = viewer.id AND target_id = listing.id)
    IS NOT TRUE`;

function buildDeckCondition(search: ListingSearch, scope: Scope): string {
  const matches = search.q || search.amenities ? MATCHES_SEARCH : MATCHES_INDEXED_FILTERS;
  return `${scope.condition} AND ${search.uncoveredDates ? IS_NEAR_FIT : IS_UNSWIPED} AND ${matches}`;
}

interface DeckPage {
  sort?: DeckSort;
  afterKey?: [rank: number, publishedAt: string, id: string];
  rowLimit: number;
}

export interface DeckRow extends ListingCardRow {
  rank: number;
  publishedAt: string;
}

const PAGE_TYPES = { rank: 'float8', publishedAt: 'timestamptz', id: 'uuid', rowLimit: 'integer' };
const SEARCH_AND_PAGE = `${declareSearch('$1')}, ${declareRecord('page', '$2', PAGE_TYPES)}`;

/** Without an origin, a sort by distance gives the newest first. */
export function listDeckRows(
  database: Queryable,
  search: ListingSearch,
  { sort: requestedSort = 'distance', afterKey = [0, ...MAX_TIME_AND_ID_KEY], rowLimit }: DeckPage,
): Promise<DeckRow[]> {
  const sort = requestedSort === 'distance' && search.lat === undefined ? 'newest' : requestedSort;
  const [rank, publishedAt, id] = afterKey;
  const scope = chooseScope(search, sort);
  // The rank ascends and the rest of the key descends, so they swap sides in the row comparison.
  return database.queryRows(
    `SELECT ${CARD_COLUMNS}, result.rank, result.published_at
     FROM ${SEARCH_AND_PAGE}, LATERAL (
       SELECT candidate.id, candidate.rank, candidate.published_at
       FROM (${scope.cells}) cell, LATERAL (
         SELECT listing.id, ${RANKS[sort]} AS rank, listing.published_at
         FROM listings listing
         WHERE (page.rank, listing.published_at, listing.id) < (${RANKS[sort]}, page."publishedAt", page.id)
           AND ${buildDeckCondition(search, scope)}
         ORDER BY rank, listing.published_at DESC, listing.id DESC
         LIMIT page."rowLimit"
       ) candidate
       ORDER BY ${sort === 'distance' ? RANKS.distance : 'candidate.rank'},
         candidate.published_at DESC, candidate.id DESC
       LIMIT page."rowLimit"
     ) result
     JOIN listings listing ON listing.id = result.id ${CARD_JOINS}
     ORDER BY result.rank, result.published_at DESC, result.id DESC`,
    [search, { rank, publishedAt, id, rowLimit }],
  );
}

/** The size of the deck, counted no further than `maxCount`. */
export async function countDeckRows(
  database: Queryable,
  search: ListingSearch,
  maxCount: number,
): Promise<number> {
  const scope = chooseScope(search);
  const { count } = await database.queryRow<{ count: number }>(
    `SELECT count(*) FROM ${SEARCH_AND_PAGE}, LATERAL (
       SELECT FROM (${scope.cells}) cell, LATERAL (
         SELECT FROM listings listing WHERE ${buildDeckCondition(search, scope)} LIMIT page."rowLimit"
       ) candidate
       LIMIT page."rowLimit"
     ) result`,
    [search, { rowLimit: maxCount }],
  );
  return count;
}

/** The listings that the viewer passed and that `search` would otherwise show. */
export async function listPassedListingIds(
  database: Queryable,
  search: ListingSearch,
  rowLimit?: number,
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT result.id FROM ${SEARCH_AND_PAGE}, LATERAL (
       SELECT listing.id FROM swipes JOIN listings listing ON listing.id = target_id
       WHERE user_id = viewer.id AND direction = 'pass' AND ${MATCHES_SEARCH}
       LIMIT page."rowLimit"
     ) result`,
    [search, { rowLimit }],
  );
  return rows.map(({ id }) => id);
}
