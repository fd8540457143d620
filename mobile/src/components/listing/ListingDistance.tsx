import type { Listing } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeLocation } from '@/components/discovery/listing-wording';
import { AppText, Icon } from '@/components/ui';
import { useListingFilters } from '@/store/deck-filters';

/** The distance from the place of the current search. It renders nothing when that is unknown. */
export function ListingDistance({ listing }: { listing: Listing }): ReactElement | null {
  const filters = useListingFilters();
  if (listing.distanceMiles === null) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="navigate-outline" size={18} color="accent" />
      <AppText variant="label" className="shrink font-medium">
        {describeLocation(listing, filters)}
      </AppText>
    </View>
  );
}
