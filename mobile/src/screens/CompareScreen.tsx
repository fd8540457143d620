import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MAX_COMPARED_LISTINGS } from '@/components/saved/comparison-rows';
import { ComparisonView } from '@/components/saved/ComparisonView';
import { QueryState, Screen, SkeletonPage } from '@/components/ui';
import { useComparedListings } from '@/lib/api/saved';

export function CompareScreen(): ReactElement {
  const { ids = '' } = useLocalSearchParams();
  const listingIds = [...new Set(String(ids).split(',').filter(Boolean))];
  const query = useComparedListings(listingIds.slice(0, MAX_COMPARED_LISTINGS));

  return (
    <Screen title="Compare" backHref="/saved">
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {(listings) => <ComparisonView listings={listings} />}
      </QueryState>
    </Screen>
  );
}
