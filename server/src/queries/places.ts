import type { Place, Position } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';
import { getPrefixUpperBound } from './place-names';

export interface ZipCode extends Position {
  town: string;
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
    [prefix, getPrefixUpperBound(prefix), limit],
  );
}

export function findZipCode(database: Queryable, zip: string): Promise<ZipCode | undefined> {
  return database.queryOptionalRow('SELECT town, lat, lng FROM zip_codes WHERE zip = $1', [zip]);
}
