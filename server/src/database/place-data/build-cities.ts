import { z } from 'zod';
import { getCountryName, usesLatinScript } from '../../place-names/countries';
import { findRegionCode } from '../../place-names/regions';
import { toSearchKey } from '../../place-names/search-keys';
import type { PlaceNames } from '../../place-names/weighted-keys';
import type { City } from '../../queries/cities';
import { findNearest } from './find-nearest';
import { groupLargeTowns, MIN_LARGE_TOWN_POPULATION } from './large-towns';
import { nicknamesSchema, readDataFile } from './read-data-file';
import type { Town } from './read-geonames';

/** Leaves out airport codes, and machine transliterations, which GeoNames writes in lowercase. */
const CAPITALIZED_LATIN_NAME = /^(?=\p{Lu}.*\p{Ll})[\p{Script=Latin} .'’-]{3,}$/u;
const NON_LATIN_NAME = /^\P{Script=Latin}+$/u;

/** A smaller city has names in other scripts only if its country writes in one. */
const MIN_POPULATION_FOR_ALL_SCRIPTS = 500_000;

const nicknameRowSchema = z.object({ city: z.string(), nicknames: nicknamesSchema });

export interface NamedCity extends PlaceNames {
  city: City;
}

/** The Latin-script alternates of a US city are mostly former names, such as "Google" for Topeka. */
function listAlternateNames({ alternateNames, countryCode, population }: Town): string[] {
  if (population < MIN_LARGE_TOWN_POPULATION) return [];
  const hasOtherScripts =
    population >= MIN_POPULATION_FOR_ALL_SCRIPTS || !usesLatinScript(countryCode);
  return alternateNames
    .split(',')
    .filter((name) =>
      NON_LATIN_NAME.test(name)
        ? hasOtherScripts
        : countryCode !== 'US' && CAPITALIZED_LATIN_NAME.test(name),
    );
}

function toCity(
  { id, countryCode, admin1, population, timeZone, lat, lng }: Town,
  name: string,
): City {
  const regionCode = findRegionCode(countryCode, admin1);
  const countryName = countryCode === 'US' && regionCode ? null : getCountryName(countryCode);
  const label = [name, regionCode, countryName].filter(Boolean).join(', ');
  return { id, name, label, countryCode, regionCode, population, timeZone, lat, lng };
}

/**
 * Every stored city keeps its id, label and position, because listings and devices refer to them.
 * Of new namesakes the largest keeps its name, and the others become "Newport (near Telford)".
 */
export function buildCities(towns: Town[], storedCities: City[]): NamedCity[] {
  const largeTowns = groupLargeTowns(towns);
  const nicknames = new Map(
    readDataFile('city-nicknames.csv', nicknameRowSchema).map((row) => [row.city, row.nicknames]),
  );
  const usedLabelKeys = new Set(storedCities.map((city) => toSearchKey(city.label)));
  // A stored city that GeoNames no longer lists as one is still found by its label.
  const cities = new Map<number, NamedCity>(
    storedCities.map((city) => [
      city.id,
      { city, population: 0, primaryNames: [], alternateNames: [city.label] },
    ]),
  );

  function claimLabel(city: City): City | undefined {
    const labelKey = toSearchKey(city.label);
    if (usedLabelKeys.has(labelKey)) return undefined;
    usedLabelKeys.add(labelKey);
    return city;
  }

  function claimNamesakeLabel(town: Town): City | undefined {
    const neighbors = largeTowns[town.countryCode]?.filter(({ name }) => name !== town.name);
    const neighbor = findNearest(town, neighbors ?? []);
    return neighbor && claimLabel(toCity(town, `${town.name} (near ${neighbor.name})`));
  }

  for (const town of towns.toSorted((first, second) => second.population - first.population)) {
    const city =
      cities.get(town.id)?.city ?? claimLabel(toCity(town, town.name)) ?? claimNamesakeLabel(town);
    if (!city) continue;
    city.population = town.population;
    city.timeZone = town.timeZone;
    cities.set(town.id, {
      city,
      population: town.population,
      primaryNames: [city.name, town.name, town.asciiName, ...(nicknames.get(city.label) ?? [])],
      alternateNames: listAlternateNames(town),
    });
  }
  return [...cities.values()];
}
