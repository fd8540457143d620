import { formatOpenSpots } from '@semestay/contract/listings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ApplicantCard } from '@/components/booking/ApplicantCard';
import { applicantTabs } from '@/components/booking/booking-tabs';
import { BookingGroupList } from '@/components/booking/BookingGroupList';
import { ListingRow } from '@/components/listing/ListingRow';
import { QueryState, Screen } from '@/components/ui';
import { useListing } from '@/lib/api/listings';

export default function ApplicantsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  return (
    <Screen title="Applicants" backHref="/my-listings">
      <QueryState query={query}>
        {(listing) => (
          <BookingGroupList
            scope={{ role: 'provider', listingId: id }}
            tabs={applicantTabs}
            header={
              <ListingRow
                size="small"
                title={listing.title}
                photoUrl={listing.photos[0]}
                description={formatOpenSpots(listing)}
              />
            }
            renderBooking={(booking) => <ApplicantCard booking={booking} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
