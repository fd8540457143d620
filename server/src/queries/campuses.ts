import type { Queryable } from '../database/queryable';
import { buildCampusKeys, listCampusWords, type Campus } from '../place-names/campus-names';
import { toSearchKey } from '../place-names/search-keys';

/** An imported file gives no enrolment. This ranks its campuses below the bundled ones. */
const DEFAULT_STUDENT_COUNT = 500;

export interface CampusValues extends Campus {
  studentCount?: number;
}

function toRecord({
  studentCount = DEFAULT_STUDENT_COUNT,
  ...campus
}: CampusValues): Record<string, unknown> {
  const keys = buildCampusKeys(campus, studentCount);
  return {
    name: campus.name,
    name_key: toSearchKey(campus.name),
    nicknames: campus.nicknames,
    city_id: campus.city.id,
    lat: campus.lat,
    lng: campus.lng,
    weight: Math.max(0, ...keys.map((key) => key.weight)),
    words: listCampusWords(campus),
    keys,
  };
}

/** Campuses with the same name and city are one, whose position the last of them sets. */
export async function upsertCampuses(
  database: Queryable,
  campuses: CampusValues[],
  { isBundled }: { isBundled: boolean },
): Promise<void> {
  const records = new Map(
    campuses.map(toRecord).map((record) => [`${record.city_id} ${record.name_key}`, record]),
  );
  await database.execute(
    `WITH source AS (
       SELECT name, name_key, nicknames, city_id, lat, lng, weight, words, keys
       FROM json_to_recordset($1) AS record (
         name text, name_key text, nicknames text[], city_id integer, lat float8, lng float8,
         weight real, words text[], keys json)
     ), saved AS (
       INSERT INTO campuses (name, name_key, nicknames, city_id, lat, lng, weight, search_words, is_bundled)
       SELECT name, name_key, nicknames, city_id, lat, lng, weight, array_to_tsvector(words), $2 FROM source
       ON CONFLICT (name_key, city_id) DO UPDATE
       SET name = excluded.name, lat = excluded.lat, lng = excluded.lng, search_words = excluded.search_words
       RETURNING id, name_key, city_id
     ), replaced_names AS (
       DELETE FROM place_names WHERE kind = 'campus' AND place_id IN (SELECT id FROM saved)
     )
     INSERT INTO place_names (kind, place_id, search_key, weight, is_primary)
     SELECT 'campus', saved.id, key."searchKey", key.weight, key."isPrimary"
     FROM saved JOIN source USING (name_key, city_id),
          json_to_recordset(keys) AS key ("searchKey" text, weight real, "isPrimary" boolean)`,
    [JSON.stringify([...records.values()]), isBundled],
  );
}

export function listCampuses(
  database: Queryable,
  { isBundled }: { isBundled: boolean },
): Promise<Campus[]> {
  return database.queryRows(
    `SELECT campuses.name, nicknames, campuses.lat, campuses.lng,
            json_build_object('id', cities.id, 'name', cities.name, 'countryCode', country_code,
                              'regionCode', region_code) AS city
     FROM campuses JOIN cities ON cities.id = city_id WHERE is_bundled = $1`,
    [isBundled],
  );
}

export async function deleteCampuses(database: Queryable): Promise<void> {
  await database.execute('DELETE FROM campuses');
}

export async function countCampuses(database: Queryable): Promise<number> {
  const { count } = await database.queryRow<{ count: number }>('SELECT count(*) FROM campuses');
  return count;
}
