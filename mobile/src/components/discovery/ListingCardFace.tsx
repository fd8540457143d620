import type { CalendarDate } from '@semestay/contract/core';
import type { ListingCard } from '@semestay/contract/discovery';
import {
  appendPerSpot,
  formatListingAmount,
  formatOpenSpots,
  genderRestrictionLabels,
  roomTypeLabels,
} from '@semestay/contract/schemaless';
import { createContext, memo, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardFact, CardLayout, CardText } from '@/components/deck/CardLayout';
import { useIsCompactCard } from '@/components/deck/useIsCompactCard';
import { formatAvailability } from '@/components/listing/listing-availability';
import { Badge, ChipRow } from '@/components/ui';
import { useListingFilters } from '@/store/deck-filters';
import { describeLocation } from './listing-wording';
import { computeTotalRent } from './true-cost';

/** The deck reads today's date once, because `useToday` in a card would refetch on every swipe. */
export const TodayContext = createContext<CalendarDate>('');

export const ListingCardFace = memo(function ListingCardFace({
  card,
  photoIndex,
}: {
  card: ListingCard;
  photoIndex: number;
}): ReactElement {
  const today = use(TodayContext);
  const filters = useListingFilters();
  const totalRentCents = computeTotalRent(card, filters);
  const isCompact = useIsCompactCard();

  return (
    <CardLayout
      photoUrl={card.photos[photoIndex]}
      thumbhash={card.coverPlaceholder}
      fallbackIllustration="home"
      badges={card.providerBadges}
    >
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <CardText variant={isCompact ? 'price' : 'heading'}>
          {formatListingAmount(card.priceCents, card.countryCode)}
        </CardText>
        <CardText variant="label" className="font-medium">
          {appendPerSpot('a month', card)}
        </CardText>
        {totalRentCents !== null && (
          <CardText variant="label" className="w-full">
            {formatListingAmount(totalRentCents, card.countryCode)} for your dates
          </CardText>
        )}
      </View>
      <CardText variant="title" numberOfLines={isCompact ? 1 : 2} className="pb-1">
        {card.title}
      </CardText>
      <CardFact icon="calendar-outline" text={formatAvailability(card, today, filters.from)} />
      <CardFact
        icon="location-outline"
        text={describeLocation(card, filters, { hasOrigin: !isCompact })}
      />
      <CardFact
        icon="bed-outline"
        text={`${formatOpenSpots(card)} · ${roomTypeLabels[card.roomType]}`}
      />
      <ChipRow>
        {card.restrictedToGender && (
          <Badge
            tone="note"
            label={genderRestrictionLabels[card.restrictedToGender]}
            className="mt-1.5"
          />
        )}
        {card.housemateFit !== null && !isCompact && (
          <Badge
            tone="good"
            icon="people"
            label={`Housemate fit ${card.housemateFit}`}
            className="mt-1.5"
          />
        )}
      </ChipRow>
    </CardLayout>
  );
});
