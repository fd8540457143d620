import {
  appendPerSpot,
  describeUnavailability,
  formatDateRanges,
  formatListingAmount,
  formatRoomSummary,
  listShownDates,
  type Listing,
} from '@semestay/contract/listings';
import { html, type Html } from '../pages/html';
import type { Page } from '../pages/layout';
import { renderLinkButton } from '../pages/parts';
import { buildClosedPage, renderListingSummary } from './listing-parts';
import { sharePageStyles } from './styles';

function renderGallery(photos: string[]): Html {
  const images = photos.map(
    (url, index) =>
      html`<img src="${url}" alt="Photo ${index + 1} of ${photos.length}" loading="lazy" />`,
  );
  return html`<section class="gallery" aria-label="Photos" tabindex="0">${images}</section>`;
}

function renderTextSection(heading: string, text: string): Html | undefined {
  if (!text) return undefined;
  return html`<h2>${heading}</h2>
    <p class="text" dir="auto">${text}</p>`;
}

export function renderSharePage(listing: Listing): Page {
  const unavailability = describeUnavailability(listing);
  if (unavailability) return buildClosedPage(listing, unavailability);

  const price = formatListingAmount(listing.priceCents, listing.countryCode);
  const dates = formatDateRanges(listShownDates(listing));
  return {
    title: listing.title,
    preview: {
      description: `${price} ${appendPerSpot('a month', listing)} · ${formatRoomSummary(listing)} · ${dates}`,
      url: listing.shareUrl,
      image: listing.photos[0],
    },
    styles: sharePageStyles,
    content: html`${listing.photos.length > 0 && renderGallery(listing.photos)}
      ${renderListingSummary(listing)} ${renderTextSection('About this place', listing.description)}
      ${renderTextSection('House rules', listing.houseRules)}
      <p class="notice">
        Book and pay only inside Semestay. Your first payment is held in escrow until you move in,
        and there is no platform fee.
      </p>
      <div class="pinned">
        ${renderLinkButton(`/app/listing/${listing.id}`, 'Open in Semestay')}
      </div>`,
  };
}
