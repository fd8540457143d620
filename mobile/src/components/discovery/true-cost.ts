import type { ListingCard, ListingFilters } from '@semestay/contract/discovery';
import {
  findCoveringDates,
  listShownDates,
  meetsMinimumStay,
  sumRent,
} from '@semestay/contract/schemaless';

type PricedListing = Pick<
  ListingCard,
  'priceCents' | 'availableFrom' | 'availableTo' | 'openDates'
>;

/** The rent for the searched dates, or null when they are unset or cannot be booked at `listing`. */
export function computeTotalRent(
  listing: PricedListing,
  { from, to }: ListingFilters,
): number | null {
  if (!from || !to || !meetsMinimumStay(from, to)) return null;
  if (!findCoveringDates(listShownDates(listing), from, to)) return null;
  return sumRent({ startDate: from, endDate: to, rentCents: listing.priceCents });
}
