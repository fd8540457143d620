import type { CalendarDate } from '@semestay/contract/core';
import type { ListingCard } from '@semestay/contract/discovery';
import {
  formatListingAmount,
  genderRestrictionLabels,
  roomTypeLabels,
} from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAvailability } from '@/components/listing/listing-availability';
import { ListingRow } from '@/components/listing/ListingRow';
import {
  AppText,
  Badge,
  Card,
  ChipRow,
  IconButton,
  showToast,
  SpringPressable,
} from '@/components/ui';
import { useListingFilters } from '@/store/deck-filters';
import { queueSwipe } from '@/store/swipes';
import { DatesAndLocation } from './DatesAndLocation';
import { describeLocation } from './listing-wording';
import { computeTotalRent } from './true-cost';

interface ListingResultCardProps {
  card: ListingCard;
  today: CalendarDate;
}

export function ListingResultCard({ card, today }: ListingResultCardProps): ReactElement {
  const filters = useListingFilters();
  const totalRentCents = computeTotalRent(card, filters);

  function saveListing(): void {
    queueSwipe({ targetType: 'listing', targetId: card.id, direction: 'like' });
    showToast('Moved to Saved');
  }

  return (
    <Card role="group" aria-label={card.title} className="gap-2 pb-3">
      <SpringPressable onPress={() => router.push(`/listing/${card.id}`)}>
        <ListingRow title={card.title} photoUrl={card.photos[0]} pricing={card}>
          {totalRentCents !== null && (
            <AppText variant="label" color="muted" className="font-regular">
              {formatListingAmount(totalRentCents, card.countryCode)} for your dates
            </AppText>
          )}
        </ListingRow>
        <DatesAndLocation
          dates={formatAvailability(card, today, filters.from)}
          location={describeLocation(card, filters)}
        />
      </SpringPressable>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <ChipRow>
            <Badge label={roomTypeLabels[card.roomType]} />
            {card.restrictedToGender && (
              <Badge tone="note" label={genderRestrictionLabels[card.restrictedToGender]} />
            )}
            {card.housemateFit !== null && (
              <Badge tone="good" icon="people" label={`Housemate fit ${card.housemateFit}`} />
            )}
          </ChipRow>
        </View>
        <IconButton
          icon="heart-outline"
          label="Save this place"
          size="small"
          onPress={saveListing}
        />
      </View>
    </Card>
  );
}
