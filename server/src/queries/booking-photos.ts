import type { BookingRole, ConditionPhase } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

export type PhotoPurpose = ConditionPhase | 'dispute';

interface PhotoSetKey {
  bookingId: string;
  purpose: PhotoPurpose;
  addedBy: BookingRole;
}

/** Returns the number of photos that were not in the set yet. */
export function insertBookingPhotos(
  transaction: Queryable,
  { bookingId, purpose, addedBy }: PhotoSetKey,
  mediaIds: string[],
  now: Date,
): Promise<number> {
  return transaction.execute(
    `INSERT INTO booking_photos (booking_id, purpose, added_by, media_id, created_at)
     SELECT $1, $2, $3, unnest($4::uuid[]), $5
     ON CONFLICT DO NOTHING`,
    [bookingId, purpose, addedBy, mediaIds, now],
  );
}

export async function countBookingPhotos(
  transaction: Queryable,
  { bookingId, purpose, addedBy }: PhotoSetKey,
): Promise<number> {
  const { count } = await transaction.queryRow<{ count: number }>(
    'SELECT count(*) FROM booking_photos WHERE booking_id = $1 AND purpose = $2 AND added_by = $3',
    [bookingId, purpose, addedBy],
  );
  return count;
}
