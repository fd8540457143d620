import type { ListingFilters } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import type { ListingSearch } from '../../queries/deck';
import type { CardViewer } from '../../queries/listing-cards';
import { buildCoverPhotoUrl } from '../media/photo-urls';
import { resolveCity } from '../places/resolve-city';

export function createCardViewer(context: Context, userId: string): CardViewer {
  const coverUrlTemplate = JSON.stringify(buildCoverPhotoUrl(context, '{id}', 'active'));
  return { userId, now: context.clock.now(), coverUrlTemplate };
}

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
