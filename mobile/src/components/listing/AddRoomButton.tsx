import type { Listing } from '@semestay/contract/listings';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { toAnotherRoomValues } from '@/components/listing-editor/listing-form';
import { Button, ConfirmSheet, showToast } from '@/components/ui';
import { clearListingDraft, saveListingDraft, useHasListingDraft } from '@/store/listing-draft';

function openAnotherRoom(listing: Listing): void {
  clearListingDraft();
  saveListingDraft({
    clientId: randomUUID(),
    stepName: 'place',
    values: toAnotherRoomValues(listing),
  });
  router.push('/listing/new');
  showToast('The home’s details are filled in');
}

interface AddRoomButtonProps {
  listing: Listing;
  variant: 'soft' | 'ghost';
}

/** Renders nothing for an entire place, which has no other room to let. */
export function AddRoomButton({ listing, variant }: AddRoomButtonProps): ReactElement | null {
  const hasDraft = useHasListingDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  if (listing.roomType === 'entire' || listing.isTakenDown) return null;
  return (
    <>
      <Button
        label="Add another room"
        icon="add"
        variant={variant}
        size="small"
        onPress={() => (hasDraft ? setIsConfirming(true) : openAnotherRoom(listing))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Replace your unfinished listing?"
        message="This device keeps one unfinished listing. To keep yours, finish it or save it as a draft first."
        confirmLabel="Replace it"
        isDestructive
        onConfirm={() => openAnotherRoom(listing)}
      />
    </>
  );
}
