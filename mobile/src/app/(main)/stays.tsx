import type { ReactElement } from 'react';
import { stayTabs } from '@/components/booking/booking-tabs';
import { BookingGroupList } from '@/components/booking/BookingGroupList';
import { StayCard } from '@/components/booking/StayCard';
import { SupportBar } from '@/components/booking/SupportContact';
import { Screen } from '@/components/ui';

export default function MyStaysScreen(): ReactElement {
  return (
    <Screen title="My Stays" backHref="/profile">
      <BookingGroupList
        scope={{}}
        tabs={stayTabs}
        renderBooking={(booking) => <StayCard booking={booking} />}
      />
      <SupportBar />
    </Screen>
  );
}
