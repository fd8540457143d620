import type { BookingState } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { Queryable } from '../database/queryable';

export interface OtherStayRow {
  id: string;
  state: BookingState;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** An OtherStayRow for `booking`, or NULL. */
export const OTHER_STAY_COLUMN = `
  (SELECT json_build_object('id', id, 'state', state, 'startDate', start_date, 'endDate', end_date)
   FROM bookings WHERE id = booking.other_stay_id) AS other_stay`;

export async function findOtherStay(
  database: Queryable,
  bookingId: string,
): Promise<OtherStayRow | null> {
  const { otherStay } = await database.queryRow<{ otherStay: OtherStayRow | null }>(
    `SELECT ${OTHER_STAY_COLUMN} FROM bookings booking WHERE id = $1`,
    [bookingId],
  );
  return otherStay;
}

export async function linkStays(
  transaction: Queryable,
  firstId: string,
  secondId: string,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE bookings SET other_stay_id = CASE id WHEN $1 THEN $2 ELSE $1 END WHERE id IN ($1, $2)',
    [firstId, secondId],
  );
}
