import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ListingDetail, ListingDetailSkeleton } from '@/components/listing/ListingDetail';
import { ListingHeaderActions } from '@/components/listing/ListingHeaderActions';
import { CoverScreen, QueryState } from '@/components/ui';
import { useListing } from '@/lib/api/listings';

export function ListingDetailScreen(): ReactElement {
  const { id, teamId } = useLocalSearchParams<{ id: string; teamId?: string }>();
  const query = useListing(id);
  return (
    <CoverScreen
      title={query.data?.title ?? 'Listing'}
      headerRight={query.data && <ListingHeaderActions listing={query.data} />}
    >
      {(onScroll) => (
        <QueryState query={query} skeleton={<ListingDetailSkeleton />}>
          {(listing) => (
            <ListingDetail
              listing={listing}
              teamId={teamId}
              onRefresh={query.refetch}
              onScroll={onScroll}
            />
          )}
        </QueryState>
      )}
    </CoverScreen>
  );
}
