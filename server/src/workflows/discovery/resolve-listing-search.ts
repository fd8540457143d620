import type { ListingFilters } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import type { ListingSearch } from '../../queries/deck';
import { resolveCity } from '../places/resolve-city';

/** Resolves the typed city, whose centre is the origin unless `filters` name another. */
export async function resolveListingSearch(
  context: Context,
  filters: ListingFilters,
): Promise<ListingSearch> {
  if (!filters.city) return filters;
  const city = await resolveCity(context.database, filters.city);
  return {
    ...filters,
    cityId: city.id,
    lat: filters.lat ?? city.lat,
    lng: filters.lng ?? city.lng,
  };
}
