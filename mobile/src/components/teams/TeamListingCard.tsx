import { formatDateRange } from '@semestay/contract/core';
import { TEAM_SIZE, type TeamListing } from '@semestay/contract/teams';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListingRow } from '@/components/listing/ListingRow';
import { Badge, Button, Card, ChipRow, SpringPressable } from '@/components/ui';

function describeOpenSpots(spotsOpen: number): string {
  if (spotsOpen === 0) return 'No spots open';
  return spotsOpen === 1 ? 'Only 1 spot open' : `${spotsOpen} spots open`;
}

export function TeamListingCard({
  listing,
  teamId,
}: {
  listing: TeamListing;
  teamId: string;
}): ReactElement {
  const { id, title, photoUrl, city, countryCode, priceCents, spotsOpen } = listing;
  const hasEnoughSpots = spotsOpen >= TEAM_SIZE;

  return (
    <Card role="group" aria-label={title}>
      <SpringPressable onPress={() => router.push(`/listing/${id}`)}>
        <ListingRow
          title={title}
          photoUrl={photoUrl}
          description={city}
          priceCents={priceCents}
          countryCode={countryCode}
        />
      </SpringPressable>
      <ChipRow>
        <Badge
          icon="calendar"
          label={formatDateRange(listing.availableFrom, listing.availableTo)}
        />
        <Badge
          icon="people"
          tone={hasEnoughSpots ? 'good' : 'caution'}
          label={describeOpenSpots(spotsOpen)}
        />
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
