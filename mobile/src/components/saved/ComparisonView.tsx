import type { SavedListing } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  EmptyState,
  Icon,
  Notice,
  Photo,
  ScrollBody,
  SpringPressable,
} from '@/components/ui';
import { useToday } from '@/lib/api/server-info';
import { useListingFilters } from '@/store/deck-filters';
import { ChangeBadges } from './ChangeBadges';
import { listComparisonRows } from './comparison-rows';
import { ComparisonScroller } from './ComparisonScroller';

function ColumnHeader({ listing }: { listing: SavedListing }): ReactElement {
  return (
    <SpringPressable
      className="flex-1 gap-1.5"
      onPress={() => router.push(`/listing/${listing.id}`)}
    >
      <Photo
        url={listing.photos[0]}
        fallback={<Icon name="home-outline" size={28} color="outline" />}
        className="h-28 rounded-control"
      />
      <AppText variant="label" numberOfLines={3}>
        {listing.title}
      </AppText>
      <ChangeBadges listing={listing} />
    </SpringPressable>
  );
}

export function ComparisonView({ listings }: { listings: SavedListing[] }): ReactElement {
  const filters = useListingFilters();
  const today = useToday();

  if (listings.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          illustration="heart"
          title="Nothing to compare"
          message="Choose two or three of your saved places to see them side by side."
          action={{ label: 'Go to Saved', onPress: () => router.dismissTo('/saved') }}
        />
      </ScrollBody>
    );
  }

  return (
    <ScrollBody>
      <ComparisonScroller columnCount={listings.length}>
        <View className="flex-row gap-2.5">
          {listings.map((listing) => (
            <ColumnHeader key={listing.id} listing={listing} />
          ))}
        </View>
        {listComparisonRows(filters, today).map(({ label, formatValue }) => (
          <View
            key={label}
            role="group"
            aria-label={label}
            className="gap-1 border-t border-hairline pt-3"
          >
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <View className="flex-row gap-2.5">
              {listings.map((listing) => (
                <AppText key={listing.id} variant="label" className="min-w-0 flex-1">
                  {formatValue(listing)}
                </AppText>
              ))}
            </View>
          </View>
        ))}
      </ComparisonScroller>
      {!filters.from && (
        <Notice message="Set your dates in the Swipe filters to compare the total rent too." />
      )}
    </ScrollBody>
  );
}
