import type { DeckSort } from '@semestay/contract/discovery';
import type { Queryable } from '../database/queryable';
import { buildTermCondition, declareSearch, type ListingSearch } from './listing-search';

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
export interface Scope {
  cells: string;
  condition: string;
}

const BY_CELL: Scope = { cells: CELLS_NEAREST_FIRST, condition: 'listing.cell_id = cell.id' };
const BY_CITY: Scope = { cells: CITY_CELLS, condition: 'listing.city_id = cell.city_id' };
const EVERYWHERE: Scope = { cells: 'SELECT', condition: 'true' };

const TERM_SAMPLE_SIZE = 500;
const MAX_RARE_TERM_MATCHES = 2;

export function hasTerms({ q, amenities }: ListingSearch): boolean {
  return Boolean(q || amenities?.length);
}

/** Ids are random, so the first ones are a fair sample. A wrong estimate only costs time. */
async function areTermsRare(database: Queryable, search: ListingSearch): Promise<boolean> {
  // The index of terms finds nothing for a `q` of only stop words.
  const { areRare } = await database.queryRow<{ areRare: boolean }>(
    `SELECT numnode(searched_words) IS DISTINCT FROM 0 AND NOT EXISTS (
       SELECT FROM (SELECT words, amenities FROM listings ORDER BY id LIMIT ${TERM_SAMPLE_SIZE}) sample
       WHERE ${buildTermCondition('sample')}
       OFFSET ${MAX_RARE_TERM_MATCHES}
     ) AS are_rare
     FROM ${declareSearch('$1')}`,
    [search],
  );
  return areRare;
}

/** Each listing with the searched terms, wherever it is. */
function buildTermScope({ q, amenities }: ListingSearch): Scope {
  return {
    cells: `
      SELECT id, (
        SELECT (earth_point <-> origin) + coalesce(city_radius_miles, 0) FROM listing_cells WHERE id = cell_id
      ) AS distance
      FROM listings WHERE status = 'active'
        ${q ? 'AND words @@ searched_words' : ''} ${amenities ? 'AND amenities @> search.amenities' : ''}`,
    condition: 'listing.id = cell.id',
  };
}

export async function chooseScope(
  database: Queryable,
  search: ListingSearch,
  sort?: DeckSort,
): Promise<Scope> {
  if (hasTerms(search) && (await areTermsRare(database, search))) return buildTermScope(search);
  if (search.radiusMiles === undefined) return EVERYWHERE;
  return sort === 'distance' ? BY_CELL : BY_CITY;
}
