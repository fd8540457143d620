import { meetsMinimumStay } from '@semestay/contract/bookings';
import { addCalendarDays, formatMoney, limits } from '@semestay/contract/core';
import { searchRadii, type ListingFilters } from '@semestay/contract/discovery';

export interface FilterWidening {
  /** Completes "6 more …". */
  description: string;
  changes: ListingFilters;
}

const PRICE_STEP_CENTS = 50_00;
const PRICE_RAISE_PERCENTAGES = [110, 130];
const DATE_SHIFTS = [
  { dayCount: 7, wording: 'a week' },
  { dayCount: 21, wording: 'three weeks' },
];

const REMOVABLE_FILTERS: [keyof ListingFilters, string][] = [
  ['q', 'without those words'],
  ['amenities', 'with other amenities'],
  ['roomType', 'with any room type'],
  ['minSpots', 'with fewer open spots'],
  ['furnished', 'unfurnished'],
  ['utilitiesIncluded', 'with utilities extra'],
  ['petsAllowed', 'without pets'],
  ['verifiedOnly', 'from unverified providers'],
  ['sameGender', 'open to any gender'],
];

function listRadiusWidenings({ city, radiusMiles }: ListingFilters): FilterWidening[] {
  const currentMiles = radiusMiles ?? (city ? searchRadii.defaultMiles : searchRadii.maxMiles);
  return searchRadii.choices
    .filter((miles) => miles > currentMiles)
    .map((miles) => ({ description: `within ${miles} miles`, changes: { radiusMiles: miles } }));
}

function listPriceWidenings({ maxPrice }: ListingFilters): FilterWidening[] {
  if (maxPrice === undefined) return [];
  const raises = PRICE_RAISE_PERCENTAGES.map((percentage) => (maxPrice * percentage) / 100)
    .map((cents) => Math.ceil(cents / PRICE_STEP_CENTS) * PRICE_STEP_CENTS)
    .filter((cents) => cents <= limits.amountCents)
    .map((cents) => ({ description: `up to ${formatMoney(cents)}`, changes: { maxPrice: cents } }));
  return [...raises, { description: 'at any price', changes: { maxPrice: undefined } }];
}

/** Later starts, earlier ends and no dates. A shifted range always keeps the minimum stay. */
function listDateWideningGroups({ from, to }: ListingFilters): FilterWidening[][] {
  if (!from && !to) return [];
  const anyDates = { description: 'on other dates', changes: { from: undefined, to: undefined } };
  if (!from || !to) return [[anyDates]];

  const laterStarts = DATE_SHIFTS.map(({ dayCount, wording }) => ({
    description: `if you start ${wording} later`,
    changes: { from: addCalendarDays(from, dayCount), to },
  }));
  const earlierEnds = DATE_SHIFTS.map(({ dayCount, wording }) => ({
    description: `if you leave ${wording} earlier`,
    changes: { from, to: addCalendarDays(to, -dayCount) },
  }));
  const shiftGroups = [laterStarts, earlierEnds].map((shifts) =>
    shifts.filter(({ changes }) => meetsMinimumStay(changes.from, changes.to)),
  );
  return [...shiftGroups, [anyDates]];
}

/** One group for each way to widen `filters`, with the smallest change of that kind first. */
export function listWideningGroups(filters: ListingFilters): FilterWidening[][] {
  const removals = REMOVABLE_FILTERS.filter(([name]) => filters[name]).map(
    ([name, description]) => [{ description, changes: { [name]: undefined } }],
  );
  return [
    listRadiusWidenings(filters),
    listPriceWidenings(filters),
    ...listDateWideningGroups(filters),
    ...removals,
  ];
}

export function listPlaceRemovals({ city, lat }: ListingFilters): FilterWidening[] {
  if (!city && lat === undefined) return [];
  const changes = { city: undefined, lat: undefined, lng: undefined, radiusMiles: undefined };
  return [{ description: 'in other cities', changes }];
}
