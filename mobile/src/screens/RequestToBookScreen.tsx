import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestForm } from '@/components/request/RequestForm';
import { RequestGuard } from '@/components/request/RequestGuard';
import { QueryState, Screen, SkeletonPage } from '@/components/ui';
import { useListing } from '@/lib/api/listings';

export function RequestToBookScreen(): ReactElement {
  const { id, teamId } = useLocalSearchParams<{ id: string; teamId?: string }>();
  const query = useListing(id);
  return (
    <Screen title="Request to book" backHref={`/listing/${id}`}>
      <QueryState query={query} skeleton={<SkeletonPage />}>
        {(listing) => (
          <RequestGuard listings={[listing]}>
            <RequestForm listing={listing} teamId={teamId} />
          </RequestGuard>
        )}
      </QueryState>
    </Screen>
  );
}
