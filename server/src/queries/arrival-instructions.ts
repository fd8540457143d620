import type { ArrivalInstructions } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

/** It needs `bookings booking`. */
export const ARRIVAL_COLUMN = `
  (SELECT instructions FROM arrival_instructions WHERE booking_id = booking.id)
    AS arrival_instructions`;

/** Returns false when the stored instructions are already the same. */
export async function upsertArrivalInstructions(
  transaction: Queryable,
  bookingId: string,
  instructions: ArrivalInstructions,
): Promise<boolean> {
  const writtenCount = await transaction.execute(
    `INSERT INTO arrival_instructions AS stored (booking_id, instructions) VALUES ($1, $2)
     ON CONFLICT (booking_id) DO UPDATE SET instructions = $2 WHERE stored.instructions <> $2`,
    [bookingId, instructions],
  );
  return writtenCount > 0;
}

export async function hasArrivalInstructions(
  database: Queryable,
  bookingId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    'SELECT FROM arrival_instructions WHERE booking_id = $1',
    [bookingId],
  );
  return rowCount > 0;
}
