import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';

interface DueBooking {
  id: string;
  nextDueAt: string;
}

interface DueBookingFilter {
  now: Date;
  afterKey: TimeAndIdKey;
  rowCount: number;
}

// The subqueries hide the parameters' values from the planner, so that it reuses one plan.
const SELECT_DUE = `
  SELECT id, next_due_at FROM bookings
  WHERE next_due_at <= (SELECT $1::timestamptz)
    AND (next_due_at, id) > ((SELECT $2::timestamptz), $3)`;

const EARLIEST_FIRST = 'ORDER BY next_due_at, id LIMIT (SELECT $4::integer)';

// A batch runs concurrently, so it holds only bookings that share one due time.
const SELECT_BATCH =
  'SELECT id, next_due_at FROM due WHERE next_due_at = (SELECT min(next_due_at) FROM due)';

/** Takes the earliest due bookings that no other process has claimed or locked. */
export function claimDueBookings(
  database: Queryable,
  { now, afterKey, rowCount }: DueBookingFilter,
): Promise<DueBooking[]> {
  return database.queryRows(
    `WITH due AS (
       ${SELECT_DUE} AND NOT is_claimed ${EARLIEST_FIRST} FOR NO KEY UPDATE SKIP LOCKED
     ), batch AS (${SELECT_BATCH}), claim AS (
       UPDATE bookings SET is_claimed = true WHERE id = ANY (ARRAY(SELECT id FROM batch))
     )
     SELECT id, next_due_at FROM batch ORDER BY id`,
    [now, ...afterKey, rowCount],
  );
}

export function selectDueBookings(
  database: Queryable,
  { now, afterKey, rowCount }: DueBookingFilter,
): Promise<DueBooking[]> {
  return database.queryRows(
    `WITH due AS (${SELECT_DUE} ${EARLIEST_FIRST}) ${SELECT_BATCH} ORDER BY id`,
    [now, ...afterKey, rowCount],
  );
}

interface BookingSchedule {
  processedAt: string;
  nextDueAt: Date | null;
  isActive: boolean;
  awaitsTenant: boolean;
  awaitsProvider: boolean;
  hasUnsentPayment: boolean;
}

export async function saveBookingSchedule(
  transaction: Queryable,
  bookingId: string,
  schedule: BookingSchedule,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE bookings
     SET processed_at = $2, next_due_at = $3, is_active = $4, awaits_tenant = $5,
         awaits_provider = $6, is_claimed = $7
     WHERE id = $1`,
    [
      bookingId,
      schedule.processedAt,
      schedule.nextDueAt,
      schedule.isActive,
      schedule.awaitsTenant,
      schedule.awaitsProvider,
      schedule.hasUnsentPayment,
    ],
  );
}

export async function markReminded(
  transaction: Queryable,
  bookingId: string,
  reminderTime: Date,
): Promise<void> {
  await transaction.submitStatement('UPDATE bookings SET reminded_at = $2 WHERE id = $1', [
    bookingId,
    reminderTime,
  ]);
}
