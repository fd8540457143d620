import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { BookingView } from '@/components/booking/BookingView';
import { TimelineButton } from '@/components/booking/TimelineButton';

export function BookingDetailScreen(): ReactElement {
  return (
    <BookingScreen
      title="Booking"
      backHref="/stays"
      renderHeaderRight={(booking) => <TimelineButton booking={booking} />}
    >
      {(booking) => <BookingView booking={booking} />}
    </BookingScreen>
  );
}
