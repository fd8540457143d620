import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ApplicantList } from '@/components/booking/ApplicantList';
import { OwnListingGuard } from '@/components/listing/OwnListingGuard';
import { QueryState, Screen } from '@/components/ui';
import { useListing } from '@/lib/api/listings';

export function ApplicantsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  return (
    <Screen title="Applicants" backHref="/my-listings">
      <QueryState query={query}>
        {(listing) => (
          <OwnListingGuard listing={listing}>
            <ApplicantList listing={listing} />
          </OwnListingGuard>
        )}
      </QueryState>
    </Screen>
  );
}
