import { formatDateRange } from '@semestay/contract/core';
import {
  amenityLabels,
  formatListingAmount,
  formatOpenSpots,
  listFeatureLabels,
  roomTypeLabels,
  type Listing,
} from '@semestay/contract/listings';
import escapeHtml from 'escape-html';
import { sharePageStyles } from './styles';

interface PageParts {
  title: string;
  /** Open Graph properties, without their `og:` prefix. */
  preview: Record<string, string | undefined>;
  contentHtml: string;
  link: { href: string; label: string };
}

function renderPage({ title, preview, contentHtml, link }: PageParts): string {
  const previewTags = Object.entries({ site_name: 'Semestay', type: 'website', title, ...preview })
    .filter(([, content]) => content)
    .map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="twitter:card" content="summary_large_image">
${previewTags.join('\n')}
<link rel="icon" href="/app/favicon.ico">
<title>${escapeHtml(title)} · Semestay</title>
<style>${sharePageStyles}</style>
</head>
<body>
<header>Semestay</header>
<main>${contentHtml}</main>
<footer><a href="${link.href}">${link.label}</a></footer>
</body>
</html>`;
}

function renderGallery(photos: string[]): string {
  if (photos.length === 0) return '';
  const images = photos.map(
    (url, index) =>
      `<img src="${escapeHtml(url)}" alt="Photo ${index + 1} of ${photos.length}" loading="lazy">`,
  );
  return `<section class="gallery" aria-label="Photos" tabindex="0">${images.join('')}</section>`;
}

function renderChips(labels: string[]): string {
  return `<ul class="chips">${labels.map((label) => `<li>${escapeHtml(label)}</li>`).join('')}</ul>`;
}

function renderTextSection(heading: string, text: string): string {
  return text && `<h2>${heading}</h2><p class="text" dir="auto">${escapeHtml(text)}</p>`;
}

export function renderSharePage(listing: Listing): string {
  const price = formatListingAmount(listing.priceCents, listing.countryCode);
  const deposit = formatListingAmount(listing.depositCents, listing.countryCode);
  const dates = formatDateRange(listing.availableFrom, listing.availableTo);
  const summary = `${roomTypeLabels[listing.roomType]} in ${listing.city}`;
  const amenities = listing.amenities.map((amenity) => amenityLabels[amenity]);
  return renderPage({
    title: listing.title,
    preview: {
      description: `${price} a month per spot · ${summary} · ${dates}`,
      url: listing.shareUrl,
      image: listing.photos[0],
    },
    contentHtml: `
${renderGallery(listing.photos)}
<div><h1 dir="auto">${escapeHtml(listing.title)}</h1><p class="soft">${escapeHtml(summary)}</p></div>
<p class="price"><strong>${price}</strong> a month per spot<br>Deposit ${deposit} per spot</p>
${renderChips([dates, formatOpenSpots(listing), ...listFeatureLabels(listing), ...amenities])}
${renderTextSection('About this place', listing.description)}
${renderTextSection('House rules', listing.houseRules)}
<p class="notice">Book and pay only inside Semestay. Your first payment is held in escrow until you
move in, and there is no platform fee.</p>`,
    link: { href: `/app/listing/${listing.id}`, label: 'Open in Semestay' },
  });
}

export function renderUnavailablePage(): string {
  const title = 'This place is no longer listed';
  return renderPage({
    title,
    preview: {},
    contentHtml: `<h1>${title}</h1><p class="soft">There are more places in the app.</p>`,
    link: { href: '/app', label: 'See other places' },
  });
}
