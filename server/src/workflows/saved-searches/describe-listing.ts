import { formatDateRange } from '@semestay/contract/core';
import { formatListingAmount } from '@semestay/contract/listings';
import type { AnnouncedListing } from '../../queries/search-digests';

/** "Sunny room · $950.00 a month · May 15 – Aug 20, 2027" */
export function describeListing(listing: AnnouncedListing): string {
  return [
    listing.title,
    `${formatListingAmount(listing.priceCents, listing.countryCode)} a month`,
    formatDateRange(listing.availableFrom, listing.availableTo),
  ].join(' · ');
}
