import type { Position } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

export interface CampusValues extends Position {
  name: string;
  nameKey: string;
  cityId: number;
  searchKeys: string[];
}

export async function upsertCampus(database: Queryable, campus: CampusValues): Promise<void> {
  await database.execute(
    `WITH campus AS (
       INSERT INTO campuses (name, name_key, city_id, lat, lng) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (name_key, city_id) DO UPDATE SET name = $1, lat = $4, lng = $5
       RETURNING id
     )
     INSERT INTO campus_names (search_key, campus_id)
     SELECT unnest($6::text[]), id FROM campus
     ON CONFLICT DO NOTHING`,
    [campus.name, campus.nameKey, campus.cityId, campus.lat, campus.lng, campus.searchKeys],
  );
}

export async function countCampuses(database: Queryable): Promise<number> {
  const { count } = await database.queryRow<{ count: number }>('SELECT count(*) FROM campuses');
  return count;
}
