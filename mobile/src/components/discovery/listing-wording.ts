import type { ListingCard, SplitStayOffer } from '@semestay/contract/discovery';
import { estimateMoveMiles } from '@semestay/contract/schemaless';
import type { SearchPlace } from '@/store/deck-filters';

const MAX_MILES_WITH_DECIMAL = 10;

type LocatedListing = Pick<
  ListingCard,
  'city' | 'zip' | 'neighborhood' | 'positionSource' | 'distanceMiles' | 'areaRadiusMiles'
>;

function formatWholeNumber(value: number): string {
  return Math.round(value).toLocaleString('en-US');
}

function formatMiles(miles: number): string {
  // A position is rounded by up to half a mile, so zero would claim too much.
  if (miles === 0) return 'under 0.5 mi';
  if (miles < MAX_MILES_WITH_DECIMAL) return `${miles.toFixed(1)} mi`;
  return `${formatWholeNumber(miles)} mi`;
}

function formatMileRange(miles: number, radiusMiles: number): string {
  const farthest = formatWholeNumber(Math.ceil(miles + radiusMiles));
  const nearestMiles = Math.floor(miles - radiusMiles);
  return nearestMiles > 0
    ? `about ${formatWholeNumber(nearestMiles)} to ${farthest} mi`
    : `up to about ${farthest} mi`;
}

function getCityName(cityLabel: string): string {
  return cityLabel.replace(/,.*/, '');
}

/**
 * "Kerrytown, 1.2 mi from Huron College", "ZIP 48104 area, about 1 to 3 mi from central Ann Arbor",
 * or "In Ann Arbor" when the distance is unknown.
 */
export function describeLocation(
  listing: LocatedListing,
  { city, originLabel }: SearchPlace,
  { hasOrigin = true } = {},
): string {
  const { neighborhood, distanceMiles, areaRadiusMiles } = listing;
  const cityName = getCityName(listing.city);
  if (distanceMiles === null) return `In ${neighborhood ? `${neighborhood}, ` : ''}${cityName}`;

  const origin = originLabel ?? `central ${getCityName(city ?? listing.city)}`;
  const distance =
    areaRadiusMiles === null
      ? formatMiles(distanceMiles)
      : formatMileRange(distanceMiles, areaRadiusMiles);
  const text = [
    listing.positionSource === 'neighborhood' ? `${neighborhood} area` : neighborhood,
    listing.city !== city && cityName,
    listing.positionSource === 'zip' && `ZIP ${listing.zip} area`,
    hasOrigin ? `${distance} from ${origin}` : distance,
  ]
    .filter(Boolean)
    .join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "about 2 mi apart", and then ", maybe up to 5" when either place is known only by its area. */
export function describeMove({ first, second, distanceMiles }: SplitStayOffer): string {
  const estimatedMiles = estimateMoveMiles(distanceMiles, [first.listing, second.listing]);
  // Both positions are rounded, so a fraction would claim too much.
  const likelyMiles = Math.max(1, Math.round(estimatedMiles));
  const radiusMiles = (first.listing.areaRadiusMiles ?? 0) + (second.listing.areaRadiusMiles ?? 0);
  const maxMiles = Math.round(distanceMiles + radiusMiles);
  return `about ${likelyMiles} mi apart${maxMiles > likelyMiles ? `, maybe up to ${maxMiles}` : ''}`;
}
