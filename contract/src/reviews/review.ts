import { z } from 'zod';
import { createTextSchema, instantSchema, userSummarySchema } from '../core';

/** Days after a stay's end in which its parties may write. A lone review is published then. */
export const REVIEW_WINDOW_DAYS = 14;
export const MAX_RATING = 5;
const REVIEW_MAX_LENGTH = 1000;

const ratingMessage = `Choose from 1 to ${MAX_RATING} stars.`;

export const reviewInputSchema = z.object({
  rating: z.int(ratingMessage).min(1, ratingMessage).max(MAX_RATING, ratingMessage),
  body: createTextSchema({ maxLength: REVIEW_MAX_LENGTH }).default(''),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

const reviewSchema = z.object({
  id: z.uuid(),
  author: userSummarySchema,
  authorRole: z.enum(['tenant', 'provider']),
  rating: z.int(),
  body: z.string(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

/** The published reviews about one user. */
export const reviewPageSchema = z.object({
  items: z.array(reviewSchema),
  nextCursor: z.string().nullable(),
  reviewCount: z.int(),
  averageRating: z.number().nullable(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

/** The two reviews of one stay, as one of its parties sees them. */
export const bookingReviewsSchema = z.object({
  canWrite: z.boolean(),
  windowClosesAt: instantSchema,
  writtenReview: reviewSchema.nullable(),
  /** Null until it is published. */
  receivedReview: reviewSchema.nullable(),
});
export type BookingReviews = z.infer<typeof bookingReviewsSchema>;
