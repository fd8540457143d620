import type { BookingReviews, ReviewInput } from '@semestay/contract/reviews';
import type { Context } from '../../../context';
import {
  findReviewedStay,
  insertReview,
  lockStayReviews,
  publishStayReviews,
} from '../../../queries/reviews';
import { RefusalError, requireFound } from '../../../refusal-error';
import { notifyUser } from '../../alerts/notify-user';
import { referToUser } from '../../alerts/text-references';
import { getBookingReviews } from './read-reviews';
import { getReviewRefusal, getReviewWindow } from './review-rules';

export async function writeReview(
  context: Context,
  userId: string,
  bookingId: string,
  input: ReviewInput,
): Promise<BookingReviews> {
  await context.database.runTransaction(async (transaction) => {
    await lockStayReviews(transaction, bookingId);
    const stay = requireFound(await findReviewedStay(transaction, bookingId, userId));
    const now = context.clock.now();
    const reviewWindow = getReviewWindow(stay);
    const refusal = getReviewRefusal(stay, reviewWindow, now);
    if (refusal) throw new RefusalError(refusal);

    await insertReview(transaction, {
      ...input,
      bookingId,
      authorId: userId,
      authorRole: stay.role,
      subjectId: stay.counterpartId,
      publishedAt: reviewWindow.closesAt,
      createdAt: now,
    });
    const isSecondReview = stay.reviews.length > 0;
    if (isSecondReview) await publishStayReviews(transaction, bookingId, now);

    await notifyUser(context, transaction, {
      userId: stay.counterpartId,
      key: `review_written:${bookingId}`,
      category: 'booking',
      title: `${referToUser(userId)} wrote a review`,
      body: isSecondReview
        ? 'Both reviews are now published.'
        : 'Write yours to see what they said.',
      path: `/booking/${bookingId}`,
    });
  });
  return getBookingReviews(context, userId, bookingId);
}
