import { listingRefusals, type OriginQuery, type Position } from '@semestay/contract/listings';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../database/queryable';
import { toSearchKey } from '../../place-names/search-keys';
import { getCity, type City } from '../../queries/cities';
import type { PlaceMatch } from '../../queries/place-names';
import { createFieldRefusal } from '../../refusal-error';
import { matchPlaces, toPlace } from './match-places';

/** "Paris" means the capital of France, because it has ten times the population of every other Paris. */
const DOMINANT_WEIGHT_LEAD = 1;
const MAX_CHOICES = 6;

export interface ResolvedCity extends City {
  /** Set when the text named a neighborhood of the city, as "Allston, MA" does. */
  neighborhood?: string;
  /** The centre of that neighborhood, or else of the city. */
  origin: Position;
}

// A city keeps its id, label and position through every reload, so entries need no expiry.
const citiesByTypedText = new LRUCache<string, ResolvedCity>({ max: 2000 });

/** `matches` is sorted by weight, heaviest first. */
function choosePlace(matches: PlaceMatch[], typedKey: string): PlaceMatch | undefined {
  const labelMatches = matches.filter((place) => toSearchKey(toPlace(place).label) === typedKey);
  const labelMatch = labelMatches.find((place) => place.kind === 'city') ?? labelMatches[0];
  if (labelMatch) return labelMatch;

  // A neighborhood's alternate name counts only when no other place matches.
  const preferredMatches = matches.filter((place) => place.kind === 'city' || place.isPrimary);
  const [largest, ...others] = preferredMatches.length > 0 ? preferredMatches : matches;
  if (!largest) return undefined;
  // An alternate name, which is often a historical one, never competes with a larger place's own.
  const runnerUp = others.find(
    (place) => place.cityId !== largest.cityId && (place.isPrimary || !largest.isPrimary),
  );
  const isDominant = !runnerUp || largest.weight - runnerUp.weight >= DOMINANT_WEIGHT_LEAD;
  return isDominant ? largest : undefined;
}

/** The one city that `typedCity` means. Otherwise throws a refusal for `field` with the choices. */
export async function resolveCity(
  database: Queryable,
  typedCity: string,
  field = 'city',
): Promise<ResolvedCity> {
  const cachedCity = citiesByTypedText.get(typedCity);
  if (cachedCity) return cachedCity;

  const places = await matchPlaces(database, typedCity);
  const matches = places.filter((place) => place.kind !== 'campus');
  if (matches.length === 0) throw createFieldRefusal(listingRefusals.cityUnknown, field);

  const place = choosePlace(matches, toSearchKey(typedCity));
  if (!place) {
    const { cityAmbiguous } = listingRefusals;
    const choices = [...new Set(matches.map((match) => toPlace(match).label))].slice(
      0,
      MAX_CHOICES,
    );
    const message = `${cityAmbiguous.message} Choose one: ${choices.join('; ')}.`;
    throw createFieldRefusal(cityAmbiguous, field, message);
  }
  const city = {
    ...(await getCity(database, place.cityId)),
    neighborhood: place.kind === 'neighborhood' ? place.name : undefined,
    origin: { lat: place.lat, lng: place.lng },
  };
  citiesByTypedText.set(typedCity, city);
  return city;
}

export async function findOrigin(
  database: Queryable,
  { lat, lng, city }: OriginQuery,
): Promise<Position | undefined> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  return city === undefined ? undefined : (await resolveCity(database, city)).origin;
}
