import { reviewEndpoints } from '@semestay/contract/reviews';
import { getBookingReviews, listUserReviews } from '../../workflows/bookings/reviews/read-reviews';
import { writeReview } from '../../workflows/bookings/reviews/write-review';
import { defineRoute, type Route } from '../route';

export const reviewRoutes: Route[] = [
  defineRoute(reviewEndpoints.getBookingReviews, (context, { userId, params }) =>
    getBookingReviews(context, userId, params.id),
  ),
  defineRoute(reviewEndpoints.writeReview, (context, { userId, params, body }) =>
    writeReview(context, userId, params.id, body),
  ),
  defineRoute(reviewEndpoints.listUserReviews, (context, { userId, params, query }) =>
    listUserReviews(context, userId, params.id, query),
  ),
];
