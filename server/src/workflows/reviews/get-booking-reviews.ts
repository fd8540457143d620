import type { BookingReviews } from '@semestay/contract/reviews';
import type { Context } from '../../context';
import { findReviewedStay } from '../../queries/reviews';
import { requireFound } from '../../refusal-error';
import { getReviewRefusal, getReviewWindow } from './review-rules';
import { toReview } from './to-review';

export async function getBookingReviews(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<BookingReviews> {
  const stay = requireFound(await findReviewedStay(context.database, bookingId, userId));
  const now = context.clock.now();
  const writtenRow = stay.reviews.find((row) => row.authorRole === stay.role);
  const receivedRow = stay.reviews.find(
    (row) => row.authorRole !== stay.role && new Date(row.publishedAt) <= now,
  );
  return {
    canWrite: getReviewRefusal(stay, now) === null,
    windowClosesAt: getReviewWindow(stay).closesAt.toISOString(),
    writtenReview: writtenRow ? toReview(context, writtenRow) : null,
    receivedReview: receivedRow ? toReview(context, receivedRow) : null,
  };
}
