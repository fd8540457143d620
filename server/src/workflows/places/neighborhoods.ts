import type { Page } from '@semestay/contract/core';
import type { Neighborhood, NeighborhoodQuery } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import { toSearchKey } from '../../place-names/search-keys';
import { listCityNeighborhoods } from '../../queries/places';
import { resolveCity } from './resolve-city';

/** The earlier `q` stands in a name, the higher the name ranks. */
export async function searchNeighborhoods(
  { database }: Context,
  { city, q, limit }: NeighborhoodQuery,
): Promise<Page<Neighborhood>> {
  const typedKey = toSearchKey(q);
  const neighborhoods = await listCityNeighborhoods(
    database,
    (await resolveCity(database, city)).id,
  );
  const matches = neighborhoods
    .map((neighborhood) => ({
      neighborhood,
      offset: toSearchKey(neighborhood.name).indexOf(typedKey),
    }))
    .filter(({ offset }) => offset >= 0)
    .sort((first, second) => first.offset - second.offset);
  return {
    items: matches.slice(0, limit).map(({ neighborhood }) => neighborhood),
    nextCursor: null,
  };
}

export async function findNeighborhood(
  database: Queryable,
  cityId: number,
  typedName: string,
): Promise<Neighborhood | undefined> {
  const typedKey = toSearchKey(typedName);
  const neighborhoods = await listCityNeighborhoods(database, cityId);
  return neighborhoods.find(({ name }) => toSearchKey(name) === typedKey);
}
