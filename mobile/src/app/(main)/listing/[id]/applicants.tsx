import { REQUEST_TIMEOUT_DAYS } from '@semestay/contract/bookings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ApplicantCard } from '@/components/booking/ApplicantCard';
import { BookingGroupList, type BookingTabs } from '@/components/booking/BookingGroupList';
import { ListingRow } from '@/components/listing/ListingRow';
import { EmptyState, QueryState, Screen } from '@/components/ui';
import { useListing } from '@/lib/api/listings';

const tabs: BookingTabs = [
  {
    value: 'requests',
    label: 'Requests',
    empty: (
      <EmptyState
        illustration="people"
        title="No requests waiting"
        message={`We’ll tell you as soon as someone asks to book. You then have ${REQUEST_TIMEOUT_DAYS} days to answer.`}
      />
    ),
  },
  {
    value: 'active',
    label: 'Accepted',
    empty: (
      <EmptyState
        illustration="home"
        title="Nobody accepted yet"
        message="Accepting a request reserves a spot while you both sign."
      />
    ),
  },
  {
    value: 'past',
    label: 'Past',
    empty: (
      <EmptyState
        illustration="calendar"
        title="Nothing here yet"
        message="Finished stays and closed requests are kept here."
      />
    ),
  },
];

export default function ApplicantsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  return (
    <Screen title="Applicants" backHref="/my-listings">
      <QueryState query={query}>
        {({ title, photos, spotsOpen, spotsTotal }) => (
          <BookingGroupList
            scope={{ role: 'provider', listingId: id }}
            tabs={tabs}
            header={
              <ListingRow
                size="small"
                title={title}
                photoUrl={photos[0]}
                description={`Open spots: ${spotsOpen} of ${spotsTotal}`}
              />
            }
            renderBooking={(booking) => <ApplicantCard booking={booking} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
