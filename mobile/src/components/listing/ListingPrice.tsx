import { formatListingAmount } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import type { DisplayedListing } from './displayed-listing';

export function ListingPrice({ listing }: { listing: DisplayedListing }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
      <AppText variant="price">
        {formatListingAmount(listing.priceCents, listing.countryCode)}
      </AppText>
      <AppText variant="label" color="muted" className="font-medium">
        a month per spot
      </AppText>
    </View>
  );
}
