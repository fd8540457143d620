import type { RentPeriod } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

/** The first periods of `booking`, as `RentPeriod[]`. A `limitExpression` that is NULL gives all. */
export function buildRentPeriodsColumn(limitExpression: string): string {
  return `to_json(ARRAY(
    SELECT period FROM (
      SELECT period_index AS "periodIndex", due_date AS "dueDate", end_date AS "endDate",
             amount_cents AS "amountCents", status, format_instant(charge_failed_at) AS "chargeFailedAt"
      FROM rent_periods WHERE booking_id = booking.id
    ) period ORDER BY "periodIndex" LIMIT ${limitExpression}
  )) AS rent_periods`;
}

export const RENT_PERIODS_COLUMN = buildRentPeriodsColumn('ALL');

/** Stores the dates and amounts of `periods`, and deletes any later period. Statuses are kept. */
export async function saveRentPeriods(
  transaction: Queryable,
  bookingId: string,
  periods: RentPeriod[],
): Promise<void> {
  await transaction.submitStatement(
    `WITH deletion AS (
       DELETE FROM rent_periods WHERE booking_id = $1 AND period_index >= cardinality($2::date[])
     )
     INSERT INTO rent_periods (booking_id, period_index, due_date, end_date, amount_cents)
     SELECT $1, position - 1, due_date, end_date, amount_cents
     FROM unnest($2::date[], $3::date[], $4::integer[])
       WITH ORDINALITY AS period (due_date, end_date, amount_cents, position)
     ON CONFLICT (booking_id, period_index) DO UPDATE
     SET due_date = excluded.due_date, end_date = excluded.end_date, amount_cents = excluded.amount_cents`,
    [
      bookingId,
      periods.map(({ dueDate }) => dueDate),
      periods.map(({ endDate }) => endDate),
      periods.map(({ amountCents }) => amountCents),
    ],
  );
}

export async function updateRentStatus(
  transaction: Queryable,
  bookingId: string,
  periods: RentPeriod[],
  status: RentPeriod['status'],
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE rent_periods SET status = $3 WHERE booking_id = $1 AND period_index = ANY ($2)',
    [bookingId, periods.map(({ periodIndex }) => periodIndex), status],
  );
}

export async function markRentChargeFailed(
  transaction: Queryable,
  bookingId: string,
  periodIndex: number,
  failedAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE rent_periods SET charge_failed_at = $3 WHERE booking_id = $1 AND period_index = $2',
    [bookingId, periodIndex, failedAt],
  );
}
