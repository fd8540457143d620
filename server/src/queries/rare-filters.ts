// Estimates which filter almost no listing passes. A wrong or stale estimate only costs time.
import type { CalendarDate } from '@semestay/contract/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../database/queryable';
import { buildTermCondition, declareSearch, type ListingSearch } from './listing-search';

const SAMPLE_SIZE = 500;
const RARE_SHARE = 0.005;
const MAX_RARE_TERM_MATCHES = Math.floor(RARE_SHARE * SAMPLE_SIZE);

/** Ids are random, so the first ones are a fair sample. */
const SAMPLE = `(
  SELECT words, amenities, price_cents, available_to FROM listings ORDER BY id LIMIT ${SAMPLE_SIZE}
) sample`;

/** Only a rare listing is beyond one of these. */
interface SampleBounds {
  minPriceCents: number;
  lastDate: CalendarDate;
}

const boundsByDatabase = new LRUCache<Queryable, SampleBounds>({
  max: 1,
  ttl: millisecondsInMinute,
});
const commonTerms = new LRUCache<string, true>({ max: 1000, ttl: millisecondsInMinute });

async function findSampleBounds(database: Queryable): Promise<SampleBounds | undefined> {
  const cachedBounds = boundsByDatabase.get(database);
  if (cachedBounds) return cachedBounds;

  const bounds = await database.queryOptionalRow<SampleBounds>(
    `SELECT percentile_disc(${RARE_SHARE}) WITHIN GROUP (ORDER BY price_cents) AS min_price_cents,
            percentile_disc(${RARE_SHARE}) WITHIN GROUP (ORDER BY available_to DESC) AS last_date
     FROM ${SAMPLE} HAVING count(*) > 0`,
  );
  boundsByDatabase.set(database, bounds);
  return bounds;
}

async function areTermsRare(database: Queryable, search: ListingSearch): Promise<boolean> {
  const terms = JSON.stringify([search.q, search.amenities]);
  if (commonTerms.has(terms)) return false;

  // The index of terms finds nothing for a `q` of only stop words.
  const { areRare } = await database.queryRow<{ areRare: boolean }>(
    `SELECT (search.q IS NULL OR searched_words IS NOT NULL) AND NOT EXISTS (
       SELECT FROM ${SAMPLE} WHERE ${buildTermCondition('sample')} OFFSET ${MAX_RARE_TERM_MATCHES}
     ) AS are_rare
     FROM ${declareSearch('$1')}`,
    [search],
  );
  if (!areRare) commonTerms.set(terms, true);
  return areRare;
}

/** The SQL condition, on `listings`, of a rare filter of `search`. */
export async function findRareCondition(
  database: Queryable,
  search: ListingSearch,
): Promise<string | undefined> {
  const bounds = await findSampleBounds(database);
  if (!bounds) return undefined;

  const { maxPrice = Infinity, lastDate, q, amenities } = search;
  // The planner expects few rows from a closed range, and a third of all from an open one.
  if (maxPrice < bounds.minPriceCents) return 'price_cents BETWEEN 0 AND search."maxPrice"';
  if (lastDate && lastDate > bounds.lastDate)
    return `available_to BETWEEN search."lastDate" AND 'infinity'`;

  const termConditions = [];
  if (q) termConditions.push('words @@ searched_words');
  if (amenities?.length) termConditions.push('amenities @> search.amenities');
  const areRare = termConditions.length > 0 && (await areTermsRare(database, search));
  return areRare ? termConditions.join(' AND ') : undefined;
}
