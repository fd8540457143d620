import {
  appendPerSpot,
  formatDateRanges,
  formatListingAmount,
  formatRoomSummary,
  listFeatureLabels,
  listShownDates,
  type Listing,
} from '@semestay/contract/listings';

/** A post for a group chat. Like the share page, it holds no address. */
export function buildShareMessage(listing: Listing): string {
  const price = formatListingAmount(listing.priceCents, listing.countryCode);
  return [
    listing.title,
    formatRoomSummary(listing),
    `${price} ${appendPerSpot('a month', listing)}`,
    formatDateRanges(listShownDates(listing)),
    listFeatureLabels(listing).join(' · '),
    `Details and booking: ${listing.shareUrl}`,
  ]
    .filter(Boolean)
    .join('\n');
}
