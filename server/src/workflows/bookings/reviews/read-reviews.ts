import type { PageQuery } from '@semestay/contract/core';
import type { BookingReviews, Review, ReviewPage } from '@semestay/contract/reviews';
import type { Context } from '../../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../../database/paging';
import { findReviewedStay, selectPublishedReviews, type ReviewRow } from '../../../queries/reviews';
import { requireFound } from '../../../refusal-error';
import { toUserSummary } from '../../accounts/to-user-summary';
import { getReviewRefusal, getReviewWindow } from './review-rules';

function toReview(context: Context, row: ReviewRow): Review {
  return {
    id: row.id,
    author: toUserSummary(context, row.author),
    authorRole: row.authorRole,
    rating: row.rating,
    body: row.body,
    createdAt: row.createdAt,
  };
}

export async function getBookingReviews(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<BookingReviews> {
  const stay = requireFound(await findReviewedStay(context.database, bookingId, userId));
  const now = context.clock.now();
  const reviewWindow = getReviewWindow(stay);
  const writtenRow = stay.reviews.find((row) => row.authorRole === stay.role);
  const receivedRow = stay.reviews.find(
    (row) => row.authorRole !== stay.role && new Date(row.publishedAt) <= now,
  );
  return {
    canWrite: getReviewRefusal(stay, reviewWindow, now) === null,
    windowClosesAt: reviewWindow.closesAt.toISOString(),
    writtenReview: writtenRow ? toReview(context, writtenRow) : null,
    receivedReview: receivedRow ? toReview(context, receivedRow) : null,
  };
}

export async function listUserReviews(
  context: Context,
  viewerId: string,
  subjectId: string,
  { cursor, limit }: PageQuery,
): Promise<ReviewPage> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const filter = { subjectId, viewerId, now: context.clock.now() };
  const rows = await selectPublishedReviews(context.database, filter, beforeKey, limit + 1);
  return {
    reviewCount: rows[0]?.reviewCount ?? 0,
    averageRating: rows[0]?.averageRating ?? null,
    ...buildPage(
      rows,
      limit,
      (row) => [row.publishedAt, row.id],
      (row) => toReview(context, row),
    ),
  };
}
