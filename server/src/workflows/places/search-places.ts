import type { Page } from '@semestay/contract/core';
import type { Place, PlaceQuery, Position } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import { toSearchKey } from '../../place-names/search-keys';
import { selectNearestCity } from '../../queries/cities';
import { listPlacesByPrefix, listZipCodesByPrefix } from '../../queries/places';
import { matchCities } from './match-cities';
import { toCityPlace } from './resolve-city';

const ZIP_PREFIX = /^(\d{1,5})(?:-\d{0,4})?$/;

async function listMatches(database: Queryable, { q, kind, limit }: PlaceQuery): Promise<Place[]> {
  const includesKind = (candidate: Place['kind']): boolean => !kind || kind === candidate;

  const zipPrefix = ZIP_PREFIX.exec(q)?.[1];
  if (zipPrefix && includesKind('zip')) return listZipCodesByPrefix(database, zipPrefix, limit);

  const prefix = toSearchKey(q);
  if (prefix === '') return [];
  const places = await listPlacesByPrefix(database, prefix, {
    cityLimit: includesKind('city') ? limit : 0,
    campusLimit: includesKind('campus') ? limit : 0,
  });

  const mayHaveQualifier = q.includes(',') || !places.some((place) => place.kind === 'city');
  if (!mayHaveQualifier || !includesKind('city')) return places;
  const cities = await matchCities(database, q, 'prefix');
  return [...cities.map(toCityPlace), ...places];
}

export async function searchPlaces(context: Context, query: PlaceQuery): Promise<Page<Place>> {
  const matches = await listMatches(context.database, query);
  // One place can match by several of its names.
  const uniquePlaces = new Map(matches.map((place) => [place.label + place.city, place]));
  return { items: [...uniquePlaces.values()].slice(0, query.limit), nextCursor: null };
}

export async function getNearestCity(context: Context, position: Position): Promise<Place> {
  return toCityPlace(await selectNearestCity(context.database, position));
}
