import { useState, type ReactElement } from 'react';
import { ListingRow } from '@/components/listing/ListingRow';
import { Card, EmptyState, IconButton, QueryState, Sheet, Button } from '@/components/ui';
import { useOwnListings } from '@/lib/api/listings';
import { useSavedListings } from '@/lib/api/saved';
import { enqueueMessage } from '@/store/outbox';

/** The user's own listings, then the saved ones. */
function PlaceChoices({ onChoose }: { onChoose: (listingId: string) => void }): ReactElement {
  const ownQuery = useOwnListings('published');
  const savedQuery = useSavedListings();
  const incompleteQuery = [ownQuery, savedQuery].find((query) => query.hasNextPage);
  const listings = [...(ownQuery.data ?? []), ...(savedQuery.data ?? [])];

  return (
    <QueryState query={savedQuery}>
      {() => (
        <>
          {listings.length === 0 && (
            <EmptyState
              illustration="heart"
              title="No places to share yet"
              message="Places that you save or list appear here."
            />
          )}
          {listings.map(({ id, title, photos, ...pricing }) => (
            <Card key={id} onPress={() => onChoose(id)} className="p-3">
              <ListingRow size="small" title={title} photoUrl={photos[0]} pricing={pricing} />
            </Card>
          ))}
          {incompleteQuery && (
            <Button
              label="Show more"
              variant="soft"
              size="small"
              isLoading={incompleteQuery.isFetchingNextPage}
              onPress={incompleteQuery.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

export function SharePlaceButton({ threadId }: { threadId: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function shareListing(listingId: string): void {
    // The closing sheet still takes taps.
    if (isOpen) enqueueMessage({ threadId, listingId });
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="home-outline"
        label="Share a place"
        variant="ghost"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Share a place" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <PlaceChoices onChoose={shareListing} />
      </Sheet>
    </>
  );
}
