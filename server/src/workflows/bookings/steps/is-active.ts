import { findNextRent, isClosedState } from '@semestay/contract/bookings';
import type { LockedBooking } from '../../../queries/booking-locks';

/** Whether `booking` is live, or some of its money is still owed. */
export function isActive(booking: LockedBooking): boolean {
  const isLive = !isClosedState(booking.state) && booking.stayEndedAt === null;
  const isDepositOpen = booking.depositStatus !== null && booking.depositStatus !== 'settled';
  const isMoneyOwed =
    findNextRent(booking) !== undefined ||
    booking.unpaidPayouts.length > 0 ||
    booking.money.owedToTenantCents > 0 ||
    booking.uncollectedDepositCents > 0;
  return isLive || isDepositOpen || isMoneyOwed;
}

/** Whether a payment or a reversal is open, which can make money owed on a booking that has ended. */
export function hasUnsettledMoney({ pendingPayments, openReversals }: LockedBooking): boolean {
  return pendingPayments.length > 0 || openReversals.length > 0;
}
