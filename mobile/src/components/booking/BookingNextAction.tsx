import type { BookingSummary } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { useBooking } from '@/lib/api/bookings';
import { BookingActionButtons } from './BookingActionButtons';
import { useBookingActions } from './useBookingActions';

/** The action that `booking` awaits from this user, if any, with its confirmation. */
export function BookingMainAction({ booking }: { booking: BookingSummary }): ReactElement {
  const { startAction, confirmSheet } = useBookingActions(booking);
  return (
    <>
      <BookingActionButtons booking={booking} onAction={startAction} />
      {confirmSheet}
    </>
  );
}

/** BookingMainAction for a caller that has only the booking's id. */
export function BookingNextAction({ bookingId }: { bookingId: string }): ReactElement | null {
  const { data: booking } = useBooking(bookingId);
  return booking ? <BookingMainAction booking={booking} /> : null;
}
