import { formatOpenSpots, type OwnListing } from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Card, ChipRow, IconButton, SpringPressable } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';
import { AddRoomButton } from './AddRoomButton';
import { formatAvailability } from './listing-availability';
import { ListingRow } from './ListingRow';
import { ListingStatsRow } from './ListingStatsRow';
import { ListingStatusBadge } from './ListingStatusBadge';
import { OwnListingButtons } from './OwnListingButtons';
import { TakedownNotice } from './TakedownNotice';

const iconLayout = { variant: 'ghost', size: 'small', className: '-my-2' } as const;

interface OwnListingCardProps {
  listing: OwnListing;
  onArchive: () => void;
  onDelete: () => void;
}

export function OwnListingCard({
  listing,
  onArchive,
  onDelete,
}: OwnListingCardProps): ReactElement {
  const today = useToday();
  return (
    <Card role="article" aria-label={listing.title}>
      <SpringPressable onPress={() => router.navigate(`/listing/${listing.id}`)}>
        <ListingRow
          title={listing.title}
          photoUrl={listing.photos[0]}
          description={formatAvailability(listing, today)}
          pricing={listing}
        />
      </SpringPressable>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <ChipRow>
            <ListingStatusBadge listing={listing} />
            {listing.status === 'active' && listing.hasBookableDates && (
              <Badge label={formatOpenSpots(listing)} icon="people-outline" />
            )}
          </ChipRow>
        </View>
        {listing.status !== 'archived' && (
          <IconButton {...iconLayout} icon="archive-outline" label="Archive" onPress={onArchive} />
        )}
        {listing.isDeletable && (
          <IconButton {...iconLayout} icon="trash-outline" label="Delete" onPress={onDelete} />
        )}
      </View>
      {listing.isTakenDown && <TakedownNotice />}
      {listing.status !== 'draft' && <ListingStatsRow stats={listing.stats} />}
      <OwnListingButtons listing={listing} />
      <AddRoomButton listing={listing} variant="ghost" />
    </Card>
  );
}
