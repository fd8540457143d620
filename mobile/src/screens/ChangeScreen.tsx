import { listChangeableTerms } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { ChangeForm } from '@/components/proposal/ChangeForm';

export function ChangeScreen(): ReactElement {
  return (
    <BookingScreen title="Propose a change" requiredAction="propose_change">
      {/* A payment takes fields away, and their values must not stay behind unseen. */}
      {(booking) => (
        <ChangeForm key={listChangeableTerms(booking.state).join()} booking={booking} />
      )}
    </BookingScreen>
  );
}
