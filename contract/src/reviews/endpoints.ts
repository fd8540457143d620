import { defineEndpoint, pageQuerySchema } from '../core';
import { bookingReviewsSchema, reviewInputSchema, reviewPageSchema } from './review';

export const reviewEndpoints = {
  getBookingReviews: defineEndpoint({
    method: 'get',
    path: '/bookings/:id/reviews',
    summary: "The caller's review of a stay, and the other party's once it is published",
    access: 'user',
    response: bookingReviewsSchema,
  }),
  writeReview: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/reviews',
    summary: 'Reviews the other party of a paid stay that has ended',
    access: 'user',
    body: reviewInputSchema,
    response: bookingReviewsSchema,
  }),
  listUserReviews: defineEndpoint({
    method: 'get',
    path: '/people/:id/reviews',
    summary: 'The published reviews about a user, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: reviewPageSchema,
  }),
};
