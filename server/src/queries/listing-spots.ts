import type { DateRange } from '@semestay/contract/core';
import type { Queryable } from '../database/queryable';

interface SpotUsage {
  /** Accepted and paid bookings. */
  bookingCount: number;
  /** The most of them on one day. */
  peakCount: number;
}

export function getSpotUsage(database: Queryable, listingId: string): Promise<SpotUsage> {
  return database.queryRow(
    `SELECT count(*) AS booking_count,
            (SELECT coalesce(max(taken_count), 0) FROM list_spot_usage($1)) AS peak_count
     FROM bookings WHERE listing_id = $1 AND is_live AND state <> 'requested'`,
    [listingId],
  );
}

/** The stretches that touch `dates` and on which paid stays leave fewer than `spotCount` spots. */
export async function listFilledDates(
  database: Queryable,
  listingId: string,
  { from, to }: DateRange,
  spotCount: number,
): Promise<DateRange[]> {
  const { dates } = await database.queryRow<{ dates: DateRange[] }>(
    `SELECT coalesce(range_agg(days), '{}') AS dates FROM listings, list_spot_usage($1)
     WHERE id = $1 AND days && daterange($2, $3, '[]') AND filled_count + $4 > spots_total`,
    [listingId, from, to, spotCount],
  );
  return dates;
}

export async function enableRemainingDates(
  transaction: Queryable,
  listingId: string,
  now: Date,
): Promise<void> {
  await transaction.execute(
    'UPDATE listings SET let_remaining_dates = true, updated_at = $2 WHERE id = $1',
    [listingId, now],
  );
}

/** Recounts up to `rowLimit` listings whose day has changed, and returns how many. */
export function recountDueSpots(database: Queryable, now: Date, rowLimit: number): Promise<number> {
  return database.execute(
    `UPDATE listings SET spots_counted_at = $1
     WHERE id = ANY (ARRAY(
       SELECT id FROM listings WHERE spots_recount_at <= $1
       LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
     ))`,
    [now, rowLimit],
  );
}

/** The bookings with a request or a proposal that awaits its answer. */
export function listOpenRequests(
  database: Queryable,
  listingId: string,
): Promise<{ id: string; tenantId: string; providerId: string }[]> {
  return database.queryRows(
    `SELECT id, tenant_id, provider_id FROM bookings
     WHERE listing_id = $1 AND is_live AND (state = 'requested' OR EXISTS (
       SELECT FROM booking_proposals WHERE booking_id = bookings.id AND status = 'open'))`,
    [listingId],
  );
}
