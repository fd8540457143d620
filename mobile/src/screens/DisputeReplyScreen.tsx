import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { DisputeReplyForm } from '@/components/dispute/DisputeReplyForm';

export function DisputeReplyScreen(): ReactElement {
  return (
    <BookingScreen title="Your reply" requiredAction="reply_to_dispute">
      {(booking) => <DisputeReplyForm booking={booking} />}
    </BookingScreen>
  );
}
