import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListingRow } from '@/components/listing/ListingRow';
import { FontScaleLimit } from '@/components/ui';
import { useListingPreview } from '@/lib/api/listings';
import { usePendingListingId } from '@/lib/pending-link';

/** Keeps the place that a shared link leads to in view until the visitor has an account. */
export function PendingListingBanner(): ReactElement | null {
  const listing = useListingPreview(usePendingListingId()).data;
  if (!listing) return null;
  return (
    <View accessible className="mx-4 my-1 rounded-control bg-raised p-2">
      <FontScaleLimit>
        <ListingRow
          size="small"
          title={listing.title}
          photoUrl={listing.photos[0]}
          pricing={listing}
        />
      </FontScaleLimit>
    </View>
  );
}
