import type { BookingCounts, BookingScope, BookingSummary } from '@semestay/contract/bookings';
import { getDateInZone, type Page, type PageQuery } from '@semestay/contract/core';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import {
  selectBookingCounts,
  selectBookings,
  type BookingFilter,
} from '../../queries/booking-reads';
import { toBookingSummary } from './to-booking-summary';

export async function listBookings(
  context: Context,
  userId: string,
  { cursor, limit, ...filter }: PageQuery & BookingFilter,
): Promise<Page<BookingSummary>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const today = getDateInZone(context.clock.now(), 'UTC');
  const rows = await selectBookings(context.database, userId, filter, beforeKey, limit + 1, today);
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => toBookingSummary(context, row),
  );
}

export function countBookings(
  context: Context,
  userId: string,
  scope: BookingScope,
): Promise<BookingCounts> {
  return selectBookingCounts(context.database, userId, scope);
}
