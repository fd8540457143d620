import type { BookingRole } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

export interface NewBookingEvent {
  title: string;
  text: string;
  /** The only party who sees the event. Unset when both do. */
  audience?: BookingRole;
}

export function insertBookingEvent(
  transaction: Queryable,
  bookingId: string,
  { audience, title, text }: NewBookingEvent,
  createdAt: Date,
): Promise<{ id: number }> {
  return transaction.queryRow(
    `INSERT INTO booking_events (booking_id, audience, title, text, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [bookingId, audience, title, text, createdAt],
  );
}
