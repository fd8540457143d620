import type { ListingCard } from '@semestay/contract/discovery';

const MAX_MILES_WITH_DECIMAL = 10;

function formatMiles(miles: number): string {
  // A position is rounded by up to half a mile, so zero would claim too much.
  if (miles === 0) return 'Under 0.5 mi';
  if (miles < MAX_MILES_WITH_DECIMAL) return `${miles.toFixed(1)} mi`;
  return `${Math.round(miles).toLocaleString('en-US')} mi`;
}

/** "1.2 mi from University of Michigan", or "In Ann Arbor" when the distance is unknown. */
export function describeLocation(
  { distanceMiles, city }: Pick<ListingCard, 'distanceMiles' | 'city'>,
  originLabel: string | undefined,
): string {
  const [cityName] = city.split(',');
  if (distanceMiles === null) return `In ${cityName}`;
  return `${formatMiles(distanceMiles)} from ${originLabel ?? `central ${cityName}`}`;
}
