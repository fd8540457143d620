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

interface PrefixSearch {
  /** One or two. */
  prefixes: string[];
  kinds: NamedPlaceKind[];
  /** For each prefix. */
  limit: number;
}

const NAME_COLUMNS = 'kind, place_id, search_key, weight, is_primary';
const FROM_NAMES_WITH_KEYS =
  'FROM place_names WHERE search_key IN (SELECT json_array_elements_text($1))';
const MAX_SHORT_PREFIX_LENGTH = 2;

/** A prefix followed by this sorts after every text that starts with the prefix. */
export const LAST_CHARACTER = '\u{10FFFF}';

/** Joins the rows of place_names that `namesQuery` selects to their places, heaviest first. */
function buildMatchQuery(namesQuery: string, extraColumns = ''): string {
  return `
    SELECT names.kind, search_key, weight, is_primary, place.name, place.lat, place.lng, city_id,
           cities.name AS city_name, label AS city_label, country_code, region_code ${extraColumns}
    FROM (${namesQuery}) AS names
    JOIN places place ON place.kind = names.kind AND place.id = place_id
    JOIN cities ON cities.id = city_id
    ORDER BY weight DESC, place_id`;
}

export function listPlacesByKeys(database: Queryable, searchKeys: string[]): Promise<PlaceMatch[]> {
  return database.queryRows(buildMatchQuery(`SELECT ${NAME_COLUMNS} ${FROM_NAMES_WITH_KEYS}`), [
    JSON.stringify(searchKeys),
  ]);
}

const SELECT_NAMES_WITH_PREFIX = `
  SELECT ${NAME_COLUMNS} FROM place_names
  WHERE search_key >= prefix AND search_key < prefix || '${LAST_CHARACTER}' AND kind = ANY (kinds)`;

/** Without the VALUES list, each search's parameters would make PostgreSQL plan this again. */
const SELECT_BY_KEYS_OR_PREFIXES = buildMatchQuery(
  `SELECT ${NAME_COLUMNS}, false AS is_by_prefix ${FROM_NAMES_WITH_KEYS}
   UNION ALL
   SELECT ${NAME_COLUMNS}, true
   FROM (VALUES ($4, $2::place_kind[], $3::integer), ($5, $2, $3)) search (prefix, kinds, row_limit), LATERAL (
     ${SELECT_NAMES_WITH_PREFIX} AND length(prefix) <= ${MAX_SHORT_PREFIX_LENGTH} AND weight >= 5
     UNION ALL
     ${SELECT_NAMES_WITH_PREFIX} AND length(prefix) > ${MAX_SHORT_PREFIX_LENGTH}
     ORDER BY weight DESC LIMIT row_limit
   ) heaviest`,
  ', is_by_prefix',
);

/** What `listPlacesByKeys` finds, and the heaviest places whose key starts with one of `prefixes`. */
export async function listPlacesByKeysOrPrefixes(
  database: Queryable,
  searchKeys: string[],
  { prefixes, kinds, limit }: PrefixSearch,
): Promise<{ byKey: PlaceMatch[]; byPrefix: PlaceMatch[] }> {
  const rows = await database.queryRows<PlaceMatch & { isByPrefix: boolean }>(
    SELECT_BY_KEYS_OR_PREFIXES,
    [JSON.stringify(searchKeys), kinds, limit, prefixes[0], prefixes[1]],
  );
  return {
    byKey: rows.filter((row) => !row.isByPrefix),
    byPrefix: rows.filter((row) => row.isByPrefix),
  };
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
