import type { Town } from './read-geonames';

export const MIN_LARGE_TOWN_POPULATION = 50_000;

/** The towns that have neighborhoods and alternate names, by country code. */
export function groupLargeTowns(towns: Town[]): Record<string, Town[]> {
  const townsByCountry: Record<string, Town[]> = {};
  for (const town of towns) {
    if (town.population >= MIN_LARGE_TOWN_POPULATION)
      (townsByCountry[town.countryCode] ??= []).push(town);
  }
  return townsByCountry;
}
