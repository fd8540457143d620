import type { Place, Position } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';
import { CITY_TIERS } from './cities';

export interface ZipCode extends Position {
  town: string;
}

/** Sorts after every text that starts with `prefix`. */
function getUpperBound(prefix: string): string {
  return `${prefix}\u{10FFFF}`;
}

/** Large cities come first, then campuses, then small towns. A complete name ranks higher. */
export function listPlacesByPrefix(
  database: Queryable,
  prefix: string,
  { cityLimit, campusLimit }: { cityLimit: number; campusLimit: number },
): Promise<Place[]> {
  return database.queryRows(
    `WITH city_matches AS (
       SELECT city_id, names.tier, population, search_key
       FROM unnest('{${CITY_TIERS}}'::smallint[]) WITH ORDINALITY AS tiers (tier, tier_index)
       CROSS JOIN LATERAL (
         SELECT city_id, tier, population, search_key FROM city_names
         WHERE tier = tiers.tier AND search_key >= $1 AND search_key < $2
         ORDER BY population DESC LIMIT $3
       ) AS names
       ORDER BY tier_index LIMIT $3
     ), campus_matches AS (
       SELECT campus_id, search_key FROM campus_names
       WHERE search_key >= $1 AND search_key < $2
       ORDER BY search_key LIMIT $4
     )
     SELECT kind, label, city, lat, lng
     FROM (
       SELECT 'city' AS kind, label, label AS city, lat, lng, search_key, tier, cities.population
       FROM city_matches JOIN cities ON cities.id = city_id
       UNION ALL
       SELECT 'campus', name, (SELECT label FROM cities WHERE id = city_id), lat, lng,
              search_key, 4, 0
       FROM campus_matches JOIN campuses ON campuses.id = campus_id
     ) AS places
     ORDER BY tier + 2 * (search_key = $1)::integer DESC, population DESC, search_key`,
    [prefix, getUpperBound(prefix), cityLimit, campusLimit],
  );
}

export function listZipCodesByPrefix(
  database: Queryable,
  prefix: string,
  limit: number,
): Promise<Place[]> {
  return database.queryRows(
    `SELECT 'zip' AS kind, town || ' ' || zip AS label,
            (SELECT label FROM cities WHERE id = city_id) AS city, lat, lng
     FROM zip_codes WHERE zip >= $1 AND zip < $2
     ORDER BY zip LIMIT $3`,
    [prefix, getUpperBound(prefix), limit],
  );
}

export function findZipCode(database: Queryable, zip: string): Promise<ZipCode | undefined> {
  return database.queryOptionalRow('SELECT town, lat, lng FROM zip_codes WHERE zip = $1', [zip]);
}
