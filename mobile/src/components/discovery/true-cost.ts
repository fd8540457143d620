import { buildRentSchedule, meetsMinimumStay, sumAmounts } from '@semestay/contract/bookings';
import type { ListingCard, ListingFilters } from '@semestay/contract/discovery';

export type PricedListing = Pick<
  ListingCard,
  'priceCents' | 'depositCents' | 'countryCode' | 'availableFrom' | 'availableTo'
>;

/** The rent for the searched dates, or null when they are unset or cannot be booked at `listing`. */
export function computeTotalRent(
  listing: PricedListing,
  { from, to }: ListingFilters,
): number | null {
  if (!from || !to || !meetsMinimumStay(from, to)) return null;
  if (from < listing.availableFrom || to > listing.availableTo) return null;
  return sumAmounts(
    buildRentSchedule({ startDate: from, endDate: to, rentCents: listing.priceCents }),
  );
}
