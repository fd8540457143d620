import type { Booking } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getCounterpartName } from '@/components/booking/party-names';
import { DisclosureRow, ErrorNotice, ListGroup, ListRow } from '@/components/ui';
import { useBookingReviews } from '@/lib/api/reviews';
import { useServerNow } from '@/lib/api/server-info';
import { formatInstantInZone } from '@/lib/format-instant';
import { ReviewCard } from './ReviewCard';

export function StayReviews({ booking }: { booking: Booking }): ReactElement | null {
  const { data, error, refetch } = useBookingReviews(booking.id);
  const now = useServerNow();
  if (!data) return <ErrorNotice error={error} onRetry={refetch} />;
  const { canWrite, windowClosesAt, writtenReview, receivedReview } = data;
  if (!canWrite && !writtenReview && !receivedReview) return null;

  const name = getCounterpartName(booking);
  const closingTime = formatInstantInZone(windowClosesAt, booking.timeZone);
  const isHidden = writtenReview && !receivedReview && now < new Date(windowClosesAt);
  const hiddenNote = `Your review stays hidden until ${name} writes one, or until ${closingTime}.`;
  const receivedNote = receivedReview
    ? `${name} gave you ${receivedReview.rating} of 5 stars`
    : undefined;

  return (
    <ListGroup>
      {canWrite && (
        <ListRow
          icon="star"
          label="Write a review"
          description={`By ${closingTime}`}
          onPress={() => router.push(`/booking/${booking.id}/review`)}
        />
      )}
      {(writtenReview || receivedReview) && (
        <DisclosureRow
          icon="star"
          tone="neutral"
          label="Reviews"
          description={isHidden ? hiddenNote : receivedNote}
        >
          {receivedReview && <ReviewCard review={receivedReview} />}
          {writtenReview && <ReviewCard review={writtenReview} />}
        </DisclosureRow>
      )}
    </ListGroup>
  );
}
