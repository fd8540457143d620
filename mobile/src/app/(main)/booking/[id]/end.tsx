import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { EndStayView } from '@/components/booking/EndStayView';

export default function EndStayScreen(): ReactElement {
  return (
    <BookingScreen title="End the stay early">
      {(booking) => <EndStayView booking={booking} />}
    </BookingScreen>
  );
}
