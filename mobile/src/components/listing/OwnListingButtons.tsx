import {
  describeUnavailability,
  formatCount,
  isPublishedStatus,
  type OwnListing,
} from '@semestay/contract/listings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, showErrorToast } from '@/components/ui';
import { updateListing } from '@/lib/api/listings';

const layout = { size: 'small', className: 'grow px-3' } as const;

function PublishButton({ listingId }: { listingId: string }): ReactElement {
  const { isPending, mutate } = useMutation({
    mutationFn: () => updateListing(listingId, { status: 'active' }),
    onSuccess: () => router.push(`/listing/${listingId}/share?published=true`),
    onError: showErrorToast,
  });
  return <Button {...layout} label="Publish" isLoading={isPending} onPress={mutate} />;
}

/** What the listing needs next in order to be found. */
function PromotionButton({ listing }: { listing: OwnListing }): ReactElement | null {
  const { id } = listing;
  if (listing.isTakenDown || listing.status === 'filled') return null;
  if (!listing.hasBookableDates) {
    const openDates = (): void => router.navigate(`/listing/${id}/edit?step=price`);
    return <Button {...layout} label="Update dates" variant="soft" onPress={openDates} />;
  }
  if (!isPublishedStatus(listing.status)) return <PublishButton key={id} listingId={id} />;
  const openShare = (): void => router.navigate(`/listing/${id}/share`);
  return <Button {...layout} label="Share" variant="outline" onPress={openShare} />;
}

export function OwnListingButtons({ listing }: { listing: OwnListing }): ReactElement {
  const { id, requestCount } = listing;
  const mayHaveApplicants =
    listing.stats.requestCount > 0 || describeUnavailability(listing) === null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {mayHaveApplicants && (
        <Button
          {...layout}
          label={requestCount > 0 ? `Review ${formatCount(requestCount, 'request')}` : 'Applicants'}
          variant={requestCount > 0 ? 'solid' : 'soft'}
          onPress={() => router.navigate(`/listing/${id}/applicants`)}
        />
      )}
      <PromotionButton listing={listing} />
      <Button
        {...layout}
        label="Edit"
        variant="outline"
        onPress={() => router.navigate(`/listing/${id}/edit`)}
      />
    </View>
  );
}
