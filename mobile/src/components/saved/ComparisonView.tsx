import type { SavedListing } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  EmptyState,
  Icon,
  Notice,
  Photo,
  ScrollBody,
  SpringPressable,
} from '@/components/ui';
import { useToday } from '@/lib/api/server-info';
import { useListingFilters } from '@/store/deck-filters';
import { useFontScale } from '@/theme/useFontScale';
import { ChangeBadges } from './ChangeBadges';
import { listComparisonRows, NOT_STATED } from './comparison-rows';

/** How many five-digit amounts fit across a narrow phone at the default text size. */
const MAX_COLUMN_COUNT = 3.5;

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

/** Stacked values have no column, so the listing's number tells them apart. */
function NumberedLine({ index, children }: { index: number; children: ReactNode }): ReactElement {
  return (
    <View className="min-h-11 flex-row gap-3">
      <Badge label={String(index + 1)} tone="accent" className="min-w-10 justify-center" />
      <View className="flex-1 gap-1 pt-0.5">{children}</View>
    </View>
  );
}

function StackedHeader({ listing, index }: { listing: SavedListing; index: number }): ReactElement {
  return (
    <SpringPressable onPress={() => router.push(`/listing/${listing.id}`)}>
      <NumberedLine index={index}>
        <AppText variant="label">{listing.title}</AppText>
        <ChangeBadges listing={listing} />
      </NumberedLine>
    </SpringPressable>
  );
}

interface ComparisonTableProps {
  listings: SavedListing[];
  rows: ReturnType<typeof listComparisonRows>;
}

function ComparisonTable({ listings, rows }: ComparisonTableProps): ReactElement {
  const isStacked = listings.length * useFontScale() > MAX_COLUMN_COUNT;
  const statedRows = rows.filter(({ formatValue }) =>
    listings.some((listing) => formatValue(listing) !== NOT_STATED),
  );
  const cellsClass = isStacked ? 'gap-3' : 'flex-row gap-2.5';
  const ListingHeader = isStacked ? StackedHeader : ColumnHeader;
  return (
    <>
      <View className={cellsClass}>
        {listings.map((listing, index) => (
          <ListingHeader key={listing.id} listing={listing} index={index} />
        ))}
      </View>
      {statedRows.map(({ label, formatValue }) => (
        <View
          key={label}
          role="group"
          aria-label={label}
          className="gap-1 border-t border-hairline pt-3"
        >
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <View className={cellsClass}>
            {listings.map((listing, index) =>
              isStacked ? (
                <NumberedLine key={listing.id} index={index}>
                  <AppText variant="label" className="font-medium">
                    {formatValue(listing)}
                  </AppText>
                </NumberedLine>
              ) : (
                <AppText key={listing.id} variant="label" className="min-w-0 flex-1 font-medium">
                  {formatValue(listing)}
                </AppText>
              ),
            )}
          </View>
        </View>
      ))}
    </>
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
      <ComparisonTable listings={listings} rows={listComparisonRows(filters, today)} />
      {!filters.from && (
        <Notice message="Set your dates in the Swipe filters to compare the total rent too." />
      )}
    </ScrollBody>
  );
}
