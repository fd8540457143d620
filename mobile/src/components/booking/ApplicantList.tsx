import { formatOpenSpots, type Listing } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { ListingRow } from '@/components/listing/ListingRow';
import { ApplicantCard } from './ApplicantCard';
import { applicantTabs } from './booking-tabs';
import { BookingGroupList } from './BookingGroupList';
import { getListedDates, OccupancyTimeline } from './OccupancyTimeline';

export function ApplicantList({ listing }: { listing: Listing }): ReactElement {
  return (
    <BookingGroupList
      scope={{ role: 'provider', listingId: listing.id }}
      tabs={applicantTabs}
      header={
        <>
          <ListingRow
            size="small"
            title={listing.title}
            photoUrl={listing.photos[0]}
            description={formatOpenSpots(listing)}
          />
          <OccupancyTimeline listing={listing} />
        </>
      }
      renderBooking={(booking, pin) => (
        <ApplicantCard
          booking={booking}
          listedDates={getListedDates(listing)}
          onActionStart={pin}
        />
      )}
    />
  );
}
