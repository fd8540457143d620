import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListingDetail, ListingDetailSkeleton } from '@/components/listing/ListingDetail';
import { ListingHeaderActions } from '@/components/listing/ListingHeaderActions';
import { QueryState, Screen } from '@/components/ui';
import { useListing } from '@/lib/api/listings';

export default function ListingDetailScreen(): ReactElement {
  const { id, teamId } = useLocalSearchParams<{ id: string; teamId?: string }>();
  const query = useListing(id);
  return (
    <Screen
      title={query.data?.title ?? 'Listing'}
      // The title stands under the gallery, so the header holds only buttons.
      headerCenter={<View />}
      headerRight={query.data && <ListingHeaderActions listing={query.data} />}
    >
      <QueryState query={query} skeleton={<ListingDetailSkeleton />}>
        {(listing) => <ListingDetail listing={listing} teamId={teamId} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
