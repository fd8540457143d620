import { formatDateRange, type CalendarDate } from '@semestay/contract/core';
import type { SavedListing } from '@semestay/contract/discovery';
import { appendPerSpot, formatListingAmount, roomTypeLabels } from '@semestay/contract/listings';
import { describeLocation } from '@/components/discovery/listing-wording';
import { computeTotalRent } from '@/components/discovery/true-cost';
import { featureFilters } from '@/components/filters/filter-wording';
import { formatAvailability } from '@/components/listing/listing-availability';
import type { DeckFilters } from '@/store/deck-filters';

export const MAX_COMPARED_LISTINGS = 3;
export const NOT_STATED = '—';

interface ComparisonRow {
  label: string;
  formatValue: (listing: SavedListing) => string;
}

function listTotalRows({ from, to }: DeckFilters): ComparisonRow[] {
  if (!from || !to) return [];
  const formatValue = (listing: SavedListing): string => {
    const totalCents = computeTotalRent(listing, { from, to });
    return totalCents === null
      ? 'Not available'
      : formatListingAmount(totalCents, listing.countryCode);
  };
  return [{ label: `Total rent, ${formatDateRange(from, to)}`, formatValue }];
}

function formatSpotAmount(cents: number, listing: SavedListing): string {
  return appendPerSpot(formatListingAmount(cents, listing.countryCode), listing);
}

function formatUtilities({ utilitiesIncluded, utilitiesCents, countryCode }: SavedListing): string {
  if (utilitiesIncluded) return 'Included';
  return utilitiesCents === null
    ? NOT_STATED
    : `About ${formatListingAmount(utilitiesCents, countryCode)}`;
}

export function listComparisonRows(filters: DeckFilters, today: CalendarDate): ComparisonRow[] {
  const featureRows = featureFilters
    .filter(({ name }) => name !== 'utilitiesIncluded')
    .map(({ name, label }): ComparisonRow => ({
      label,
      formatValue: (listing) => (listing[name] ? 'Yes' : 'No'),
    }));
  return [
    {
      label: 'Price a month',
      formatValue: (listing) => formatSpotAmount(listing.priceCents, listing),
    },
    ...listTotalRows(filters),
    {
      label: 'Deposit',
      formatValue: (listing) => formatSpotAmount(listing.depositCents, listing),
    },
    { label: 'Utilities a month', formatValue: formatUtilities },
    {
      label: 'Housemate fit',
      formatValue: ({ housemateFit }) => String(housemateFit ?? NOT_STATED),
    },
    { label: 'Location', formatValue: (listing) => describeLocation(listing, filters) },
    { label: 'Available', formatValue: (listing) => formatAvailability(listing, today) },
    { label: 'Room type', formatValue: ({ roomType }) => roomTypeLabels[roomType] },
    {
      label: 'Bedrooms',
      formatValue: ({ bedrooms }) => (bedrooms === 0 ? 'Studio' : String(bedrooms ?? NOT_STATED)),
    },
    { label: 'Bathrooms', formatValue: ({ bathrooms }) => String(bathrooms ?? NOT_STATED) },
    {
      label: 'Housemates',
      formatValue: ({ housemateCount }) => String(housemateCount ?? NOT_STATED),
    },
    {
      label: 'Open spots',
      formatValue: ({ spotsOpen, spotsTotal }) => `${spotsOpen} of ${spotsTotal}`,
    },
    ...featureRows,
  ];
}
