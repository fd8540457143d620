import type { ReactElement } from 'react';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';
import { ChargeProgressView } from '@/components/payments/ChargeProgressView';

export function PaymentScreen(): ReactElement {
  return (
    <BookingScreen title="Payment">
      {(booking) =>
        booking.latestCharge ? (
          <ChargeProgressView booking={booking} charge={booking.latestCharge} />
        ) : (
          <UnavailableStep booking={booking} title="No payment in progress" />
        )
      }
    </BookingScreen>
  );
}
