import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestView } from '@/components/request/RequestView';
import { QueryState, Screen, SkeletonPage } from '@/components/ui';
import { useListing } from '@/lib/api/listings';

export default function RequestToBookScreen(): ReactElement {
  const { id, teamId } = useLocalSearchParams<{ id: string; teamId?: string }>();
  const query = useListing(id);
  return (
    <Screen title="Request to book" backHref={`/listing/${id}`}>
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {(listing) => <RequestView listing={listing} teamId={teamId} />}
      </QueryState>
    </Screen>
  );
}
