import type { Queryable } from '../../database/queryable';
import { selectActiveBookings, type ActiveBooking } from '../../queries/booking-reads';

/** The bookings that block deleting the account: live ones, and those with money still owed. */
export function listActiveBookings(database: Queryable, userId: string): Promise<ActiveBooking[]> {
  return selectActiveBookings(database, userId);
}
