import { listingRefusals, type Place } from '@semestay/contract/listings';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../database/queryable';
import { toSearchKey } from '../../place-names/search-keys';
import type { City, NamedCity } from '../../queries/cities';
import { createFieldRefusal } from '../../refusal-error';
import { matchCities } from './match-cities';

export function toCityPlace({ label, lat, lng }: City): Place {
  return { kind: 'city', label, city: label, lat, lng };
}

/** "Paris" means the capital of France, because every other Paris is this many times smaller. */
const DOMINANCE_RATIO = 10;
const MAX_CHOICES = 6;

// The city list is bundled and never changes, so entries need no expiry.
const citiesByTypedText = new LRUCache<string, City>({ max: 2000 });

/** `matches` is sorted by population, largest first. */
function chooseCity(matches: NamedCity[], typedKey: string): City | undefined {
  const labelMatch = matches.find((city) => toSearchKey(city.label) === typedKey);
  if (labelMatch) return labelMatch;

  const [largest, ...others] = matches;
  if (!largest) return undefined;
  // An alternate name, which is often a historical one, never competes with a larger city's own.
  const runnerUp = others.find((city) => city.isPrimary || !largest.isPrimary);
  const isDominant = !runnerUp || largest.population >= DOMINANCE_RATIO * runnerUp.population;
  return isDominant ? largest : undefined;
}

/** The one city that `typedCity` means. Otherwise throws a refusal for `field` with the choices. */
export async function resolveCity(
  database: Queryable,
  typedCity: string,
  field = 'city',
): Promise<City> {
  const cachedCity = citiesByTypedText.get(typedCity);
  if (cachedCity) return cachedCity;

  const matches = await matchCities(database, typedCity, 'exact');
  if (matches.length === 0) throw createFieldRefusal(listingRefusals.cityUnknown, field);

  const city = chooseCity(matches, toSearchKey(typedCity));
  if (!city) {
    const { cityAmbiguous } = listingRefusals;
    const choices = matches.slice(0, MAX_CHOICES).map((match) => match.label);
    const message = `${cityAmbiguous.message} Choose one: ${choices.join('; ')}.`;
    throw createFieldRefusal(cityAmbiguous, field, message);
  }
  citiesByTypedText.set(typedCity, city);
  return city;
}
