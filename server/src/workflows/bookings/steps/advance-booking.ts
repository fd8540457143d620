import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { Context } from '../../../context';
import type { PaymentResult } from '../../../ports/payment-processor';
import type { LockedBooking } from '../../../queries/booking-locks';
import type { PendingPayment } from '../../../queries/payments';
import { applyPaymentResult } from '../payments/apply-payment-result';
import { recordPaymentProgress } from '../payments/payment-progress';
import { callProcessor } from '../processor/call-processor';
import {
  findDuePayment,
  lockBooking,
  reloadBooking,
  runDueSteps,
  type StepHorizon,
} from './run-due-steps';

/** Runs the due steps, up to the first one that needs the processor. */
export function advanceToNextPayment(
  context: Context,
  bookingId: string,
  horizon: StepHorizon,
): Promise<LockedBooking> {
  return context.database.runTransaction(async (transaction) =>
    runDueSteps(context, transaction, await lockBooking(transaction, bookingId), horizon),
  );
}

function storeResult(
  context: Context,
  bookingId: string,
  answer: { sequence: number; result: PaymentResult | undefined },
  horizon: StepHorizon,
): Promise<LockedBooking> {
  const { sequence, result } = answer;
  return context.database.runTransaction(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const payment = booking.pendingPayments.find((pending) => pending.sequence === sequence);
    // Another process may have stored a final result first.
    if (!payment) return runDueSteps(context, transaction, booking, horizon);

    const at = max([booking.processedAt, min([horizon.now, payment.nextCheckAt])]);
    const change = { context, transaction, booking, actor: 'timer', at } as const;
    if (result?.status === 'succeeded' || result?.status === 'failed') {
      await applyPaymentResult(change, payment, result);
    } else {
      await recordPaymentProgress(change, payment, result);
    }
    return runDueSteps(context, transaction, await reloadBooking(change), horizon);
  });
}

/** Calls the processor about `payment`, stores the result, and runs the steps that this makes due. */
async function checkPayment(
  context: Context,
  booking: LockedBooking,
  payment: PendingPayment,
  horizon: StepHorizon,
): Promise<LockedBooking> {
  const result = await callProcessor(context, booking, payment);
  return storeResult(context, booking.id, { sequence: payment.sequence, result }, horizon);
}

/**
 * Does the rest of a booking's due work, calling the processor between transactions. Any number of
 * callers may run it at once.
 */
export async function completeDuePayments(
  context: Context,
  booking: LockedBooking,
  horizon: StepHorizon,
): Promise<LockedBooking> {
  const payment = findDuePayment(booking, horizon.until);
  if (!payment) return booking;
  return completeDuePayments(
    context,
    await checkPayment(context, booking, payment, horizon),
    horizon,
  );
}

function getCurrentHorizon({ clock }: Context): StepHorizon {
  const now = clock.now();
  return { now, until: now };
}

export async function advanceBookingToNow(context: Context, bookingId: string): Promise<void> {
  const horizon = getCurrentHorizon(context);
  await completeDuePayments(
    context,
    await advanceToNextPayment(context, bookingId, horizon),
    horizon,
  );
}

/** Like `advanceBookingToNow`, but also asks about payments whose next check is not due yet. */
export async function checkPendingPayments(context: Context, bookingId: string): Promise<void> {
  const horizon = getCurrentHorizon(context);
  let booking = await advanceToNextPayment(context, bookingId, horizon);
  for (const payment of booking.pendingPayments) {
    booking = await checkPayment(context, booking, payment, horizon);
  }
  await completeDuePayments(context, booking, horizon);
}
