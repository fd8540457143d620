import type { Quiz } from '@semestay/contract/accounts';
import type {
  BookingCounts,
  BookingListQuery,
  BookingRole,
  BookingScope,
} from '@semestay/contract/bookings';
import type { CalendarDate, DateRange } from '@semestay/contract/core';
import type { ListingStatus } from '@semestay/contract/listings';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import { FACT_COLUMNS, FACT_JOINS, type BookingFactsRow } from './booking-facts';
import { FROM_OPEN_PROPOSAL } from './proposals';
import { buildRentPeriodsColumn } from './rent-periods';
import { buildHasBlocked, buildUserSummary, type UserSummaryRow } from './user-summary-row';

export interface BookingSummaryRow extends BookingFactsRow {
  threadId: string;
  note: string;
  /** Set only when `rentPeriods` may end before the stay does. See `LONG_STAY_JOIN`. */
  totalRentCents?: number | null;
  paymentIntentId: string | null;
  createdAt: string;
  role: BookingRole;
  counterpart: UserSummaryRow;
  counterpartQuiz: Quiz;
  ownQuiz: Quiz;
  listing: { title: string; city: string; coverId: string | null; status: ListingStatus };
  /** Null unless the reader is the provider of a request. */
  emptyDates: DateRange[] | null;
  listingPriceCents: number;
  letRemainingDates: boolean;
  pair: { bookingId: string; partner: UserSummaryRow; hasDroppedOut: boolean } | null;
}

export const IS_READER_BLOCKED = buildHasBlocked('counterpart.id', '$1');

/**
 * The columns of `BookingSummaryRow` but its rent, for the user `$1`. They need `SUMMARY_JOINS`. A
 * function that takes the viewer runs a statement for each row, so only a blocked reader calls one.
 */
export const SUMMARY_COLUMNS = `${FACT_COLUMNS},
  booking.thread_id, booking.note, booking.payment_intent_id, booking.created_at,
  CASE booking.tenant_id WHEN $1 THEN 'tenant' ELSE 'provider' END AS role,
  ${buildUserSummary('counterpart', '$1')} AS counterpart,
  CASE WHEN ${IS_READER_BLOCKED} THEN listing_summary(listing, $1)
    ELSE build_listing_summary(listing, (SELECT label FROM cities WHERE id = listing.city_id)) END AS listing,
  to_json(CASE WHEN ${IS_READER_BLOCKED} THEN array_fill(NULL::smallint, ARRAY[8])
    ELSE counterpart.quiz END) AS counterpart_quiz,
  (SELECT to_json(quiz) FROM users WHERE id = $1) AS own_quiz,
  CASE WHEN booking.state = 'requested' AND booking.provider_id = $1
    THEN get_dates_with_room(listing, listing.spots_total - 1, true)
      - datemultirange(daterange(booking.start_date, booking.end_date, '[]')) END AS empty_dates,
  listing.price_cents AS listing_price_cents, listing.let_remaining_dates,
  (SELECT json_build_object(
     'bookingId', partner.id,
     'partner', (SELECT user_summary(users, $1) FROM users WHERE id = partner.tenant_id),
     'hasDroppedOut', partner.state = 'cancelled' AND partner.stay_ended_at IS NULL)
   FROM bookings partner WHERE partner.id = booking.partner_booking_id) AS pair`;

export const SUMMARY_JOINS = `${FACT_JOINS}
  JOIN listings listing ON listing.id = booking.listing_id
  JOIN users counterpart ON counterpart.id =
    CASE booking.tenant_id WHEN $1 THEN booking.provider_id ELSE booking.tenant_id END`;

// The subquery hides the role from the planner, so that both roles share one plan.
const FROM_PARTIES_IN_SCOPE = `
  FROM booking_parties
  WHERE user_id = $1
    AND ($2::booking_role IS NULL OR role = (SELECT $2))
    AND ($3::uuid IS NULL OR listing_id = $3)`;

const BOOKING_GROUP = `CASE WHEN state = 'requested' THEN 'requests' WHEN is_active THEN 'active' ELSE 'past' END`;

export interface BookingFilter extends Omit<BookingListQuery, 'cursor' | 'limit'> {
  /** Keeps only bookings that await an action by the user. */
  isAwaited?: boolean;
}

/**
 * A list describes only the overdue rent and the next charge, so it needs a long stay's periods only
 * up to a year after the last one that is settled or has fallen due. It needs all of them where a
 * proposal replans the stay, or where rent is so small that one charge can join a year of it.
 */
const LONG_STAY_JOIN = `
  LEFT JOIN LATERAL (
    SELECT sum(amount_cents) AS total_rent_cents,
           coalesce(max(period_index + 1) FILTER (WHERE status <> 'due' OR due_date <= $11), 0) + 12 AS period_limit
    FROM rent_periods
    WHERE booking_id = booking.id AND booking.end_date - booking.start_date > 366
      AND booking.rent_cents >= booking.minimum_charge_cents AND NOT EXISTS (SELECT ${FROM_OPEN_PROPOSAL})
    HAVING count(*) > 0
  ) long_stay ON true`;

const SELECT_BOOKINGS = `
  SELECT ${SUMMARY_COLUMNS}, ${buildRentPeriodsColumn('long_stay.period_limit')}, long_stay.total_rent_cents
  FROM (
    SELECT booking_id ${FROM_PARTIES_IN_SCOPE}
      AND ($4::uuid IS NULL OR thread_id = $4)
      AND ($5::text IS NULL OR ${BOOKING_GROUP} = $5)
      AND ($10::uuid IS NULL OR thread_id = ANY (ARRAY(
        SELECT thread_id FROM thread_members WHERE user_id = $1 AND counterpart_id = $10)))
      AND (is_awaited OR NOT $6)
      AND (created_at, booking_id) < ($7, $8)
    ORDER BY created_at DESC, booking_id DESC LIMIT $9
  ) page
  JOIN bookings booking ON booking.id = page.booking_id ${SUMMARY_JOINS} ${LONG_STAY_JOIN}
  ORDER BY booking.created_at DESC, booking.id DESC`;

export function selectBookings(
  database: Queryable,
  userId: string,
  { role, listingId, threadId, counterpartId, group, isAwaited = false }: BookingFilter,
  beforeKey: TimeAndIdKey,
  rowCount: number,
  today: CalendarDate,
): Promise<BookingSummaryRow[]> {
  return database.queryRows(SELECT_BOOKINGS, [
    userId,
    role,
    listingId,
    threadId,
    group,
    isAwaited,
    ...beforeKey,
    rowCount,
    counterpartId,
    today,
  ]);
}

export function selectBookingCounts(
  database: Queryable,
  userId: string,
  { role, listingId }: BookingScope,
): Promise<BookingCounts> {
  return database.queryRow(
    `SELECT count(*) FILTER (WHERE ${BOOKING_GROUP} = 'requests') AS requests,
            count(*) FILTER (WHERE ${BOOKING_GROUP} = 'active') AS active,
            count(*) FILTER (WHERE ${BOOKING_GROUP} = 'past') AS past,
            count(*) FILTER (WHERE is_awaited) AS needs_me
     ${FROM_PARTIES_IN_SCOPE}`,
    [userId, role, listingId],
  );
}

export async function findBookingRole(
  database: Queryable,
  bookingId: string,
  userId: string,
): Promise<BookingRole | undefined> {
  const party = await database.queryOptionalRow<{ role: BookingRole }>(
    'SELECT role FROM booking_parties WHERE booking_id = $1 AND user_id = $2',
    [bookingId, userId],
  );
  return party?.role;
}

export interface ActiveBooking {
  id: string;
  listingTitle: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function selectActiveBookings(
  database: Queryable,
  userId: string,
): Promise<ActiveBooking[]> {
  // The subquery hides `userId` from the planner, so that all users share one plan.
  return database.queryRows(
    `SELECT booking.id, listing_summary(listing, $1) ->> 'title' AS listing_title,
            booking.start_date, booking.end_date
     FROM bookings booking JOIN listings listing ON listing.id = booking.listing_id
     WHERE (SELECT $1::uuid) IN (booking.tenant_id, booking.provider_id) AND booking.is_active
     ORDER BY booking.start_date, booking.id`,
    [userId],
  );
}

/** The provider's active bookings that have been paid for, oldest first. */
export function selectPaidBookings(
  database: Queryable,
  providerId: string,
): Promise<{ id: string }[]> {
  return database.queryRows(
    `SELECT id FROM bookings
     WHERE provider_id = $1 AND is_active AND payment_intent_id IS NOT NULL
     ORDER BY created_at`,
    [providerId],
  );
}
