import { describeUnavailability, type Listing } from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SaveListingButton } from '@/components/discovery/SaveListingButton';
import { SafetyMenuButton } from '@/components/safety/SafetyMenuButton';
import { IconButton } from '@/components/ui';
import { useUserId } from '@/store/session';
import { shareListing } from './share-listing';

export function ListingHeaderActions({ listing }: { listing: Listing }): ReactElement {
  const isOwn = useUserId() === listing.providerId;
  return (
    <>
      {describeUnavailability(listing) === null && (
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() =>
            isOwn ? router.navigate(`/listing/${listing.id}/share`) : shareListing(listing)
          }
        />
      )}
      {!isOwn && listing.status === 'active' && <SaveListingButton listingId={listing.id} />}
      {!isOwn && <SafetyMenuButton person={listing.provider} listingId={listing.id} />}
    </>
  );
}
