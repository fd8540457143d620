import type { Page } from '@semestay/contract/core';
import type { Place, PlaceQuery, Position } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import { buildSearchKeys, omitStopWords } from '../../place-names/search-keys';
import { getCityAround } from '../../queries/cities';
import {
  listCampusesByWords,
  listPlacesByKeysOrPrefixes,
  type NamedPlaceKind,
  type PlaceMatch,
} from '../../queries/place-names';
import { listZipCodesByPrefix } from '../../queries/places';
import {
  listCandidateKeys,
  matchMisspelledPlaces,
  parseTypedPlace,
  selectMatchingPlaces,
} from './match-places';
import { rankPlaces } from './rank-places';
import { findOrigin } from './resolve-city';

const ZIP_PREFIX = /^(\d{1,5})(?:-\d{0,4})?$/;
/** In "boston u" the letter means "university". After a comma it starts a state or country. */
const TRAILING_U = /[^,\s]\s+u$/i;
/** Text that matches a place of 30,000 people or more is taken to have no typo. */
const MIN_CONVINCING_WEIGHT = 4.5;
const MAX_CONVINCING_COUNT = 10;

function sortCampusesFirst(places: Place[]): Place[] {
  return [
    ...places.filter((place) => place.kind === 'campus'),
    ...places.filter((place) => place.kind !== 'campus'),
  ];
}

async function listNamedPlaces(
  database: Queryable,
  query: PlaceQuery,
  kinds: NamedPlaceKind[],
): Promise<Place[]> {
  const words = parseTypedPlace(query.q);
  if (words.length === 0) return [];
  const campusWords = kinds.includes('campus') ? omitStopWords(words) : [];
  const hasKind = (place: PlaceMatch): boolean => kinds.includes(place.kind);

  const { byKey, byPrefix } = await listPlacesByKeysOrPrefixes(
    database,
    listCandidateKeys(query.q),
    {
      prefixes: buildSearchKeys(words),
      kinds,
      // Ranking reorders the matches, and a place can match by several names.
      limit: query.limit * 2,
    },
  );
  const exact = selectMatchingPlaces(byKey, query.q, 'prefix').filter(hasKind);
  // The weaker kinds of match are looked for only where they could reach the top of the list.
  const convincingCount = [...exact, ...byPrefix].filter(
    (place) => place.weight >= MIN_CONVINCING_WEIGHT,
  ).length;
  const needsCampuses = campusWords.length > 0 && convincingCount < MAX_CONVINCING_COUNT;
  const [byWords, misspelled, origin] = await Promise.all([
    needsCampuses ? listCampusesByWords(database, campusWords, query.limit) : [],
    convincingCount === 0 ? matchMisspelledPlaces(database, words) : [],
    findOrigin(database, query),
  ]);
  const places = rankPlaces(
    { exact, prefix: byPrefix, words: byWords, typo: misspelled.filter(hasKind) },
    origin,
  );
  return TRAILING_U.test(query.q) ? sortCampusesFirst(places) : places;
}

async function listMatches(database: Queryable, query: PlaceQuery): Promise<Place[]> {
  const { q, kind, limit } = query;
  const zipPrefix = ZIP_PREFIX.exec(q)?.[1];
  if (zipPrefix && (!kind || kind === 'zip'))
    return listZipCodesByPrefix(database, zipPrefix, limit);
  if (kind === 'zip') return [];
  return listNamedPlaces(database, query, kind ? [kind] : ['city', 'neighborhood', 'campus']);
}

export async function searchPlaces(context: Context, query: PlaceQuery): Promise<Page<Place>> {
  const places = await listMatches(context.database, query);
  return { items: places.slice(0, query.limit), nextCursor: null };
}

export async function getNearestCity(context: Context, position: Position): Promise<Place> {
  const { label, lat, lng } = await getCityAround(context.database, position);
  return { kind: 'city', label, city: label, lat, lng };
}
