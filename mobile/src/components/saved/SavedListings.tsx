import type { SavedListing } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionBar, Button, ConfirmSheet, EmptyState, FixedBody, showToast } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { removeCachedSavedListing, useSavedListings } from '@/lib/api/saved';
import { queueSwipeUndo } from '@/store/swipes';
import { MAX_COMPARED_LISTINGS } from './comparison-rows';
import { SavedListingCard } from './SavedListingCard';

function removeSavedListing({ id }: SavedListing): void {
  queueSwipeUndo(id);
  removeCachedSavedListing(id);
}

export function SavedListings(): ReactElement {
  const query = useSavedListings();
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const [removalTarget, setRemovalTarget] = useState<SavedListing>();
  const selectedIds = toggledIds.filter((id) => query.data?.some((listing) => listing.id === id));

  function toggleSelection(listingId: string): void {
    if (selectedIds.includes(listingId)) {
      setToggledIds(selectedIds.filter((id) => id !== listingId));
    } else if (selectedIds.length < MAX_COMPARED_LISTINGS) {
      setToggledIds([...selectedIds, listingId]);
    } else {
      showToast(`You can compare ${MAX_COMPARED_LISTINGS} places at a time.`, 'note');
    }
  }

  return (
    <FixedBody>
      <PagedList
        query={query}
        getKey={(listing) => listing.id}
        renderItem={(listing) => (
          <SavedListingCard
            listing={listing}
            isSelected={selectedIds.includes(listing.id)}
            onToggleSelection={() => toggleSelection(listing.id)}
            onRemove={() => setRemovalTarget(listing)}
          />
        )}
        empty={
          <EmptyState
            illustration="heart"
            title="Nothing saved yet"
            message="Swipe right on a place to keep it here, then compare your favorites side by side."
            action={{ label: 'Find places', onPress: () => router.dismissTo('/') }}
          />
        }
      />
      {selectedIds.length > 0 && (
        <ActionBar>
          <Button
            label={
              selectedIds.length === 1
                ? 'Choose one more to compare'
                : `Compare ${selectedIds.length} places`
            }
            isDisabled={selectedIds.length === 1}
            onPress={() => router.push(`/saved/compare?ids=${selectedIds.join()}`)}
          />
        </ActionBar>
      )}
      <ConfirmSheet
        isOpen={removalTarget !== undefined}
        onClose={() => setRemovalTarget(undefined)}
        title="Remove this place?"
        message="It leaves Saved. If it is still open, you’ll see it in Swipe again."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => removalTarget && removeSavedListing(removalTarget)}
      />
    </FixedBody>
  );
}
