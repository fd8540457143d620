import { isClosedState, type BookingSummary } from '@semestay/contract/bookings';
import type { DateRange } from '@semestay/contract/core';
import { formatDateRanges, type Listing } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Card, DateBar } from '@/components/ui';
import { useBookings } from '@/lib/api/bookings';
import { loadNextPage } from '@/lib/api/paged-query';
import { getCounterpartName } from './party-names';

export function getListedDates({ availableFrom, availableTo }: Listing): DateRange {
  return { from: availableFrom, to: availableTo };
}

interface TimelineRowProps {
  label: string;
  dates: DateRange[];
  scale: DateRange;
  tone: 'good' | 'caution' | 'neutral';
}

function TimelineRow({ label, dates, scale, tone }: TimelineRowProps): ReactElement {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        <AppText variant="caption" color="muted" className="shrink">
          {formatDateRanges(dates)}
        </AppText>
      </View>
      <DateBar scale={scale} segments={dates.map((range) => ({ ...range, tone }))} />
    </View>
  );
}

function holdsSpot({ state, stayEndedAt }: BookingSummary): boolean {
  return !isClosedState(state) && stayEndedAt === null;
}

/** Who holds which days of `listing`. It renders nothing until someone does. */
export function OccupancyTimeline({ listing }: { listing: Listing }): ReactElement | null {
  const query = useBookings({ role: 'provider', listingId: listing.id, group: 'active' });
  const stays = (query.data ?? [])
    .filter(holdsSpot)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  if (stays.length === 0) return null;
  const scale = getListedDates(listing);

  return (
    <Card variant="raised" role="group" aria-label="Who holds which days">
      {stays.map((stay) => (
        <TimelineRow
          key={stay.id}
          label={`${getCounterpartName(stay)} · ${stay.paymentIntentId ? 'paid' : 'reserved'}`}
          dates={[{ from: stay.startDate, to: stay.endDate }]}
          scale={scale}
          tone={stay.paymentIntentId ? 'good' : 'caution'}
        />
      ))}
      {query.hasNextPage && (
        <Button
          label="Show more stays"
          variant="ghost"
          size="small"
          onPress={() => loadNextPage(query)}
        />
      )}
      {listing.openDates.length > 0 && (
        <TimelineRow label="On offer" dates={listing.openDates} scale={scale} tone="neutral" />
      )}
    </Card>
  );
}
