import { getOtherRole, type BookingRole, type BookingSummary } from '@semestay/contract/bookings';

export const roleLabels: Record<BookingRole, string> = { tenant: 'Tenant', provider: 'Provider' };

/** An account that was deleted, or never finished its profile, has no name. */
export function getCounterpartName({ counterpart, role }: BookingSummary): string {
  return counterpart.name || roleLabels[getOtherRole(role)];
}
