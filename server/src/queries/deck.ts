import { limits } from '@semestay/contract/core';
import type { DeckSort } from '@semestay/contract/discovery';
import { MAX_TIME_AND_ID_KEY } from '../database/paging';
import type { Queryable } from '../database/queryable';
import { buildRareScope, BY_CELL, BY_REGION, EVERYWHERE, type Scope } from './deck-scopes';
import { CARD_COLUMNS, CARD_JOINS, type ListingCardRow } from './listing-cards';
import {
  buildTermCondition,
  declareRecord,
  declareSearch,
  IS_UNSWIPED,
  MATCHES_INDEXED_FILTERS,
  MATCHES_SEARCH,
  type ListingSearch,
} from './listing-search';
import { findRareCondition } from './rare-filters';

interface SortClauses {
  /** The first sort key. Cards of equal rank come newest first. */
  rank: string;
  /** The same order, in terms that let PostgreSQL stop early. */
  order: string;
  /** What the cursor and the filters imply about where an index scan starts and ends. */
  scanBounds: string;
}

const CLAUSES_BY_SORT: Record<DeckSort, SortClauses> = {
  distance: {
    rank: 'cell.distance',
    order: 'cell.ring, cell.distance',
    scanBounds: 'cell.distance >= page.rank',
  },
  price: {
    rank: 'listing.price_cents',
    order: 'candidate.rank',
    scanBounds: `listing.price_cents BETWEEN page.rank::integer AND coalesce(search."maxPrice", ${limits.amountCents})`,
  },
  newest: {
    rank: '0',
    order: 'candidate.rank',
    scanBounds: 'listing.published_at <= page."publishedAt"',
  },
};

/** A near fit stays on offer when it is saved, and leaves when it is passed or requested. */
const IS_NEAR_FIT = `
  NOT listing.free_dates @> search."uncoveredDates"
  AND listing.id <> ALL (ARRAY(SELECT listing_id FROM bookings WHERE tenant_id = viewer.id AND is_live))
  AND (SELECT direction = 'pass' FROM swipes WHERE user_id = viewer.id AND target_id = listing.id)
    IS NOT TRUE`;

/** As a subquery, it reads the table only for listings that pass the indexed filters. */
const HAS_TERMS = `(SELECT ${buildTermCondition('stored')} FROM listings stored WHERE id = listing.id)`;

async function chooseScope(
  database: Queryable,
  search: ListingSearch,
  sort?: DeckSort,
): Promise<Scope> {
  const rareCondition = await findRareCondition(database, search);
  if (rareCondition) return buildRareScope(rareCondition);
  if (search.radiusMiles === undefined) return EVERYWHERE;
  return sort === 'distance' ? BY_CELL : BY_REGION;
}

function buildDeckCondition(search: ListingSearch, scope: Scope): string {
  const hasTerms = Boolean(search.q || search.amenities?.length);
  return `${scope.condition} AND ${search.uncoveredDates ? IS_NEAR_FIT : IS_UNSWIPED}
    AND ${MATCHES_INDEXED_FILTERS} ${hasTerms ? `AND ${HAS_TERMS}` : ''}`;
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
export async function listDeckRows(
  database: Queryable,
  search: ListingSearch,
  { sort: requestedSort = 'distance', afterKey = [0, ...MAX_TIME_AND_ID_KEY], rowLimit }: DeckPage,
): Promise<DeckRow[]> {
  const sort = requestedSort === 'distance' && search.lat === undefined ? 'newest' : requestedSort;
  const { rank, order, scanBounds } = CLAUSES_BY_SORT[sort];
  const [afterRank, publishedAt, id] = afterKey;
  const scope = await chooseScope(database, search, sort);
  // The rank ascends and the rest of the key descends, so they swap sides in the row comparison.
  return database.queryRows(
    `SELECT ${CARD_COLUMNS}, result.rank, result.published_at
     FROM ${SEARCH_AND_PAGE}, LATERAL (
       SELECT candidate.id, candidate.rank, candidate.published_at
       FROM (${scope.cells}) cell, LATERAL (
         SELECT listing.id, ${rank} AS rank, listing.published_at
         FROM listings listing
         WHERE (page.rank, listing.published_at, listing.id) < (${rank}, page."publishedAt", page.id)
           AND ${scanBounds} AND ${buildDeckCondition(search, scope)}
         ORDER BY rank, listing.published_at DESC, listing.id DESC
         LIMIT page."rowLimit"
       ) candidate
       ORDER BY ${order}, candidate.published_at DESC, candidate.id DESC
       LIMIT page."rowLimit"
     ) result
     JOIN listings listing ON listing.id = result.id ${CARD_JOINS}
     ORDER BY result.rank, result.published_at DESC, result.id DESC`,
    [search, { rank: afterRank, publishedAt, id, rowLimit }],
  );
}

/** The size of the deck, counted no further than `maxCount`. */
export async function countDeckRows(
  database: Queryable,
  search: ListingSearch,
  maxCount: number,
): Promise<number> {
  const scope = await chooseScope(database, search);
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
