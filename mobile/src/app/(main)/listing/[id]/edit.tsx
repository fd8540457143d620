import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExistingListingEditor } from '@/components/listing-editor/ExistingListingEditor';
import { QueryState, Screen, SkeletonPage } from '@/components/ui';
import { useEditableListing } from '@/lib/api/listings';
import { useUserId } from '@/store/session';

export default function EditListingScreen(): ReactElement {
  const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
  const userId = useUserId();
  const query = useEditableListing(id);
  return (
    <Screen title="Edit listing" backHref="/my-listings">
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {(listing) =>
          listing.providerId === userId ? (
            <ExistingListingEditor listing={listing} initialStepName={step} />
          ) : (
            <Redirect href={`/listing/${id}`} />
          )
        }
      </QueryState>
    </Screen>
  );
}
