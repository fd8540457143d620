import type { Neighborhood, Place, Position } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';
import { LAST_CHARACTER } from './place-names';

export interface ZipCode extends Position {
  town: string;
  radiusMiles: number;
}

/** The parameters are in subqueries, because PostgreSQL would otherwise plan again for each value. */
export function listZipCodesByPrefix(
  database: Queryable,
  prefix: string,
  limit: number,
): Promise<Place[]> {
  return database.queryRows(
    `SELECT 'zip' AS kind, town || ' ' || zip AS label,
            (SELECT label FROM cities WHERE id = city_id) AS city, lat, lng
     FROM zip_codes WHERE zip >= (SELECT $1::text) AND zip < (SELECT $2::text)
     ORDER BY zip LIMIT (SELECT $3::integer)`,
    [prefix, prefix + LAST_CHARACTER, limit],
  );
}

export function findZipCode(database: Queryable, zip: string): Promise<ZipCode | undefined> {
  return database.queryOptionalRow(
    'SELECT town, lat, lng, estimate_zip_radius_miles(zip) AS radius_miles FROM zip_codes WHERE zip = $1',
    [zip],
  );
}

export function listCityNeighborhoods(
  database: Queryable,
  cityId: number,
): Promise<Neighborhood[]> {
  return database.queryRows(
    'SELECT name, lat, lng FROM neighborhoods WHERE city_ids @> ARRAY(SELECT $1::integer) ORDER BY name',
    [cityId],
  );
}
