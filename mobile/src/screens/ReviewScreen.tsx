import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { ReviewForm } from '@/components/reviews/ReviewForm';

export function ReviewScreen(): ReactElement {
  return (
    <BookingScreen title="Write a review">
      {(booking) => <ReviewForm booking={booking} />}
    </BookingScreen>
  );
}
