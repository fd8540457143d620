import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ShareView } from '@/components/listing-share/ShareView';
import { OwnListingGuard } from '@/components/listing/OwnListingGuard';
import { QueryState, Screen, SkeletonPage } from '@/components/ui';
import { useListing } from '@/lib/api/listings';

export function ShareListingScreen(): ReactElement {
  const { id, published } = useLocalSearchParams<{ id: string; published?: string }>();
  const query = useListing(id);
  return (
    <Screen title="Share your listing" backHref="/my-listings">
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {(listing) => (
          <OwnListingGuard listing={listing}>
            <ShareView listing={listing} isJustPublished={published === 'true'} />
          </OwnListingGuard>
        )}
      </QueryState>
    </Screen>
  );
}
