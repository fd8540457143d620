import type { Queryable } from '../../database/queryable';
import { listCountryNames } from '../../place-names/countries';
import { listRegionNames } from '../../place-names/regions';
import { splitIntoWords, toSearchKey } from '../../place-names/search-keys';
import { listCitiesByKeys, type City, type NamedCity } from '../../queries/cities';

const TRAILING_ZIP = /\s\d{5}(-\d{4})?\s*(?=,|$)/;
const MAX_NAME_WORDS = 8;

/** The search keys of all that may follow a city's name: its region, its country, or both. */
function listQualifierKeys({ countryCode, regionCode }: City): string[] {
  const countries = ['', ...listCountryNames(countryCode)].map(toSearchKey);
  const regions = ['', ...listRegionNames(countryCode, regionCode)].map(toSearchKey);
  return regions.flatMap((region) => countries.map((country) => region + country));
}

/** Without a comma, the name may end after any word: "ann arbor michigan". */
function listNameKeys([firstPart = '', ...qualifiers]: string[]): string[] {
  if (qualifiers.length > 0) return [toSearchKey(firstPart)];
  const words = splitIntoWords(firstPart).slice(0, MAX_NAME_WORDS);
  return words.map((_word, index) => words.slice(0, index + 1).join(''));
}

/**
 * The cities that `typedCity` can mean, largest first. The name must be complete. With `prefix`,
 * the region or country after it may be incomplete.
 */
export async function matchCities(
  database: Queryable,
  typedCity: string,
  qualifierMatch: 'exact' | 'prefix',
): Promise<NamedCity[]> {
  const parts = typedCity.replace(TRAILING_ZIP, '').split(',');
  const typedKey = toSearchKey(parts.join(' '));
  const candidates = await listCitiesByKeys(database, listNameKeys(parts));

  return candidates.filter((city) => {
    // In "Munich, Bavaria, Germany" the region is one that we have no name for.
    const hasUnknownRegion = parts.length === 3 && city.regionCode === null;
    const qualifier = hasUnknownRegion
      ? toSearchKey(parts[2] ?? '')
      : typedKey.slice(city.searchKey.length);
    return listQualifierKeys(city).some((key) =>
      qualifierMatch === 'exact' ? key === qualifier : key.startsWith(qualifier),
    );
  });
}
