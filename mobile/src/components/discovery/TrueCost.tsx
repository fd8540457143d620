import { formatDateRange } from '@semestay/contract/core';
import { formatListingAmount } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { Card, KeyValueRow } from '@/components/ui';
import { useListingFilters } from '@/store/deck-filters';
import { computeTotalRent, type PricedListing } from './true-cost';

/** The rent for the dates in the deck's filters. It renders nothing without such dates. */
export function TrueCost({ listing }: { listing: PricedListing }): ReactElement | null {
  const { from, to } = useListingFilters();
  const totalRentCents = computeTotalRent(listing, { from, to });
  if (!from || !to || totalRentCents === null) return null;

  const { depositCents, countryCode } = listing;
  const depositNote =
    depositCents > 0
      ? `The refundable deposit of ${formatListingAmount(depositCents, countryCode)} is extra.`
      : 'There is no deposit.';

  return (
    <Card variant="raised">
      <KeyValueRow
        isTotal
        label="Total for your dates"
        value={formatListingAmount(totalRentCents, countryCode)}
        description={`Rent for ${formatDateRange(from, to)}, with no platform fee. ${depositNote}`}
      />
    </Card>
  );
}
