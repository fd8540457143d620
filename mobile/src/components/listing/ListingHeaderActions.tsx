import { isPublishedStatus, type Listing } from '@semestay/contract/listings';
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
      {isPublishedStatus(listing.status) && (
        <IconButton icon="share-outline" label="Share" onPress={() => shareListing(listing)} />
      )}
      {!isOwn && listing.status === 'active' && <SaveListingButton listingId={listing.id} />}
      {!isOwn && <SafetyMenuButton person={listing.provider} listingId={listing.id} />}
    </>
  );
}
