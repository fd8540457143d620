import { formatMoney } from '@semestay/contract/core';
import type { SavedListing } from '@semestay/contract/discovery';
import { hasBookableDates } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';

function getUnavailableLabel(listing: SavedListing, today: string): string | null {
  if (listing.status === 'filled') return 'Filled';
  if (listing.status === 'archived') return 'Unlisted';
  return hasBookableDates(listing, today) ? null : 'Dates over';
}

/** What has changed since the listing was saved. */
export function ChangeBadges({ listing }: { listing: SavedListing }): ReactElement | null {
  const unavailableLabel = getUnavailableLabel(listing, useToday());
  const changeCents = listing.priceCents - listing.savedPriceCents;
  if (!unavailableLabel && changeCents === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {unavailableLabel && <Badge tone="bad" icon="close-circle" label={unavailableLabel} />}
      {changeCents < 0 && <Badge tone="good" label={`Price down ${formatMoney(-changeCents)}`} />}
      {changeCents > 0 && <Badge tone="caution" label={`Price up ${formatMoney(changeCents)}`} />}
    </View>
  );
}
