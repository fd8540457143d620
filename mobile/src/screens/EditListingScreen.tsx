import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExistingListingEditor } from '@/components/listing-editor/ExistingListingEditor';
import { OwnListingGuard } from '@/components/listing/OwnListingGuard';
import { QueryState, Screen, SkeletonPage } from '@/components/ui';
import { useEditableListing } from '@/lib/api/listings';

export function EditListingScreen(): ReactElement {
  const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
  const query = useEditableListing(id);
  return (
    <Screen title="Edit listing" backHref="/my-listings">
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {(listing) => (
          <OwnListingGuard listing={listing}>
            <ExistingListingEditor listing={listing} initialStepName={step} />
          </OwnListingGuard>
        )}
      </QueryState>
    </Screen>
  );
}
