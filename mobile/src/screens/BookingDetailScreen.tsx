import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { BookingView } from '@/components/booking/BookingView';

export function BookingDetailScreen(): ReactElement {
  return (
    <BookingScreen title="Booking" backHref="/stays">
      {(booking) => <BookingView booking={booking} />}
    </BookingScreen>
  );
}
