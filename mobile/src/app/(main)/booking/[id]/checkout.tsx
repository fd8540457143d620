import type { ReactElement } from 'react';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';
import { CheckoutView } from '@/components/checkout/CheckoutView';

export default function CheckoutScreen(): ReactElement {
  return (
    <BookingScreen title="Checkout">
      {(booking) =>
        booking.amountDue && booking.actions.includes('pay') ? (
          <CheckoutView booking={booking} amountDue={booking.amountDue} />
        ) : (
          <UnavailableStep booking={booking} title="Nothing to pay right now" />
        )
      }
    </BookingScreen>
  );
}
