import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { WaiveRentView } from '@/components/booking/WaiveRentView';

export function WaiveRentScreen(): ReactElement {
  return (
    <BookingScreen title="Waive rent" requiredAction="waive_rent">
      {(booking) => <WaiveRentView booking={booking} />}
    </BookingScreen>
  );
}
