import type { ListingGroup } from '@semestay/contract/listings';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ConfirmSheet, EmptyState, Notice } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { deleteListing, updateListing, useOwnListings } from '@/lib/api/listings';
import { useHasListingDraft } from '@/store/listing-draft';
import { OwnListingCard } from './OwnListingCard';

export function openNewListing(): void {
  router.navigate('/listing/new');
}

const emptyStates: Record<ListingGroup, ComponentProps<typeof EmptyState>> = {
  published: {
    illustration: 'home',
    title: 'Have a room to fill?',
    message: 'Posting is free, and renters see exactly the price you enter.',
    action: { label: 'List your place', onPress: openNewListing },
  },
  draft: {
    illustration: 'calendar',
    title: 'No drafts',
    message: 'A listing that you save without publishing waits here.',
  },
  archived: {
    illustration: 'search',
    title: 'Nothing archived',
    message: 'Archive a listing to hide it from renters. You can publish it again later.',
  },
};

export function OwnListingList({ group }: { group: ListingGroup }): ReactElement {
  const query = useOwnListings(group);
  const hasUnfinishedListing = useHasListingDraft();
  const [listingIdToArchive, setListingIdToArchive] = useState<string | null>(null);
  const [listingIdToDelete, setListingIdToDelete] = useState<string | null>(null);

  const unfinishedNotice = (
    <Notice
      icon="create"
      message="You have an unfinished listing on this device."
      action={{ label: 'Continue it', onPress: openNewListing }}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        getKey={(listing) => listing.id}
        renderItem={(listing) => (
          <OwnListingCard
            listing={listing}
            onArchive={() => setListingIdToArchive(listing.id)}
            onDelete={() => setListingIdToDelete(listing.id)}
          />
        )}
        header={hasUnfinishedListing ? unfinishedNotice : undefined}
        empty={<EmptyState {...emptyStates[group]} />}
      />
      <ConfirmSheet
        isOpen={listingIdToArchive !== null}
        onClose={() => setListingIdToArchive(null)}
        title="Archive this listing?"
        message="Renters will no longer see it, and unanswered requests are declined. Accepted bookings continue, and you can publish it again at any time."
        confirmLabel="Archive listing"
        onConfirm={() =>
          listingIdToArchive && updateListing(listingIdToArchive, { status: 'archived' })
        }
      />
      <ConfirmSheet
        isOpen={listingIdToDelete !== null}
        onClose={() => setListingIdToDelete(null)}
        title="Delete this listing?"
        message="It is removed for good, and its link stops working. To hide it for a while, archive it instead."
        confirmLabel="Delete listing"
        isDestructive
        onConfirm={() => listingIdToDelete && deleteListing(listingIdToDelete)}
      />
    </>
  );
}
