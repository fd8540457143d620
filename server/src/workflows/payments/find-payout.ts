import type { LockedBooking } from '../../queries/booking-locks';
import type { PendingPayment } from '../../queries/payments';
import type { UnpaidPayout } from '../../queries/payouts';

export function findUnpaidPayout(
  booking: LockedBooking,
  periodIndex: number | null,
): UnpaidPayout | undefined {
  return booking.unpaidPayouts.find((payout) => payout.periodIndex === periodIndex);
}

/** The payout that a pending rent charge funds, or that a pending transfer pays. */
export function getPayoutOfPayment(booking: LockedBooking, payment: PendingPayment): UnpaidPayout {
  const payout = findUnpaidPayout(booking, payment.periodIndex);
  if (!payout)
    throw new Error(`Payment ${payment.id} has no unpaid payout for period ${payment.periodIndex}`);
  return payout;
}
