import type {
  Booking,
  BookingCounts,
  BookingListQuery,
  BookingRequest,
  BookingScope,
  BookingSummary,
  Proposal,
  ProposalAcceptance,
} from '@semestay/contract/bookings';
import type { ApiRoute } from '@semestay/contract/endpoints';
import { type UseQueryResult } from '@tanstack/react-query';
import { muteAlerts } from '@/store/alert-banner';
import { callEndpoint, type RouteBody, type RouteParams, type RouteResponse } from './client';
import { listingKeys } from './listings';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { payoutKeys } from './payouts';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

type BookingFilter = Omit<BookingListQuery, 'cursor' | 'limit'>;

export const bookingKeys = {
  all: ['bookings'] as const,
  tasks: ['bookings', 'tasks'] as const,
  list: (filter: BookingFilter) => ['bookings', 'list', filter] as const,
  counts: (scope: BookingScope) => ['bookings', 'counts', scope] as const,
  detail: (bookingId: string) => ['bookings', 'detail', bookingId] as const,
  agreement: (bookingId: string) => ['bookings', 'agreement', bookingId] as const,
  reviews: (bookingId: string) => ['bookings', 'reviews', bookingId] as const,
};

export function fetchBooking(bookingId: string): Promise<Booking> {
  return callEndpoint('GET /bookings/:id', { params: { id: bookingId } });
}

export function useBooking(bookingId: string, { enabled = true } = {}): UseQueryResult<Booking> {
  return useScreenQuery({
    queryKey: bookingKeys.detail(bookingId),
    queryFn: () => fetchBooking(bookingId),
    enabled,
  });
}

export function useBookings(filter: BookingFilter): PagedQuery<BookingSummary> {
  return usePagedQuery({
    queryKey: bookingKeys.list(filter),
    fetchPage: (cursor) => callEndpoint('GET /bookings', { query: { ...filter, cursor } }),
  });
}

export function useBookingCounts(scope: BookingScope): UseQueryResult<BookingCounts> {
  return useScreenQuery({
    queryKey: bookingKeys.counts(scope),
    queryFn: () => callEndpoint('GET /me/booking-counts', { query: scope }),
  });
}

/** The bookings that await an action by this user. */
export function useBookingTasks(): PagedQuery<BookingSummary> {
  return usePagedQuery({
    queryKey: bookingKeys.tasks,
    fetchPage: (cursor) => callEndpoint('GET /me/booking-tasks', { query: { cursor } }),
  });
}

export async function refreshBookingQueries(): Promise<void> {
  const affectedKeys = [bookingKeys.all, payoutKeys.all, listingKeys.all];
  await Promise.all(affectedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Resolves as `change` does, once the open screens show its effect. It raises no banner. */
export async function applyBookingChange<Result>(change: Promise<Result>): Promise<Result> {
  const unmuteAlerts = muteAlerts('/booking/');
  try {
    const result = await change;
    await refreshBookingQueries();
    return result;
  } catch (error) {
    // A refusal often means that the booking has changed since it was loaded.
    void refreshBookingQueries();
    throw error;
  } finally {
    unmuteAlerts();
  }
}

/** Calls a `/bookings/:id/…` route that changes the booking. */
export function sendBookingCommand<Route extends ApiRoute>(
  route: Route,
  params: RouteParams<Route>,
  body?: RouteBody<Route>,
): Promise<RouteResponse<Route>> {
  return applyBookingChange(callEndpoint(route, { params, body }));
}

export function acceptProposal(
  { id, bookingId }: Proposal,
  acceptance: ProposalAcceptance,
): Promise<unknown> {
  return sendBookingCommand(
    'POST /bookings/:id/proposals/:proposalId/accept',
    { id: bookingId, proposalId: id },
    acceptance,
  );
}

export function requestBooking(request: BookingRequest): Promise<Booking> {
  return applyBookingChange(callEndpoint('POST /bookings', { body: request }));
}
