import type { ListingFilters, PeopleFilters, PlaceFilters } from '@semestay/contract/discovery';
import {
  amenityLabels,
  formatDateRange,
  formatMoney,
  roomTypeLabels,
} from '@semestay/contract/schemaless';

export const featureFilters = [
  { name: 'furnished', label: 'Furnished', icon: 'bed-outline' },
  { name: 'utilitiesIncluded', label: 'Utilities included', icon: 'flash-outline' },
  { name: 'petsAllowed', label: 'Pets allowed', icon: 'paw-outline' },
] as const;

/** One label for each filter that is on, apart from the location. */
export function listFilterLabels(filters: ListingFilters): string[] {
  const {
    from,
    to,
    maxPrice,
    roomType,
    minSpots,
    verifiedOnly,
    sameGender,
    q,
    amenities = [],
  } = filters;
  return [
    from && to && formatDateRange(from, to),
    maxPrice !== undefined && `Up to ${formatMoney(maxPrice)}`,
    roomType && roomTypeLabels[roomType],
    minSpots && `${minSpots}+ open spots`,
    ...featureFilters.map(({ name, label }) => filters[name] && label),
    ...amenities.map((amenity) => amenityLabels[amenity]),
    q && `“${q}”`,
    verifiedOnly && 'Verified only',
    sameGender && 'Only my gender',
  ].filter((label) => typeof label === 'string');
}

export function describeRadius({ city, radiusMiles }: PlaceFilters): string {
  if (radiusMiles) return `Within ${radiusMiles} ${radiusMiles === 1 ? 'mile' : 'miles'}`;
  return city ? `${city.split(',')[0]} and nearby` : 'Every city';
}

export function summarizeFilters(filters: ListingFilters): string {
  return listFilterLabels(filters).join(' · ') || 'Any dates · Any price';
}

export function countPeopleFilters({
  city,
  from,
  minBudget,
  maxBudget,
  verifiedOnly,
  sameGender,
}: PeopleFilters): number {
  const hasBudget = minBudget !== undefined || maxBudget !== undefined;
  return [city, from, hasBudget, verifiedOnly, sameGender].filter(Boolean).length;
}
