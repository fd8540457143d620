import type { PlaceKind, Position } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';
import type { WeightedKey } from '../place-names/weighted-keys';

export type NamedPlaceKind = Exclude<PlaceKind, 'zip'>;

export interface PlaceName extends WeightedKey {
  placeId: number;
}

/** A place with the name by which it was found. */
export interface PlaceMatch extends WeightedKey, Position {
  kind: NamedPlaceKind;
  name: string;
  cityId: number;
  cityName: string;
  cityLabel: string;
  countryCode: string;
  regionCode: string | null;
}

interface MatchOptions {
  kinds: NamedPlaceKind[];
  limit: number;
}

const NAME_COLUMNS = 'kind, place_id, search_key, weight, is_primary';
const MAX_SHORT_PREFIX_LENGTH = 2;

/** Joins the rows of place_names that `namesQuery` selects to their places, heaviest first. */
function buildMatchQuery(namesQuery: string): string {
  return `
    SELECT names.kind, search_key, weight, is_primary, place.name, place.lat, place.lng, city_id,
           cities.name AS city_name, label AS city_label, country_code, region_code
    FROM (${namesQuery}) AS names
    JOIN places place ON place.kind = names.kind AND place.id = place_id
    JOIN cities ON cities.id = city_id
    ORDER BY weight DESC, place_id`;
}

/** Sorts after every text that starts with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\u{10FFFF}`;
}

export function listPlacesByKeys(database: Queryable, searchKeys: string[]): Promise<PlaceMatch[]> {
  return database.queryRows(
    buildMatchQuery(
      `SELECT ${NAME_COLUMNS} FROM place_names
       WHERE search_key IN (SELECT json_array_elements_text($1))`,
    ),
    [JSON.stringify(searchKeys)],
  );
}

export function listPlacesByPrefix(
  database: Queryable,
  prefix: string,
  { kinds, limit }: MatchOptions,
): Promise<PlaceMatch[]> {
  const sizeCondition = prefix.length <= MAX_SHORT_PREFIX_LENGTH ? 'AND weight >= 5' : '';
  return database.queryRows(
    buildMatchQuery(
      `SELECT ${NAME_COLUMNS} FROM place_names
       WHERE search_key >= $1 AND search_key < $2 AND kind = ANY ($3) ${sizeCondition}
       ORDER BY weight DESC LIMIT $4`,
    ),
    [prefix, getPrefixUpperBound(prefix), kinds, limit],
  );
}

/** The campuses that have a word starting with each of `wordPrefixes`, which hold only letters and digits. */
export function listCampusesByWords(
  database: Queryable,
  wordPrefixes: string[],
  limit: number,
): Promise<PlaceMatch[]> {
  return database.queryRows(
    buildMatchQuery(
      `SELECT 'campus'::place_kind AS kind, id AS place_id, name_key AS search_key, weight, true AS is_primary
       FROM campuses WHERE search_words @@ $1::tsquery
       ORDER BY weight DESC LIMIT $2`,
    ),
    [wordPrefixes.map((prefix) => `${prefix}:*`).join(' & '), limit],
  );
}

export async function insertPlaceNames(
  database: Queryable,
  kind: NamedPlaceKind,
  names: PlaceName[],
): Promise<void> {
  // In key order, the names that share a prefix share a few pages.
  await database.execute(
    `INSERT INTO place_names (${NAME_COLUMNS})
     SELECT $1, "placeId", "searchKey", weight, "isPrimary"
     FROM json_to_recordset($2) AS source ("placeId" integer, "searchKey" text, weight real, "isPrimary" boolean)
     ORDER BY "searchKey" COLLATE "C"`,
    [kind, JSON.stringify(names)],
  );
}
