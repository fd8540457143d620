import type { BookingReviews, ReviewInput, ReviewPage } from '@semestay/contract/reviews';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { bookingKeys, sendBookingCommand } from './bookings';
import { callEndpoint } from './client';
import { queryClient } from './query-client';
import { useRefetchOnFocus, useScreenQuery } from './screen-query';

const REVIEW_PAGE_SIZE = 3;

const reviewKeys = {
  all: ['reviews'] as const,
  list: (userId: string) => ['reviews', userId] as const,
};

export function useUserReviews(userId: string): UseInfiniteQueryResult<InfiniteData<ReviewPage>> {
  const query = useInfiniteQuery({
    queryKey: reviewKeys.list(userId),
    queryFn: ({ pageParam }) =>
      callEndpoint('GET /people/:id/reviews', {
        params: { id: userId },
        query: { cursor: pageParam, limit: REVIEW_PAGE_SIZE },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
  useRefetchOnFocus(query);
  return query;
}

export function useBookingReviews(bookingId: string): UseQueryResult<BookingReviews> {
  return useScreenQuery({
    queryKey: bookingKeys.reviews(bookingId),
    queryFn: () => callEndpoint('GET /bookings/:id/reviews', { params: { id: bookingId } }),
  });
}

export async function writeReview(bookingId: string, review: ReviewInput): Promise<void> {
  await sendBookingCommand('POST /bookings/:id/reviews', { id: bookingId }, review);
  void queryClient.invalidateQueries({ queryKey: reviewKeys.all });
}
