import type { ListingCard } from './listing-cards';

/**
 * The likely (root mean square) distance between the homes of two `listings`, whose positions are
 * `distanceMiles` apart. Each home may be anywhere in the area around its position.
 */
export function estimateMoveMiles(
  distanceMiles: number,
  listings: Pick<ListingCard, 'areaRadiusMiles'>[],
): number {
  const offsets = listings.map(({ areaRadiusMiles }) => (areaRadiusMiles ?? 0) / Math.SQRT2);
  return Math.hypot(distanceMiles, ...offsets);
}
