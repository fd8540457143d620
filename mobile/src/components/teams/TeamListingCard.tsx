import { TEAM_SIZE, type TeamListing } from '@semestay/contract/teams';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatAvailability } from '@/components/listing/listing-availability';
import { ListingRow } from '@/components/listing/ListingRow';
import { Badge, Button, Card, ChipRow, SpringPressable } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';

export function TeamListingCard({
  listing,
  teamId,
}: {
  listing: TeamListing;
  teamId: string;
}): ReactElement {
  const today = useToday();
  const { id, title, photoUrl, city, spotsOpen } = listing;
  const hasEnoughSpots = spotsOpen >= TEAM_SIZE;

  return (
    <Card role="group" aria-label={title}>
      <SpringPressable onPress={() => router.push(`/listing/${id}?teamId=${teamId}`)}>
        <ListingRow title={title} photoUrl={photoUrl} description={city} pricing={listing} />
      </SpringPressable>
      <ChipRow>
        <Badge icon="calendar" label={formatAvailability(listing, today)} />
        {listing.myBookingId ? (
          <Badge icon="key" tone="good" label="Your booking" />
        ) : (
          <Badge
            icon="people"
            tone={hasEnoughSpots ? 'good' : 'caution'}
            label={hasEnoughSpots ? `${spotsOpen} spots open` : 'No room for two'}
          />
        )}
      </ChipRow>
      {listing.myBookingId ? (
        <Button
          label="View booking"
          variant="outline"
          size="small"
          onPress={() => router.push(`/booking/${listing.myBookingId}`)}
        />
      ) : (
        hasEnoughSpots && (
          <Button
            label="Request two spots"
            size="small"
            onPress={() => router.push(`/listing/${id}/request?teamId=${teamId}`)}
          />
        )
      )}
    </Card>
  );
}
