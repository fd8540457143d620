import { measureDistanceKm, type Place } from '@semestay/contract/listings';
import type { Queryable } from '../../database/queryable';
import { listQualifierKeys } from '../../place-names/qualifiers';
import { buildSearchKeys, splitIntoWords } from '../../place-names/search-keys';
import { listTypoCorrections } from '../../place-names/typo-corrections';
import { listPlacesByKeys, type PlaceMatch } from '../../queries/place-names';

const TRAILING_ZIP = /\s\d{5}(-\d{4})?\s*(?=,|$)/;
const MAX_WORDS = 20;
const MAX_QUALIFIER_WORDS_AFTER_TYPO = 2;
const MAX_DISTANCE_TO_QUALIFYING_CITY_KM = 25;

/** With `prefix`, what follows a place's name may be incomplete: "cambridge, mass". */
type QualifierMatch = 'exact' | 'prefix';

/** One way to read typed words: a name, then what says where it is. */
interface Reading {
  nameKeys: string[];
  qualifierWords: string[];
}

export function toPlace({ kind, name, cityLabel, lat, lng }: PlaceMatch): Place {
  const label = { city: cityLabel, neighborhood: `${name}, ${cityLabel}`, campus: name }[kind];
  return { kind, label, city: cityLabel, lat, lng };
}

export function parseTypedPlace(typedPlace: string): string[] {
  return splitIntoWords(typedPlace.replace(TRAILING_ZIP, '')).slice(0, MAX_WORDS);
}

/** The name may end after any word: "ann arbor michigan". */
function listReadings(words: string[]): Reading[] {
  return words.map((_word, index) => ({
    nameKeys: buildSearchKeys(words.slice(0, index + 1)),
    qualifierWords: words.slice(index + 1),
  }));
}

function selectNamed(candidates: PlaceMatch[], { nameKeys }: Reading): PlaceMatch[] {
  return candidates.filter((place) => nameKeys.includes(place.searchKey));
}

function selectQualified(
  candidates: PlaceMatch[],
  readings: Reading[],
  qualifierMatch: QualifierMatch,
): PlaceMatch[] {
  return readings.flatMap((reading) => {
    const qualifier = reading.qualifierWords.join('');
    const isMatch = (key: string): boolean =>
      qualifierMatch === 'exact' ? key === qualifier : key.startsWith(qualifier);
    return selectNamed(candidates, reading).filter(
      (place) => qualifier === '' || listQualifierKeys(place).some(isMatch),
    );
  });
}

/** A larger city nearby also says where a place is: "east village nyc". */
function selectNearQualifyingCity(candidates: PlaceMatch[], readings: Reading[]): PlaceMatch[] {
  const cities = candidates.filter((place) => place.kind === 'city' && place.isPrimary);
  return readings.flatMap((reading) => {
    const qualifyingCities = selectQualified(cities, listReadings(reading.qualifierWords), 'exact');
    return selectNamed(candidates, reading).filter((place) =>
      qualifyingCities.some(
        (city) =>
          city.weight > place.weight &&
          city.regionCode === place.regionCode &&
          measureDistanceKm(place, city) <= MAX_DISTANCE_TO_QUALIFYING_CITY_KM,
      ),
    );
  });
}

/** In "Munich, Bavaria, Germany" the region is one that we have no name for. */
function omitRegion(typedPlace: string): string | undefined {
  const [name, region, country, ...otherParts] = typedPlace.split(',');
  return region && country && otherParts.length === 0 ? `${name},${country}` : undefined;
}

/** The search keys of the candidates that `selectMatchingPlaces` needs. */
export function listCandidateKeys(typedPlace: string): string[] {
  const readings = listReadings(parseTypedPlace(typedPlace));
  const qualifierReadings = readings.flatMap((reading) => listReadings(reading.qualifierWords));
  const keys = [...readings, ...qualifierReadings].flatMap((reading) => reading.nameKeys);
  const placeWithoutRegion = omitRegion(typedPlace);
  return placeWithoutRegion ? [...keys, ...listCandidateKeys(placeWithoutRegion)] : keys;
}

/** The `candidates` whose complete name or nickname starts `typedPlace` and fits the rest of it. */
export function selectMatchingPlaces(
  candidates: PlaceMatch[],
  typedPlace: string,
  qualifierMatch: QualifierMatch,
): PlaceMatch[] {
  const readings = listReadings(parseTypedPlace(typedPlace));
  const matches = new Set([
    ...selectQualified(candidates, readings, qualifierMatch),
    ...selectNearQualifyingCity(candidates, readings),
  ]);
  const placeWithoutRegion = omitRegion(typedPlace);
  if (matches.size === 0 && placeWithoutRegion) {
    const places = selectMatchingPlaces(candidates, placeWithoutRegion, qualifierMatch);
    return places.filter((place) => place.regionCode === null);
  }
  return candidates.filter((place) => matches.has(place));
}

/** The places that `typedPlace` names in full, heaviest first. */
export async function matchPlaces(database: Queryable, typedPlace: string): Promise<PlaceMatch[]> {
  const candidates = await listPlacesByKeys(database, listCandidateKeys(typedPlace));
  return selectMatchingPlaces(candidates, typedPlace, 'exact');
}

/** The places that `words` would name if one typo in the name's expanded key were corrected. */
export async function matchMisspelledPlaces(
  database: Queryable,
  words: string[],
): Promise<PlaceMatch[]> {
  const readings = listReadings(words)
    .filter((reading) => reading.qualifierWords.length <= MAX_QUALIFIER_WORDS_AFTER_TYPO)
    .map((reading) => ({
      ...reading,
      nameKeys: reading.nameKeys.slice(-1).flatMap(listTypoCorrections),
    }));
  const searchKeys = readings.flatMap((reading) => reading.nameKeys);
  if (searchKeys.length === 0) return [];
  return selectQualified(await listPlacesByKeys(database, searchKeys), readings, 'prefix');
}
