import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { stayTabs } from '@/components/booking/booking-tabs';
import { BookingGroupList } from '@/components/booking/BookingGroupList';
import { StayCard } from '@/components/booking/StayCard';
import { SupportBar } from '@/components/booking/SupportContact';
import { RecentPayment } from '@/components/payments/PaymentSuccess';
import { Screen } from '@/components/ui';
import { useBooking } from '@/lib/api/bookings';

export function MyStaysScreen(): ReactElement {
  const { paid: paidBookingId = '' } = useLocalSearchParams<{ paid?: string }>();
  const { data: paidBooking } = useBooking(paidBookingId, { enabled: paidBookingId !== '' });

  return (
    <Screen title="My Stays" backHref="/profile">
      <BookingGroupList
        // A new payment returns the list to its top.
        key={paidBookingId}
        header={paidBooking && <RecentPayment booking={paidBooking} />}
        scope={{}}
        tabs={stayTabs}
        renderBooking={(booking) => <StayCard booking={booking} />}
      />
      <SupportBar />
    </Screen>
  );
}
