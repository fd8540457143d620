import { isAcceptedAndLive, type Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';

interface MoveInScreenProps {
  title: string;
  children: (booking: Booking) => ReactElement;
}

/** The frame of a form with which a provider prepares an accepted booking. */
export function MoveInScreen({ title, children }: MoveInScreenProps): ReactElement {
  return (
    <BookingScreen title={title}>
      {(booking) =>
        booking.role === 'provider' && isAcceptedAndLive(booking) ? (
          children(booking)
        ) : (
          <UnavailableStep booking={booking} title={booking.status.label} />
        )
      }
    </BookingScreen>
  );
}
