import {
  amenityLabels,
  appendPerSpot,
  formatDateRanges,
  formatListingAmount,
  formatOpenSpots,
  formatRoomSummary,
  listFeatureLabels,
  listHomeSizeLabels,
  listShownDates,
  type Listing,
} from '@semestay/contract/listings';
import { html, type Html } from '../pages/html';
import type { Page } from '../pages/layout';
import { buildMessagePage, renderLinkButton } from '../pages/parts';

function listFactLabels(listing: Listing): string[] {
  return [
    formatDateRanges(listShownDates(listing)),
    formatOpenSpots(listing),
    ...listFeatureLabels(listing),
    ...listHomeSizeLabels(listing),
    ...listing.amenities.map((amenity) => amenityLabels[amenity]),
  ];
}

/** The title, price and facts that the share page and the flyer have in common. */
export function renderListingSummary(listing: Listing, maxFactCount?: number): Html {
  const formatAmount = (cents: number): string => formatListingAmount(cents, listing.countryCode);
  const { priceCents, depositCents, utilitiesCents } = listing;
  const factLabels = listFactLabels(listing).slice(0, maxFactCount);
  return html`<div>
      <h1 dir="auto">${listing.title}</h1>
      <p class="muted">${formatRoomSummary(listing)}</p>
    </div>
    <p class="price muted">
      <strong>${formatAmount(priceCents)}</strong> ${appendPerSpot('a month', listing)}<br />
      ${depositCents > 0 ? appendPerSpot(`Deposit ${formatAmount(depositCents)}`, listing) : 'No deposit'}
      ${utilitiesCents !== null && `· Utilities about ${formatAmount(utilitiesCents)} a month`}
    </p>
    <ul class="chips">
      ${factLabels.map((label) => html`<li>${label}</li>`)}
    </ul>`;
}

const otherPlacesButton = renderLinkButton('/app', 'See other places');

export const unavailablePage = buildMessagePage({
  title: 'This place is no longer listed',
  text: 'There are more places in the app.',
  status: 404,
  action: otherPlacesButton,
});

/** For a published listing that nobody can book. Its link preview must not advertise it. */
export function buildClosedPage(listing: Listing, reason: string): Page {
  return buildMessagePage({
    title: 'This place is no longer available',
    text: `${listing.title}, ${listing.city}. ${reason}`,
    action: otherPlacesButton,
  });
}
