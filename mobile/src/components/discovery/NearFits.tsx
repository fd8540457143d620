import { formatCalendarDate, type DateRange } from '@semestay/contract/core';
import type { NearFit, SplitStayOffer } from '@semestay/contract/discovery';
import { formatListingAmount } from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MovingDayRow, StayPartRow } from '@/components/split-stay/StayPartRow';
import { Badge, Card, Divider, KeyValueRow, Notice, Section } from '@/components/ui';
import { useNearFits } from '@/lib/api/deck';
import { useListingFilters } from '@/store/deck-filters';
import { describeMove } from './listing-wording';

function formatMissingDays({ from, to }: DateRange): string {
  return [...new Set([from, to])].map((date) => formatCalendarDate(date, 'MMM d')).join(' – ');
}

function NearFitCard({ nearFit }: { nearFit: NearFit }): ReactElement {
  return (
    <Card onPress={() => router.push(`/listing/${nearFit.listing.id}`)}>
      <StayPartRow part={nearFit} />
      <Badge
        tone="caution"
        icon="calendar-outline"
        label={`Not free ${nearFit.missingDates.map(formatMissingDays).join(' or ')}`}
      />
    </Card>
  );
}

function SplitStayCard({ offer }: { offer: SplitStayOffer }): ReactElement {
  const { first, second } = offer;
  const params = {
    firstId: first.listing.id,
    secondId: second.listing.id,
    startDate: first.startDate,
    movingDate: second.startDate,
    endDate: second.endDate,
  };
  return (
    <Card onPress={() => router.push({ pathname: '/split-stay', params })}>
      <StayPartRow part={first} />
      <MovingDayRow date={second.startDate} distance={describeMove(offer)} />
      <StayPartRow part={second} />
      <Divider />
      <KeyValueRow
        isTotal
        label="Total rent"
        value={formatListingAmount(offer.totalRentCents, first.listing.countryCode)}
      />
    </Card>
  );
}

/** What nearly covers the searched dates. It renders nothing without dates, or without such places. */
export function NearFits(): ReactElement | null {
  const { places = [], splitStays = [] } = useNearFits(useListingFilters()).data ?? {};
  if (places.length === 0 && splitStays.length === 0) return null;
  return (
    <View className="gap-3">
      <Notice
        tone="neutral"
        message="Nothing else covers all of your dates, but these come close."
      />
      {places.length > 0 && (
        <Section
          title="Nearly your dates"
          description="These miss a few days at the start or the end."
        >
          {places.map((nearFit) => (
            <NearFitCard key={nearFit.listing.id} nearFit={nearFit} />
          ))}
        </Section>
      )}
      {splitStays.length > 0 && (
        <Section
          title="Two sublets back to back"
          description="Move once, and every day is covered."
        >
          {splitStays.map((offer) => (
            <SplitStayCard key={offer.first.listing.id} offer={offer} />
          ))}
        </Section>
      )}
    </View>
  );
}
