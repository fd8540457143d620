import type { DeckCount, ListingCard } from '@semestay/contract/discovery';

const MAX_MILES_WITH_DECIMAL = 10;

/** "Ann Arbor, MI" → "Ann Arbor" */
export function shortenPlaceLabel(label: string): string {
  return label.replace(/,.*/, '');
}

function formatMiles(miles: number): string {
  if (miles === 0) return 'Under 0.5 mi';
  if (miles < MAX_MILES_WITH_DECIMAL) return `${miles.toFixed(1)} mi`;
  return `${Math.round(miles).toLocaleString('en-US')} mi`;
}

/** "1.2 mi from University of Michigan", or "In Ann Arbor" when the distance is unknown. */
export function describeLocation(
  { distanceMiles, city }: Pick<ListingCard, 'distanceMiles' | 'city'>,
  originLabel = `central ${city}`,
): string {
  if (distanceMiles === null) return `In ${shortenPlaceLabel(city)}`;
  return `${formatMiles(distanceMiles)} from ${shortenPlaceLabel(originLabel)}`;
}

export function formatDeckCount({ count, isCapped }: DeckCount): string {
  return isCapped ? `${count}+` : String(count);
}
