import { getOtherRole, type BookingRole, type BookingSummary } from '@semestay/contract/bookings';

export const roleLabels: Record<BookingRole, string> = { tenant: 'Tenant', provider: 'Provider' };

/** An account that was deleted, or never finished its profile, has no name. */
export function getCounterpartName({ counterpart, role }: BookingSummary): string {
  return counterpart.name || roleLabels[getOtherRole(role)];
}

/** Whether the counterpart has asked to book the user's place without ever paying for it. */
export function isApplicant({ role, paymentIntentId }: BookingSummary): boolean {
  return role === 'provider' && paymentIntentId === null;
}

/** "you", or the counterpart's name. */
export function nameParty(booking: BookingSummary, role: BookingRole): string {
  return role === booking.role ? 'you' : getCounterpartName(booking);
}
