import type { Position } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

const CITY_COLUMNS = 'id, name, label, country_code, region_code, population, time_zone, lat, lng';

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

export function getCity(database: Queryable, cityId: number): Promise<City> {
  return database.queryRow(`SELECT ${CITY_COLUMNS} FROM cities WHERE id = $1`, [cityId]);
}

export function getCityAround(database: Queryable, { lat, lng }: Position): Promise<City> {
  return database.queryRow(
    `SELECT ${CITY_COLUMNS} FROM cities WHERE id = (SELECT find_nearest_city_id($1, $2))`,
    [lat, lng],
  );
}

export function listCities(database: Queryable): Promise<City[]> {
  return database.queryRows(`SELECT ${CITY_COLUMNS} FROM cities`);
}
