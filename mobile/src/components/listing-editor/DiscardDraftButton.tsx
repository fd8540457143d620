import { useState, type ReactElement } from 'react';
import { ConfirmSheet, IconButton } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { clearListingDraft, useHasListingDraft } from '@/store/listing-draft';

function discardDraft(): void {
  clearListingDraft();
  navigateBack('/my-listings');
}

export function DiscardDraftButton(): ReactElement {
  const hasDraft = useHasListingDraft();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {hasDraft && (
        <IconButton icon="trash-outline" label="Discard listing" onPress={() => setIsOpen(true)} />
      )}
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Discard this listing?"
        message="Everything you entered will be removed from this device."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardDraft}
      />
    </>
  );
}
