import { searchRadii, type PlaceFilters } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import type { City } from '../../queries/cities';
import type { SearchArea } from '../../queries/listing-search';
import { resolveCity } from '../places/resolve-city';

export type SearchedCity = Pick<City, 'id' | 'lat' | 'lng' | 'timeZone'>;

export async function resolveSearchedCity(
  context: Context,
  { city }: PlaceFilters,
): Promise<SearchedCity | undefined> {
  if (!city) return undefined;
  const { id, timeZone, origin } = await resolveCity(context.database, city);
  return { id, timeZone, ...origin };
}

/** A stated radius is exact. Without one, the area is all of `city` and the default radius. */
export function buildSearchArea(
  { lat, lng, radiusMiles }: PlaceFilters,
  city: SearchedCity | undefined,
): SearchArea {
  if (!city) {
    return lat === undefined ? {} : { lat, lng, radiusMiles: radiusMiles ?? searchRadii.maxMiles };
  }
  return {
    cityId: radiusMiles === undefined ? city.id : undefined,
    lat: lat ?? city.lat,
    lng: lng ?? city.lng,
    radiusMiles: radiusMiles ?? searchRadii.defaultMiles,
  };
}
