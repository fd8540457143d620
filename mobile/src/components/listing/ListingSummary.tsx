import {
  appendPerSpot,
  formatDateRanges,
  formatListingAmount,
  formatOpenSpots,
  formatRoomSummary,
  genderRestrictionLabels,
} from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Badge, FactRow } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';
import type { DisplayedListing } from './displayed-listing';
import { formatAvailability } from './listing-availability';

/** What the viewer's current search adds to a listing. */
export interface SearchFacts {
  totalRent?: string;
  distance?: string;
}

export function ListingSummary({
  listing,
  totalRent,
  distance,
}: SearchFacts & { listing: DisplayedListing }): ReactElement {
  const today = useToday();
  const laterDates = listing.openDates.slice(1);
  const datesNote =
    laterDates.length > 0
      ? `Also open ${formatDateRanges(laterDates)}`
      : 'Stay one month or longer';

  return (
    <View className="gap-4">
      <View className="gap-1">
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2 pb-1">
          <AppText variant="heading">
            {formatListingAmount(listing.priceCents, listing.countryCode)}
          </AppText>
          <AppText color="muted">{appendPerSpot('a month', listing)}</AppText>
          {totalRent ? (
            <AppText variant="label" className="w-full font-medium">
              {totalRent}
            </AppText>
          ) : null}
        </View>
        <AppText role="heading" variant="title">
          {listing.title}
        </AppText>
        <AppText variant="label" color="muted" className="font-regular">
          {formatRoomSummary(listing)}
        </AppText>
        {listing.restrictedToGender && (
          <Badge
            tone="note"
            label={genderRestrictionLabels[listing.restrictedToGender]}
            className="mt-1"
          />
        )}
      </View>
      <View className="gap-3">
        <FactRow
          icon="calendar-outline"
          label={formatAvailability(listing, today)}
          description={`${formatOpenSpots(listing)} · ${datesNote}`}
        />
        {distance ? <FactRow icon="navigate-outline" label={distance} /> : null}
      </View>
    </View>
  );
}
