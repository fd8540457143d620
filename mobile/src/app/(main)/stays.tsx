import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingGroupList, type BookingTabs } from '@/components/booking/BookingGroupList';
import { StayCard } from '@/components/booking/StayCard';
import { SupportBar } from '@/components/booking/SupportContact';
import { EmptyState, Screen } from '@/components/ui';

const findPlaceAction = { label: 'Find a place', onPress: () => router.dismissTo('/') };

const tabs: BookingTabs = [
  {
    value: 'active',
    label: 'Current',
    empty: (
      <EmptyState
        illustration="home"
        title="No current stays"
        message="Once a request is accepted, you sign, pay and move in from here."
        action={findPlaceAction}
      />
    ),
  },
  {
    value: 'requests',
    label: 'Requests',
    empty: (
      <EmptyState
        illustration="calendar"
        title="No open requests"
        message="Asking to book is free, and binds you to nothing."
        action={findPlaceAction}
      />
    ),
  },
  {
    value: 'past',
    label: 'Past',
    empty: (
      <EmptyState
        illustration="wallet"
        title="No past stays"
        message="Finished stays keep their agreement and receipts here."
        action={findPlaceAction}
      />
    ),
  },
];

export default function MyStaysScreen(): ReactElement {
  return (
    <Screen title="My Stays" backHref="/profile">
      <BookingGroupList
        scope={{}}
        tabs={tabs}
        renderBooking={(booking) => <StayCard booking={booking} />}
      />
      <SupportBar />
    </Screen>
  );
}
