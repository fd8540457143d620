import type { Origin } from '@semestay/contract/discovery';
import { measureMiles } from '@semestay/contract/listings';
import type { ListingRow } from '../../queries/listings';

/** Measured to the coarse position, so that no number of origins locates the home. */
export function measureListingDistance(
  row: Pick<ListingRow, 'positionSource' | 'coarseLat' | 'coarseLng'>,
  { lat, lng }: Origin = {},
): number | null {
  if (lat === undefined || lng === undefined || row.positionSource === 'city') return null;
  return measureMiles({ lat, lng }, { lat: row.coarseLat, lng: row.coarseLng });
}
