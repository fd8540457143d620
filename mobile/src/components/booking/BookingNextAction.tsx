import type { BookingSummary } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { BookingActionButtons } from './BookingActionButtons';
import { SimilarPlacesButton } from './SimilarPlacesButton';
import { useBookingActions } from './useBookingActions';

interface BookingMainActionProps {
  booking: BookingSummary;
  onStart?: () => void;
}

/** What this user can do next about `booking`, if anything, with its confirmation. */
export function BookingMainAction({ booking, onStart }: BookingMainActionProps): ReactElement {
  const { startAction, confirmSheet } = useBookingActions(booking);
  return (
    <>
      <BookingActionButtons
        booking={booking}
        onAction={(action) => {
          onStart?.();
          startAction(action);
        }}
      />
      <SimilarPlacesButton booking={booking} />
      {confirmSheet}
    </>
  );
}
