import { TEAM_SIZE, type TeamListing } from '@semestay/contract/teams';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DatesAndLocation } from '@/components/discovery/DatesAndLocation';
import { formatAvailability } from '@/components/listing/listing-availability';
import { ListingRow } from '@/components/listing/ListingRow';
import { Badge, Button, Card, SpringPressable } from '@/components/ui';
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
        <ListingRow title={title} photoUrl={photoUrl} pricing={listing}>
          {listing.myBookingId ? (
            <Badge icon="key" tone="good" label="Your booking" className="mt-1" />
          ) : (
            <Badge
              icon="people"
              tone={hasEnoughSpots ? 'good' : 'caution'}
              label={hasEnoughSpots ? `${spotsOpen} spots open` : 'No room for two'}
              className="mt-1"
            />
          )}
        </ListingRow>
        <DatesAndLocation dates={formatAvailability(listing, today)} location={city} />
      </SpringPressable>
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
