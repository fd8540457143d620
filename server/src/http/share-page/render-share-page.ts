import {
  amenityLabels,
  formatDateRanges,
  formatListingAmount,
  formatOpenSpots,
  listFeatureLabels,
  listShownDates,
  roomTypeLabels,
  type Listing,
} from '@semestay/contract/listings';
import { html, type Html } from '../pages/html';
import type { Page } from '../pages/layout';
import { buildMessagePage, renderLinkButton } from '../pages/parts';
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
  const price = formatListingAmount(listing.priceCents, listing.countryCode);
  const deposit = formatListingAmount(listing.depositCents, listing.countryCode);
  const dates = formatDateRanges(listShownDates(listing));
  const summary = `${roomTypeLabels[listing.roomType]} in ${listing.city}`;
  const amenities = listing.amenities.map((amenity) => amenityLabels[amenity]);
  const chipLabels = [dates, formatOpenSpots(listing), ...listFeatureLabels(listing), ...amenities];
  return {
    title: listing.title,
    preview: {
      description: `${price} a month per spot · ${summary} · ${dates}`,
      url: listing.shareUrl,
      image: listing.photos[0],
    },
    styles: sharePageStyles,
    content: html`${listing.photos.length > 0 && renderGallery(listing.photos)}
      <div>
        <h1 dir="auto">${listing.title}</h1>
        <p class="muted">${summary}</p>
      </div>
      <p class="price muted">
        <strong>${price}</strong> a month per spot<br />Deposit ${deposit} per spot
      </p>
      <ul class="chips">
        ${chipLabels.map((label) => html`<li>${label}</li>`)}
      </ul>
      ${renderTextSection('About this place', listing.description)}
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

export const unavailablePage = buildMessagePage({
  title: 'This place is no longer listed',
  text: 'There are more places in the app.',
  status: 404,
  action: renderLinkButton('/app', 'See other places'),
});
