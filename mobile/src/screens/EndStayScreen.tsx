import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { EndStayView } from '@/components/proposal/EndStayView';

export function EndStayScreen(): ReactElement {
  return (
    <BookingScreen title="End the stay early" requiredAction="propose_end">
      {(booking) => <EndStayView booking={booking} />}
    </BookingScreen>
  );
}
