import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { Checkout } from '@/components/checkout/Checkout';

export function CheckoutScreen(): ReactElement {
  return (
    <BookingScreen title="Checkout">{(booking) => <Checkout booking={booking} />}</BookingScreen>
  );
}
