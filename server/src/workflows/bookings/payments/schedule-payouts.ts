import { findNextRent, listRentCharges, type RentPeriod } from '@semestay/contract/bookings';
import type { Transaction } from '../../../database/database';
import type { LockedBooking } from '../../../queries/booking-locks';
import { updateMinimumCharge } from '../../../queries/booking-writes';
import { syncScheduledPayouts } from '../../../queries/payouts';
import { updateRentStatus } from '../../../queries/rent-periods';
import type { BookingChange } from '../steps/booking-change';
import { hasPendingPayment } from './payment-conflicts';

/** Schedules one payout for each rent charge that `booking` has left. */
export function schedulePayouts(transaction: Transaction, booking: LockedBooking): Promise<void> {
  return syncScheduledPayouts(transaction, booking.id, listRentCharges(booking));
}

export function omitPeriods(booking: LockedBooking, periods: RentPeriod[]): LockedBooking {
  const indexes = new Set(periods.map(({ periodIndex }) => periodIndex));
  const rentPeriods = booking.rentPeriods.filter(({ periodIndex }) => !indexes.has(periodIndex));
  return { ...booking, rentPeriods };
}

/** Marks `periods` as no longer owed, and schedules the payouts of the rent that still is. */
export async function settlePeriods(
  { transaction, booking }: BookingChange,
  periods: RentPeriod[],
  status: 'paid' | 'waived',
): Promise<void> {
  await updateRentStatus(transaction, booking.id, periods, status);
  await schedulePayouts(transaction, omitPeriods(booking, periods));
}

/** Regroups the unpaid rent for a changed minimum. It waits while a rent charge is open. */
export async function adoptMinimumCharge(
  transaction: Transaction,
  booking: LockedBooking,
  minimumChargeCents: number,
): Promise<LockedBooking> {
  const isCurrent = booking.minimumChargeCents === minimumChargeCents;
  if (isCurrent || hasPendingPayment(booking, 'rent_charge')) return booking;
  const updatedBooking = { ...booking, minimumChargeCents };
  await updateMinimumCharge(transaction, booking.id, minimumChargeCents);
  if (findNextRent(booking)) await schedulePayouts(transaction, updatedBooking);
  return updatedBooking;
}
