import type { Booking } from '@semestay/contract/bookings';
import { REVIEW_WINDOW_DAYS, reviewInputSchema } from '@semestay/contract/reviews';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { returnToBooking, UnavailableStep } from '@/components/booking/BookingScreen';
import { PersonRow } from '@/components/booking/PersonRow';
import {
  DiscardGuard,
  Notice,
  QueryState,
  ScrollBody,
  SkeletonPage,
  SubmitButton,
} from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useBookingReviews, writeReview } from '@/lib/api/reviews';
import { RatingField } from './Stars';

function ReviewFields({ booking }: { booking: Booking }): ReactElement {
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: reviewInputSchema,
    defaultValues: { rating: 0, body: '' },
    onSubmit: async (review) => {
      await writeReview(booking.id, review);
      returnToBooking(booking.id);
    },
  });
  const rating = useController({ control: form.control, name: 'rating' });
  const { isDirty, isSubmitSuccessful } = form.formState;

  const footer = (
    <SubmitButton
      label="Submit review"
      error={submitError}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <ScrollBody footer={footer}>
      <PersonRow person={booking.counterpart} description={booking.listing.title} />
      <RatingField
        value={rating.field.value}
        onChange={rating.field.onChange}
        error={rating.fieldState.error?.message}
      />
      <FormField
        control={form.control}
        name="body"
        label="What should others know? (optional)"
        kind="multiline"
      />
      <Notice
        icon="eye-off"
        message={
          `Reviews stay hidden until you have both written one, or until ${REVIEW_WINDOW_DAYS} ` +
          'days after the stay. ' +
          'Yours then shows on their profile with your name, and can’t be edited.'
        }
      />
      <DiscardGuard isDirty={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </ScrollBody>
  );
}

export function ReviewForm({ booking }: { booking: Booking }): ReactElement {
  const query = useBookingReviews(booking.id);
  return (
    <QueryState query={query} skeleton={<SkeletonPage />}>
      {({ canWrite, writtenReview }) =>
        canWrite ? (
          <ReviewFields booking={booking} />
        ) : (
          <UnavailableStep
            booking={booking}
            title={writtenReview ? 'Thanks for your review' : 'Reviews are not open'}
          />
        )
      }
    </QueryState>
  );
}
