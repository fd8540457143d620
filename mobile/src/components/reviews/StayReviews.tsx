import type { Booking } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getCounterpartName } from '@/components/booking/party-names';
import { Button, ErrorNotice, Notice, Section } from '@/components/ui';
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

  return (
    <Section
      title="Reviews"
      description={
        canWrite ? `How was it with ${name}? Reviews are open until ${closingTime}.` : undefined
      }
    >
      {canWrite && (
        <Button
          label="Write a review"
          icon="star"
          variant="soft"
          size="small"
          onPress={() => router.push(`/booking/${booking.id}/review`)}
        />
      )}
      {receivedReview && <ReviewCard review={receivedReview} />}
      {writtenReview && <ReviewCard review={writtenReview} />}
      {isHidden && (
        <Notice
          icon="eye-off"
          message={`Your review stays hidden until ${name} writes one, or until ${closingTime}.`}
        />
      )}
    </Section>
  );
}
