import type { Position } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

/** Every value of `city_names.tier`, highest first. */
export const CITY_TIERS = [7, 6, 5, 4, 3, 2, 1, 0];

const CITY_COLUMNS =
  'cities.id, name, label, country_code, region_code, cities.population, time_zone, lat, lng';

export interface City {
  id: number;
  name: string;
  label: string;
  countryCode: string;
  regionCode: string | null;
  population: number;
  timeZone: string;
  lat: number;
  lng: number;
}

/** A city with the name by which it was found. */
export interface NamedCity extends City {
  searchKey: string;
  isPrimary: boolean;
}

export function listCitiesByKeys(database: Queryable, searchKeys: string[]): Promise<NamedCity[]> {
  return database.queryRows(
    `SELECT ${CITY_COLUMNS}, search_key, is_primary
     FROM city_names JOIN cities ON cities.id = city_id
     WHERE tier = ANY ('{${CITY_TIERS}}') AND search_key = ANY ($1)
     ORDER BY cities.population DESC, cities.id`,
    [searchKeys],
  );
}

export function getCity(database: Queryable, cityId: number): Promise<City> {
  return database.queryRow(`SELECT ${CITY_COLUMNS} FROM cities WHERE id = $1`, [cityId]);
}

export function selectNearestCity(database: Queryable, { lat, lng }: Position): Promise<City> {
  return database.queryRow(
    `SELECT ${CITY_COLUMNS} FROM cities WHERE id = (SELECT find_nearest_city_id($1, $2))`,
    [lat, lng],
  );
}
