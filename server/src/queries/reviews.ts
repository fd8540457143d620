import type { BookingRole } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { Review, ReviewInput } from '@semestay/contract/reviews';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import { buildHasBlocked, buildUserSummary, type UserSummaryRow } from './user-summary-row';

export interface ReviewRow extends Omit<Review, 'author'> {
  author: UserSummaryRow;
  publishedAt: string;
}

/** A booking as one of its parties may review it. */
export interface ReviewedStayRow {
  role: BookingRole;
  counterpartId: string;
  hasStayEnded: boolean;
  /** The day before the stay ended. Support's cancellation makes it earlier, and a long dispute later. */
  endDate: CalendarDate;
  timeZone: string;
  /** Unpublished ones included. */
  reviews: ReviewRow[];
}

interface NewReview extends ReviewInput {
  bookingId: string;
  authorId: string;
  authorRole: BookingRole;
  subjectId: string;
  publishedAt: Date;
  createdAt: Date;
}

export function findReviewedStay(
  database: Queryable,
  bookingId: string,
  userId: string,
): Promise<ReviewedStayRow | undefined> {
  return database.queryOptionalRow(
    `SELECT CASE WHEN tenant_id = $2 THEN 'tenant' ELSE 'provider' END AS role,
            CASE WHEN tenant_id = $2 THEN provider_id ELSE tenant_id END AS counterpart_id,
            stay_ended_at IS NOT NULL AS has_stay_ended, time_zone,
            CASE WHEN closure_cause IS NULL THEN greatest(end_date, (stay_ended_at AT TIME ZONE time_zone)::date - 1)
                 ELSE least(end_date, (stay_ended_at AT TIME ZONE time_zone)::date - 1) END AS end_date,
            (SELECT coalesce(json_agg(json_build_object(
                      'id', reviews.id, 'author', user_summary(author, $2), 'authorRole', author_role,
                      'rating', rating, 'body', body, 'publishedAt', format_instant(published_at),
                      'createdAt', format_instant(reviews.created_at))), '[]')
             FROM reviews JOIN users author ON author.id = author_id
             WHERE booking_id = bookings.id) AS reviews
     FROM bookings
     WHERE id = $1 AND $2 IN (tenant_id, provider_id)`,
    [bookingId, userId],
  );
}

/** Serializes the two parties' writes, so that the second one always sees the first. */
export async function lockStayReviews(database: Queryable, bookingId: string): Promise<void> {
  await acquireAdvisoryLock(database, `reviews:${bookingId}`);
}

export async function insertReview(database: Queryable, review: NewReview): Promise<void> {
  const { bookingId, authorId, authorRole, subjectId, rating, body, publishedAt, createdAt } =
    review;
  await database.execute(
    `INSERT INTO reviews
       (booking_id, author_id, author_role, subject_id, rating, body, published_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [bookingId, authorId, authorRole, subjectId, rating, body, publishedAt, createdAt],
  );
}

export async function publishStayReviews(
  database: Queryable,
  bookingId: string,
  now: Date,
): Promise<void> {
  await database.execute('UPDATE reviews SET published_at = $2 WHERE booking_id = $1', [
    bookingId,
    now,
  ]);
}

/** Each row also holds the count and the average of all the subject's published reviews. */
export function selectPublishedReviews(
  database: Queryable,
  filter: { subjectId: string; viewerId: string; now: Date },
  beforeKey: TimeAndIdKey,
  rowCount: number,
): Promise<(ReviewRow & { reviewCount: number; averageRating: number })[]> {
  return database.queryRows(
    `WITH totals AS (
       SELECT count(*) AS review_count, round(avg(rating), 1) AS average_rating
       FROM reviews WHERE subject_id = $1 AND published_at <= $3
     )
     SELECT reviews.id, ${buildUserSummary('author', '$2')} AS author,
            author_role, rating, body, published_at, reviews.created_at,
            (SELECT review_count FROM totals), (SELECT average_rating FROM totals)
     FROM reviews
     JOIN users author ON author.id = author_id
     WHERE subject_id = $1 AND published_at <= $3 AND (published_at, reviews.id) < ($4, $5)
       AND EXISTS (SELECT FROM users WHERE id = $1 AND deleted_at IS NULL)
       AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = $2 AND other_user_id = $1)
       AND ($1 = $2 OR NOT ${buildHasBlocked('author_id', '$2')})
     ORDER BY published_at DESC, reviews.id DESC
     LIMIT $6`,
    [filter.subjectId, filter.viewerId, filter.now, ...beforeKey, rowCount],
  );
}
