import type { Booking } from '@semestay/contract/bookings';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';
import { CheckoutView } from '@/components/checkout/CheckoutView';

function renderCheckout(booking: Booking): ReactElement {
  if (booking.pendingChargeCents > 0) return <Redirect href={`/booking/${booking.id}/payment`} />;
  return booking.amountDue && booking.actions.includes('pay') ? (
    <CheckoutView booking={booking} amountDue={booking.amountDue} />
  ) : (
    <UnavailableStep booking={booking} title="Nothing to pay right now" />
  );
}

export default function CheckoutScreen(): ReactElement {
  return <BookingScreen title="Checkout">{renderCheckout}</BookingScreen>;
}
