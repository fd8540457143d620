// Estimates whether almost no listing passes a search's filters. A wrong estimate only costs time.
import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../database/queryable';
import { declareSearch, FITS_ROOM, type ListingSearch } from './listing-search';

const SAMPLE_SIZE = 2000;
/** With more matches in the sample, a scan in the deck's order soon fills a page. */
const MAX_SPARSE_MATCHES = 2;
/** Higher, because that scan reads the table for each listing that only its terms exclude. */
const MAX_SPARSE_TERM_MATCHES = 10;
/** With more matches of one condition, reading them all takes longer than that scan. */
const MAX_RARE_MATCHES = 20;

/** Ids are random, so the first ones are a fair sample. */
const SAMPLE = `(
  SELECT room_type, price_cents, spots_total, spots_filled, spots_reserved, restricted_to_gender,
    furnished, utilities_included, pets_allowed, available_from, available_to, words, amenities
  FROM listings WHERE status = 'active' ORDER BY id LIMIT ${SAMPLE_SIZE}
) listing`;

// The planner expects few rows from a closed range, and a third of all from an open one.
const IS_LISTED_FOR_DATES = `
  listing.available_to BETWEEN upper(search.dates) - 1 AND 'infinity'
  AND listing.available_from <= lower(search.dates)`;

interface IndexedCondition {
  sql: string;
  /** The most sample matches of the whole search at which this condition's index is used. */
  maxSearchMatches: number;
}

/** Conditions that every result of `search` meets. Each has an index of its own. */
function listIndexedConditions({ dates, q, amenities }: ListingSearch): IndexedCondition[] {
  const terms = [];
  if (q) terms.push('listing.words @@ searched_words');
  if (amenities?.length) terms.push('listing.amenities @> search.amenities');

  const conditions = [{ sql: FITS_ROOM, maxSearchMatches: MAX_SPARSE_MATCHES }];
  if (dates) conditions.push({ sql: IS_LISTED_FOR_DATES, maxSearchMatches: MAX_SPARSE_MATCHES });
  if (terms.length > 0)
    conditions.push({ sql: terms.join(' AND '), maxSearchMatches: MAX_SPARSE_TERM_MATCHES });
  return conditions;
}

async function hasOnlyStopWords(database: Queryable, q: string): Promise<boolean> {
  const { isEmpty } = await database.queryRow<{ isEmpty: boolean }>(
    'SELECT to_listing_query($1) IS NULL AS is_empty',
    [q],
  );
  return isEmpty;
}

async function sampleRareCondition(
  database: Queryable,
  search: ListingSearch,
): Promise<string | undefined> {
  // A `q` of only stop words passes every listing, but the index of terms finds none for it.
  const ignoresWords = search.q && (await hasOnlyStopWords(database, search.q));
  const conditions = listIndexedConditions(ignoresWords ? { ...search, q: undefined } : search);
  const matchesSearch = conditions.map(({ sql }) => sql).join(' AND ');
  const maxSearchMatches = Math.max(...conditions.map((condition) => condition.maxSearchMatches));
  const countColumns = conditions.map(({ sql }) => `count(*) FILTER (WHERE ${sql})`);
  // NOT EXISTS stops early, so an ordinary search reads little of the sample.
  const sample = await database.queryOptionalRow<{ counts: [number, ...number[]] }>(
    `SELECT (
       SELECT json_build_array(count(*) FILTER (WHERE ${matchesSearch}), ${countColumns.join(', ')})
       FROM ${SAMPLE}
     ) AS counts
     FROM ${declareSearch('$1')}
     WHERE NOT EXISTS (SELECT FROM ${SAMPLE} WHERE ${matchesSearch} OFFSET ${maxSearchMatches})`,
    [search],
  );
  if (!sample) return undefined;

  const [searchCount, ...conditionCounts] = sample.counts;
  const minCount = Math.min(...conditionCounts);
  const rarest = conditions[conditionCounts.indexOf(minCount)];
  const isRare = rarest && minCount <= MAX_RARE_MATCHES && searchCount <= rarest.maxSearchMatches;
  return isRare ? rarest.sql : undefined;
}

/** The fields that the conditions read. */
const FILTER_FIELDS = [
  'roomTypes',
  'maxPrice',
  'minSpots',
  'sameGender',
  'furnished',
  'utilitiesIncluded',
  'petsAllowed',
  'dates',
  'amenities',
  'q',
] as const;

const estimatesByFilters = new LRUCache<string, { rareCondition?: string }>({
  max: 5000,
  ttl: 10 * millisecondsInMinute,
});

/** The rarest indexed condition of `search`, when it is the quicker way to the results. */
export async function findRareCondition(
  database: Queryable,
  search: ListingSearch,
): Promise<string | undefined> {
  const filters = JSON.stringify(FILTER_FIELDS.map((field) => search[field]));
  let estimate = estimatesByFilters.get(filters);
  if (!estimate) {
    estimate = { rareCondition: await sampleRareCondition(database, search) };
    estimatesByFilters.set(filters, estimate);
  }
  return estimate.rareCondition;
}
