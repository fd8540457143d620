import { appendPerSpot, formatListingAmount, toCardPhotoUrl } from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAvailability } from '@/components/listing/listing-availability';
import { AppText, Icon, Photo, SpringPressable } from '@/components/ui';
import { isUnavailableError } from '@/lib/api/errors';
import { useListing } from '@/lib/api/listings';
import { useToday } from '@/lib/api/server-info';

export function SharedPlace({ listingId }: { listingId: string }): ReactElement {
  const today = useToday();
  const { data, error } = useListing(listingId, 'preview');
  const isUnavailable = isUnavailableError(error);
  const listing = isUnavailable ? undefined : data;
  const coverUrl = listing?.photos[0];

  return (
    <SpringPressable
      isDisabled={isUnavailable}
      onPress={() => router.navigate(`/listing/${listingId}`)}
      className="m-1 mb-0 overflow-hidden rounded-tile bg-page"
    >
      <Photo
        url={coverUrl && toCardPhotoUrl(coverUrl)}
        fallback={<Icon name="home-outline" size={32} color="outline" />}
        className="h-32"
      />
      <View className="gap-1 p-3">
        <AppText numberOfLines={2} className="font-bold">
          {listing?.title ?? (isUnavailable ? 'No longer listed' : 'A shared place')}
        </AppText>
        {listing && (
          <>
            <AppText variant="label">
              {formatListingAmount(listing.priceCents, listing.countryCode)}{' '}
              {appendPerSpot('a month', listing)}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatAvailability(listing, today)}
            </AppText>
          </>
        )}
      </View>
    </SpringPressable>
  );
}
