import { z } from 'zod';
import { getDateInZone } from '../core';
import { bookingActions, findMainAction, listAllowedActions } from './booking-actions';
import { getBookingDeadline } from './booking-deadline';
import {
  findPendingCharge,
  getDueRent,
  type BookingFacts,
  type BookingView,
} from './booking-facts';
import { bookingStatusSchema, getBookingStatus } from './booking-status';
import { getFirstPaymentCents, sumAmounts } from './rent-schedule';
import type { BookingRole } from './transitions';

const amountDueSchema = z.object({
  dueDate: z.iso.date(),
  rentCents: z.int(),
  /** The part of `rentCents` that is for later periods, so that no charge is below the minimum. */
  joinedRentCents: z.int(),
  /** Zero except in the first payment. */
  depositCents: z.int(),
  amountCents: z.int(),
  hasFailed: z.boolean(),
});
export type AmountDue = z.infer<typeof amountDueSchema>;

export const bookingDescriptionSchema = z.object({
  /** By the server's clock, in the listing's zone. */
  today: z.iso.date(),
  status: bookingStatusSchema,
  actions: z.array(z.enum(bookingActions)),
  /** The action that the booking awaits from this party. */
  mainAction: z.enum(bookingActions).nullable(),
  deadline: z.object({ at: z.iso.datetime(), label: z.string() }).nullable(),
  /** What `POST /bookings/:id/charge` would take. */
  amountDue: amountDueSchema.nullable(),
  /** The tenant's payment whose result is not final. Zero when there is none. */
  pendingChargeCents: z.int(),
  /** The rent period that this payment is for. */
  pendingPeriodIndex: z.int().nullable(),
  /** What cancelling now would refund. Null when this party cannot cancel. */
  cancellationRefundCents: z.int().nullable(),
});
type BookingDescription = z.infer<typeof bookingDescriptionSchema>;

function getAmountDue(view: BookingView): AmountDue | null {
  const { booking } = view;
  const { startDate, joinedRentCents, depositCents, hasChargeFailed: hasFailed } = booking;
  if (booking.state === 'signed') {
    const amountCents = getFirstPaymentCents(booking);
    const rentCents = amountCents - depositCents;
    return { dueDate: startDate, rentCents, joinedRentCents, depositCents, amountCents, hasFailed };
  }
  const dueRent = getDueRent(view);
  if (!dueRent || booking.pausedAt) return null;
  return {
    dueDate: dueRent.dueDate,
    rentCents: dueRent.amountCents,
    joinedRentCents: sumAmounts(dueRent.periods.slice(1)),
    depositCents: 0,
    amountCents: dueRent.amountCents,
    hasFailed,
  };
}

/**
 * The one source of status wording and allowed actions. The server enforces what it returns, and
 * replaces COUNTERPART in `status.sentence`.
 */
export function describeBooking(
  booking: BookingFacts,
  role: BookingRole,
  now: Date,
): BookingDescription {
  const view = { booking, role, today: getDateInZone(now, booking.timeZone) };
  const actions = listAllowedActions(view);
  const pendingCharge = findPendingCharge(booking, 'tenant');
  const refundCents = booking.state === 'paid_escrow' ? getFirstPaymentCents(booking) : 0;
  return {
    today: view.today,
    status: getBookingStatus(view),
    actions,
    mainAction: findMainAction(view, actions),
    deadline: getBookingDeadline(booking),
    amountDue: getAmountDue(view),
    pendingChargeCents: pendingCharge?.amountCents ?? 0,
    pendingPeriodIndex: pendingCharge?.periodIndex ?? null,
    cancellationRefundCents: actions.includes('cancel') ? refundCents : null,
  };
}
