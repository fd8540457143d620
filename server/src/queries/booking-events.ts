import type { BookingRole } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

export interface EventWording {
  title: string;
  text: string;
}

/** A party without a wording does not see the event. */
export async function insertBookingEvent(
  transaction: Queryable,
  bookingId: string,
  { tenant, provider }: Partial<Record<BookingRole, EventWording>>,
  createdAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    `INSERT INTO booking_events (
       booking_id, tenant_title, tenant_text, provider_title, provider_text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [bookingId, tenant?.title, tenant?.text, provider?.title, provider?.text, createdAt],
  );
}
