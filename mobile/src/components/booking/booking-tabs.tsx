import { REQUEST_TIMEOUT_DAYS } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import { EmptyState } from '@/components/ui';
import type { BookingTabs } from './BookingGroupList';

const findPlaceAction = { label: 'Find a place', onPress: () => router.dismissTo('/') };

export const stayTabs: BookingTabs = [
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
        message="Asking to book is free, and commits you to nothing."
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

export const applicantTabs: BookingTabs = [
  {
    value: 'requests',
    label: 'Requests',
    empty: (
      <EmptyState
        illustration="people"
        title="No requests waiting"
        message={`We’ll tell you as soon as someone asks to book. You then have up to ${REQUEST_TIMEOUT_DAYS} days to answer.`}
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
