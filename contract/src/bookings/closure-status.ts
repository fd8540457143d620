import { formatMoney } from '../core';
import { closures } from './booking-closure';
import { findPendingCharge, type BookingFacts, type BookingView } from './booking-facts';
import { COUNTERPART, getTextForRole } from './party-text';
import type { Wording } from './booking-status';

/** For a booking that closed before any charge succeeded. */
export function describeUnpaidClosure(booking: BookingFacts): string {
  return findPendingCharge(booking, 'tenant')
    ? 'The payment in progress is being stopped. If it still goes through, it is refunded in full.'
    : 'Nothing was charged.';
}

export function describeRefund({ booking, role }: BookingView): string {
  const { refund } = booking;
  if (!refund) return describeUnpaidClosure(booking);
  if (refund.owedCents + refund.sentCents === 0) return 'No money was left to refund.';
  const tenant = role === 'tenant' ? 'you' : COUNTERPART;
  return refund.owedCents > 0
    ? `A refund of ${formatMoney(refund.owedCents)} is on its way to ${tenant}.`
    : `${formatMoney(refund.sentCents)} was refunded to ${tenant}.`;
}

export function describeClosure(view: BookingView): Wording {
  // Only support's own UPDATE of the state leaves no cause.
  const { title, label = title, text } = closures[view.booking.closureCause ?? 'support'];
  return [label, 'neutral', `${getTextForRole(text, view.role)} ${describeRefund(view)}`];
}
