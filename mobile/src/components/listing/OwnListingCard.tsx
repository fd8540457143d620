import { formatOpenSpots, isPublishedStatus, type OwnListing } from '@semestay/contract/listings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  ChipRow,
  IconButton,
  showErrorToast,
  showToast,
  SpringPressable,
} from '@/components/ui';
import { updateListing } from '@/lib/api/listings';
import { useToday } from '@/lib/api/server-info';
import { formatAvailability } from './listing-availability';
import { ListingRow } from './ListingRow';
import { ListingStatusBadge } from './ListingStatusBadge';
import { TakedownNotice } from './TakedownNotice';

function NextActionButton({ listing }: { listing: OwnListing }): ReactElement {
  const { id, requestCount } = listing;
  const publication = useMutation({
    mutationFn: () => updateListing(id, { status: 'active' }),
    onSuccess: () => showToast('Your listing is live'),
    onError: showErrorToast,
  });
  const layout = { size: 'small', className: 'grow' } as const;
  const openApplicants = (): void => router.navigate(`/listing/${id}/applicants`);
  const openDates = (): void => router.navigate(`/listing/${id}/edit?step=price`);

  if (requestCount > 0) {
    const label = requestCount === 1 ? 'Review 1 request' : `Review ${requestCount} requests`;
    return <Button {...layout} label={label} onPress={openApplicants} />;
  }
  if (!listing.isTakenDown && !listing.hasBookableDates && listing.liveBookingCount === 0) {
    return <Button {...layout} label="Update dates" variant="soft" onPress={openDates} />;
  }
  if (!listing.isTakenDown && !isPublishedStatus(listing.status)) {
    const { isPending, mutate } = publication;
    return <Button {...layout} label="Publish" isLoading={isPending} onPress={mutate} />;
  }
  return <Button {...layout} label="Applicants" variant="soft" onPress={openApplicants} />;
}

interface OwnListingCardProps {
  listing: OwnListing;
  onArchive: () => void;
}

export function OwnListingCard({ listing, onArchive }: OwnListingCardProps): ReactElement {
  const today = useToday();
  return (
    <Card role="article" aria-label={listing.title}>
      <SpringPressable onPress={() => router.navigate(`/listing/${listing.id}`)}>
        <ListingRow
          title={listing.title}
          photoUrl={listing.photos[0]}
          description={formatAvailability(listing, today)}
          priceCents={listing.priceCents}
          countryCode={listing.countryCode}
        />
      </SpringPressable>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <ChipRow>
            <ListingStatusBadge listing={listing} />
            {listing.status === 'active' && (
              <Badge label={formatOpenSpots(listing)} icon="people-outline" />
            )}
          </ChipRow>
        </View>
        {listing.status !== 'archived' && (
          <IconButton
            icon="archive-outline"
            label="Archive"
            variant="ghost"
            size="small"
            onPress={onArchive}
            className="-my-2"
          />
        )}
      </View>
      {listing.isTakenDown && <TakedownNotice />}
      <View className="flex-row flex-wrap gap-2">
        <NextActionButton key={listing.id} listing={listing} />
        <Button
          label="Edit"
          variant="outline"
          size="small"
          onPress={() => router.navigate(`/listing/${listing.id}/edit`)}
          className="grow"
        />
      </View>
    </Card>
  );
}
