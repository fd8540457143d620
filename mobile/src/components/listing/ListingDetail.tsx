import { describeUnavailability, type Listing } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HousemateFit } from '@/components/discovery/HousemateFit';
import { TrueCost } from '@/components/discovery/TrueCost';
import { ReviewList } from '@/components/reviews/ReviewList';
import { TeamListingNotice } from '@/components/teams/TeamListingNotice';
import { Notice, ScrollBody, Skeleton } from '@/components/ui';
import { useUserId } from '@/store/session';
import { AddRoomButton } from './AddRoomButton';
import { describeReservation } from './listing-availability';
import { ProviderActions, SeekerActions } from './ListingActions';
import { ListingContent } from './ListingContent';
import { ListingDistance } from './ListingDistance';
import { ListingPrice } from './ListingPrice';
import { OtherRooms } from './OtherRooms';
import { ProviderCard } from './ProviderCard';
import { TakedownNotice } from './TakedownNotice';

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

interface ListingDetailProps {
  listing: Listing;
  /** The team from whose saved places the listing was opened. */
  teamId?: string;
  onRefresh: () => Promise<unknown>;
}

export function ListingDetail({ listing, teamId, onRefresh }: ListingDetailProps): ReactElement {
  const isOwn = useUserId() === listing.providerId;

  const footer = (
    <>
      <ListingPrice listing={listing} />
      <View className="flex-row flex-wrap gap-2">
        {isOwn ? (
          <ProviderActions listing={listing} />
        ) : (
          <SeekerActions listing={listing} teamId={teamId} />
        )}
      </View>
    </>
  );

  return (
    <ScrollBody footer={footer} onRefresh={onRefresh}>
      <AvailabilityNotice listing={listing} isOwn={isOwn} />
      {teamId ? <TeamListingNotice listing={listing} teamId={teamId} /> : null}
      <ListingContent listing={listing}>
        {!isOwn && <ListingDistance listing={listing} />}
        {!isOwn && <TrueCost listing={listing} />}
        <HousemateFit score={listing.housemateFit} />
      </ListingContent>
      <OtherRooms listingId={listing.id} />
      {isOwn && <AddRoomButton listing={listing} variant="soft" />}
      <ProviderCard provider={listing.provider} />
      <ReviewList userId={listing.providerId} />
      {!isOwn && (
        <Notice
          tone="good"
          icon="shield-checkmark"
          title="Pay only in Semestay"
          message="Your first payment is held in escrow until you move in, and there is no platform fee."
        />
      )}
    </ScrollBody>
  );
}

export function ListingDetailSkeleton(): ReactElement {
  return (
    <View className="gap-4 p-4">
      <Skeleton className="aspect-[4/3] w-full rounded-card" />
      <Skeleton className="h-8 w-4/5" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-60 rounded-card" />
    </View>
  );
}
