import { describeUnavailability, type Listing } from '@semestay/contract/listings';
import { renderSVG } from 'uqr';
import { html, Html } from '../pages/html';
import type { Page } from '../pages/layout';
import { buildClosedPage, renderListingSummary } from './listing-parts';
import { flyerStyles } from './styles';

/** More would push the QR code onto a second sheet. */
const MAX_FACT_COUNT = 8;
/** Scanners read all eight masks, and scoring them to pick one takes most of a code's time. */
const QR_OPTIONS = { ecc: 'M', border: 3, maskPattern: 2 } as const;

export function renderFlyer(listing: Listing): Page {
  const unavailability = describeUnavailability(listing);
  if (unavailability) return buildClosedPage(listing, unavailability);

  const [coverUrl] = listing.photos;
  return {
    title: `Flyer: ${listing.title}`,
    styles: flyerStyles,
    content: html`<p class="headline">
        ${listing.roomType === 'entire' ? 'Place' : 'Room'} for rent
      </p>
      ${coverUrl && html`<img class="cover" src="${coverUrl}" alt="Photo of the place" />`}
      ${renderListingSummary(listing, MAX_FACT_COUNT)}
      ${!coverUrl && html`<p class="description" dir="auto">${listing.description}</p>`}
      <section class="scan">
        <div role="img" aria-label="QR code of the link">
          ${new Html(renderSVG(listing.shareUrl, QR_OPTIONS))}
        </div>
        <div>
          <h2>Scan to see it and book</h2>
          <p>Your first payment is held in escrow until you move in. There is no platform fee.</p>
          <a href="${listing.shareUrl}">${listing.shareUrl}</a>
        </div>
      </section>`,
  };
}
