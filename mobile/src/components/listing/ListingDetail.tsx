import { getDisplayName } from '@semestay/contract/chat';
import { formatDateRange } from '@semestay/contract/core';
import {
  describeUnavailability,
  formatListingAmount,
  type Listing,
} from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { describeLocation } from '@/components/discovery/listing-wording';
import { computeTotalRent } from '@/components/discovery/true-cost';
import { ReviewList } from '@/components/reviews/ReviewList';
import { TeamListingNotice } from '@/components/teams/TeamListingNotice';
import { Notice, ScrollBody, Skeleton } from '@/components/ui';
import { useListingFilters, type DeckFilters } from '@/store/deck-filters';
import { useUserId } from '@/store/session';
import { AddRoomButton } from './AddRoomButton';
import { HouseholdCard } from './HouseholdCard';
import { describeReservation } from './listing-availability';
import { ProviderActions, SeekerActions } from './ListingActions';
import { ListingContent } from './ListingContent';
import { ListingGallery } from './ListingGallery';
import { ListingSummary, type SearchFacts } from './ListingSummary';
import { OtherRooms } from './OtherRooms';
import { TakedownNotice } from './TakedownNotice';

const COVER_WINDOW_FRACTION = 0.37;

function Cover({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View className="max-h-96" style={{ height: Math.round(height * COVER_WINDOW_FRACTION) }}>
      {children}
    </View>
  );
}

function buildSearchFacts(listing: Listing, filters: DeckFilters): SearchFacts {
  const { from, to } = filters;
  const totalCents = computeTotalRent(listing, filters);
  return {
    distance: listing.distanceMiles === null ? undefined : describeLocation(listing, filters),
    totalRent:
      from && to && totalCents !== null
        ? `${formatListingAmount(totalCents, listing.countryCode)} in rent for ${formatDateRange(from, to)}`
        : undefined,
  };
}

function AvailabilityNotice({
  listing,
  isOwn,
}: {
  listing: Listing;
  isOwn: boolean;
}): ReactElement | null {
  if (isOwn && listing.isTakenDown) return <TakedownNotice />;
  if (listing.myBookingId) return null;
  const message = describeUnavailability(listing) ?? (isOwn ? null : describeReservation(listing));
  return message ? <Notice message={message} /> : null;
}

interface ListingDetailProps extends Pick<ScrollViewProps, 'onScroll'> {
  listing: Listing;
  /** The team from whose saved places the listing was opened. */
  teamId?: string;
  onRefresh: () => Promise<unknown>;
}

export function ListingDetail({
  listing,
  teamId,
  ...scrollProps
}: ListingDetailProps): ReactElement {
  const isOwn = useUserId() === listing.providerId;
  const filters = useListingFilters();
  const { provider } = listing;

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {isOwn ? (
        <ProviderActions listing={listing} />
      ) : (
        <SeekerActions listing={listing} teamId={teamId} />
      )}
    </View>
  );

  return (
    <ScrollBody footer={footer} className="gap-0 p-0" {...scrollProps}>
      <Cover>
        <ListingGallery photos={listing.photos} coverPlaceholder={listing.coverPlaceholder} />
      </Cover>
      <View className="gap-4 p-4">
        <AvailabilityNotice listing={listing} isOwn={isOwn} />
        <ListingSummary listing={listing} {...(isOwn ? {} : buildSearchFacts(listing, filters))} />
        {teamId ? <TeamListingNotice listing={listing} teamId={teamId} /> : null}
        <HouseholdCard
          listing={listing}
          onOpenProvider={() => router.navigate(`/person/${provider.id}`)}
        />
        <ListingContent listing={listing} />
        <ReviewList userId={provider.id} title={`Reviews of ${getDisplayName(provider.name)}`} />
        <OtherRooms listingId={listing.id} />
        {isOwn && <AddRoomButton listing={listing} variant="soft" />}
      </View>
    </ScrollBody>
  );
}

export function ListingDetailSkeleton(): ReactElement {
  return (
    <>
      <Cover>
        <Skeleton className="h-full rounded-none" />
      </Cover>
      <View className="gap-4 p-4">
        <Skeleton className="h-8 w-1/2" />
        <Skeleton className="h-5 w-4/5" />
        <Skeleton className="h-40 rounded-card" />
      </View>
    </>
  );
}
