import { isDeepStrictEqual } from 'node:util';
import { bookingRefusals, isClosedState, listRentCharges } from '@semestay/contract/bookings';
import type { LockedBooking } from '../../../queries/booking-locks';
import { requestChargeCancellation } from '../../../queries/payment-progress';
import type { PaymentPurpose, PendingPayment } from '../../../queries/payments';
import type { SupportRuling } from '../../../queries/support-rulings';
import { RefusalError } from '../../../refusal-error';
import type { ApplyChange } from '../steps/booking-change';

const conflictsByRulingKind: Partial<Record<SupportRuling['kind'], PaymentPurpose[]>> = {
  end_stay: ['rent_charge'],
  waive_rent: ['rent_charge'],
  cancel_booking: ['rent_charge', 'payout'],
  refund_payout: ['payout', 'deposit_charge'],
};

export function hasPendingPayment(
  { pendingPayments }: LockedBooking,
  ...purposes: PaymentPurpose[]
): boolean {
  return pendingPayments.some(({ purpose }) => purposes.includes(purpose));
}

/** The payments whose results the booking's next ruling must wait for. */
export function listRulingConflicts({ pendingRuling }: LockedBooking): PaymentPurpose[] {
  return (pendingRuling && conflictsByRulingKind[pendingRuling.kind]) ?? [];
}

/** The amounts and rent periods that the tenant's pending charge pays. */
function listChargedItems(booking: LockedBooking): unknown[] {
  const { pendingPayments, rentCents, joinedRentCents, depositCents } = booking;
  if (hasPendingPayment(booking, 'first_charge')) return [rentCents, joinedRentCents, depositCents];
  const payment = pendingPayments.find(({ purpose }) => purpose === 'rent_charge');
  const charge = listRentCharges(booking).find(({ periods }) =>
    periods.some(({ periodIndex }) => periodIndex === payment?.periodIndex),
  );
  return charge?.periods ?? [];
}

/** Rent cannot be repriced or waived while it is being charged. */
export function assertChargeUnaffected(
  booking: LockedBooking,
  changedBooking: LockedBooking,
): void {
  if (!isDeepStrictEqual(listChargedItems(booking), listChargedItems(changedBooking)))
    throw new RefusalError(bookingRefusals.paymentInProgress);
}

function isChargeUnwanted(booking: LockedBooking, { purpose }: PendingPayment): boolean {
  if (purpose === 'first_charge') return isClosedState(booking.state);
  return (
    purpose === 'rent_charge' &&
    (booking.pausedAt !== null || listRulingConflicts(booking).includes(purpose))
  );
}

/** Asks to cancel a pending charge of a booking that has closed, is paused, or awaits a ruling. */
export function findChargeCancellation(booking: LockedBooking): ApplyChange | undefined {
  const charge = booking.pendingPayments.find(
    (payment) => !payment.isCancelRequested && isChargeUnwanted(booking, payment),
  );
  return charge && (({ transaction, at }) => requestChargeCancellation(transaction, charge.id, at));
}
