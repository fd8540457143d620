import { measureDistanceKm, type Position } from '@semestay/contract/listings';
import { toSearchKey } from '../../place-names/search-keys';
import { ALTERNATE_NAME_PENALTY, type PlaceNames } from '../../place-names/weighted-keys';
import { groupLargeTowns } from './large-towns';
import { readBundledNeighborhoods } from './read-bundled-neighborhoods';
import type { GeoName, Town } from './read-geonames';

/** GeoNames has no boundaries, so a town counts as a disc with this many inhabitants per km². */
const TOWN_DENSITY = 1100;
/** Most neighborhoods have no population figure. They rank by this share of their town's. */
const MIN_SHARE_OF_TOWN = 0.02;

export interface NamedNeighborhood extends Position, PlaceNames {
  id: number;
  name: string;
  cityIds: number[];
}

/** 0 at the centre of `town`, and 1 at its edge. */
function measureRelativeDistance(district: GeoName, town: Town): number {
  return measureDistanceKm(district, town) / Math.sqrt(town.population / TOWN_DENSITY / Math.PI);
}

/** The towns that contain `district`, the most specific first. */
function listContainingTowns(district: GeoName, countryTowns: Town[]): Town[] {
  const towns = countryTowns
    .filter(
      (town) => town.admin1 === district.admin1 && measureRelativeDistance(district, town) <= 1,
    )
    .sort(
      (first, second) =>
        measureRelativeDistance(district, first) - measureRelativeDistance(district, second),
    );
  if (district.countryCode !== 'US' || district.admin2 === '') return towns;
  // A US city lies in one county, unless it has no county code, as New York City.
  return [district.admin2, ''].flatMap((county) => towns.filter((town) => town.admin2 === county));
}

/** The `districts` inside a large town, then the bundled table, with one of each name in a town. */
export function buildNeighborhoods(districts: GeoName[], towns: Town[]): NamedNeighborhood[] {
  const largeTowns = groupLargeTowns(towns);
  const neighborhoods = new Map<string, NamedNeighborhood>();
  for (const district of districts) {
    const { name, lat, lng } = district;
    const containingTowns = listContainingTowns(district, largeTowns[district.countryCode] ?? []);
    const [town] = containingTowns;
    const key = `${town?.id} ${toSearchKey(name)}`;
    if (!town || neighborhoods.has(key) || toSearchKey(name) === toSearchKey(town.name)) continue;
    neighborhoods.set(key, {
      id: neighborhoods.size + 1,
      name,
      lat,
      lng,
      cityIds: containingTowns.map(({ id }) => id),
      population: Math.max(district.population, town.population * MIN_SHARE_OF_TOWN),
      primaryNames: [name],
      alternateNames: [],
    });
  }
  for (const { name, nicknames, town, lat, lng } of readBundledNeighborhoods(towns)) {
    const key = `${town.id} ${toSearchKey(name)}`;
    if (neighborhoods.has(key)) continue;
    const countryTowns = largeTowns[town.countryCode] ?? [];
    const containingTowns = listContainingTowns({ ...town, lat, lng }, countryTowns);
    neighborhoods.set(key, {
      id: neighborhoods.size + 1,
      name,
      lat,
      lng,
      cityIds: [...new Set([town, ...containingTowns])].map(({ id }) => id),
      // As alternate names, these never displace a GeoNames place in `resolveCity`. The population
      // cancels their penalty, so that search ranks them like any other neighborhood.
      population: town.population * MIN_SHARE_OF_TOWN * 10 ** ALTERNATE_NAME_PENALTY,
      primaryNames: [],
      alternateNames: [name, ...nicknames],
    });
  }
  return [...neighborhoods.values()];
}
