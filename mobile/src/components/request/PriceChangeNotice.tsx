import { formatMoney } from '@semestay/contract/core';
import type { Listing } from '@semestay/contract/listings';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui';

const amountLabels = [
  ['priceCents', 'The rent'],
  ['depositCents', 'The deposit'],
] as const;

interface PriceChangeNoticeProps {
  listing: Listing;
  wasRefused: boolean;
}

/** The amounts of `listing` that have changed since this notice was mounted. */
export function PriceChangeNotice({
  listing,
  wasRefused,
}: PriceChangeNoticeProps): ReactElement | null {
  const [initialListing] = useState(listing);
  const changes = amountLabels
    .filter(([field]) => listing[field] !== initialListing[field])
    .map(
      ([field, label]) =>
        `${label} was ${formatMoney(initialListing[field])} and is now ${formatMoney(listing[field])}.`,
    );
  if (changes.length === 0) return null;
  const title = wasRefused ? 'Not sent: the price changed' : 'The price changed';
  return <Notice tone={wasRefused ? 'bad' : 'caution'} title={title} message={changes.join(' ')} />;
}
