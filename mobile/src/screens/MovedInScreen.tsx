import type { Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';
import { MoveInSuccess } from '@/components/move-in/MoveInSuccess';

function renderMoveIn(booking: Booking): ReactElement {
  const { role, state, stayEndedAt, status } = booking;
  return role === 'tenant' && state === 'released' && !stayEndedAt ? (
    <MoveInSuccess booking={booking} />
  ) : (
    <UnavailableStep booking={booking} title={status.label} />
  );
}

export function MovedInScreen(): ReactElement {
  return <BookingScreen title="Move-in">{renderMoveIn}</BookingScreen>;
}
