import {
  explainPaymentFailure,
  sumAmounts,
  type BookingRole,
  type PaymentFailureReason,
  type RentPeriod,
} from '@semestay/contract/bookings';
import { addMinutes } from 'date-fns/addMinutes';
import type { LockedBooking } from '../../../queries/booking-locks';
import { insertPosting, type Posting } from '../../../queries/ledger';
import {
  insertPendingPayment,
  type NewPayment,
  type PendingPayment,
} from '../../../queries/payments';
import type { UnpaidPayout } from '../../../queries/payouts';
import type { BookingChange } from '../steps/booking-change';

/** Returns the payment's id. The processor is called once the transaction has committed. */
export function reservePayment(
  { transaction, booking, at }: BookingChange,
  payment: NewPayment,
): Promise<string> {
  return insertPendingPayment(transaction, booking.id, payment, at);
}

export function postToLedger(
  { transaction, booking, at }: BookingChange,
  posting: Posting,
): Promise<void> {
  return insertPosting(transaction, booking.id, posting, at);
}

export function isTooSmallToCharge(
  { minimumChargeCents }: { minimumChargeCents: number },
  amountCents: number,
): boolean {
  return amountCents > 0 && amountCents < minimumChargeCents;
}

export function findUnpaidPayout(
  booking: LockedBooking,
  periodIndex: number | null,
): UnpaidPayout | undefined {
  return booking.unpaidPayouts.find((payout) => payout.periodIndex === periodIndex);
}

export function getRentPeriodOfPayment(
  booking: LockedBooking,
  payment: PendingPayment,
): RentPeriod {
  const period = booking.rentPeriods.find(({ periodIndex }) => periodIndex === payment.periodIndex);
  if (!period) throw new Error(`Payment ${payment.id} has no rent period ${payment.periodIndex}`);
  return period;
}

/** The period of `payment`, and the later ones that were joined to it to make up `rentCents`. */
export function listRentPeriodsOfPayment(
  booking: LockedBooking,
  payment: PendingPayment,
  rentCents = payment.amountCents,
): RentPeriod[] {
  const firstPeriod = getRentPeriodOfPayment(booking, payment);
  const periods = [firstPeriod];
  for (const period of booking.rentPeriods.slice(firstPeriod.periodIndex + 1)) {
    if (sumAmounts(periods) >= rentCents) break;
    if (period.status === firstPeriod.status) periods.push(period);
  }
  return periods;
}

/** The payout that a pending transfer pays. */
export function getPayoutOfPayment(booking: LockedBooking, payment: PendingPayment): UnpaidPayout {
  const payout = findUnpaidPayout(booking, payment.periodIndex);
  if (!payout)
    throw new Error(`Payment ${payment.id} has no unpaid payout for period ${payment.periodIndex}`);
  return payout;
}

const RETRY_DELAY_MINUTES = [5, 60, 6 * 60];
const MAX_RETRY_DELAY_MINUTES = 24 * 60;

/** When a failed transfer or refund is tried again. `failureCount` includes the latest failure. */
export function getRetryTime(failedAt: Date | string, failureCount: number): Date {
  return addMinutes(failedAt, RETRY_DELAY_MINUTES[failureCount - 1] ?? MAX_RETRY_DELAY_MINUTES);
}

/** The party who pays a charge, or receives a transfer or refund. */
export function getRoleOfPayment(booking: LockedBooking, { userId }: PendingPayment): BookingRole {
  return userId === booking.tenantId ? 'tenant' : 'provider';
}

/** For the tenant, who would otherwise replace their own card after a payer's was declined. */
export function explainChargeFailure(
  { payer }: PendingPayment,
  reason: PaymentFailureReason,
): string {
  const explanation = explainPaymentFailure(reason);
  return payer ? `It was on the card added through your link. ${explanation}` : explanation;
}
