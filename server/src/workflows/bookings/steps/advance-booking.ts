import type { Context } from '../../../context';
import type { PaymentResult } from '../../../ports/payment-processor';
import type { PendingPayment } from '../../../queries/payments';
import { applyPaymentResult } from '../payments/apply-payment-result';
import { callProcessor } from '../payments/call-processor';
import { lockBooking, reloadBooking, runDueSteps, type StepHorizon } from './run-due-steps';

interface ProcessorAnswer {
  paymentId: string;
  result: PaymentResult;
}

/** Stores `answer` and runs the due steps. Returns the payment that awaits the processor next. */
function advanceToNextPayment(
  context: Context,
  bookingId: string,
  horizon: StepHorizon,
  answer?: ProcessorAnswer,
): Promise<PendingPayment | null> {
  return context.database.runTransaction(async (transaction) => {
    let booking = await lockBooking(transaction, bookingId);
    // Another process may have stored the same answer first.
    if (answer && booking.pendingPayment?.id === answer.paymentId) {
      const at = new Date(booking.processedAt);
      const change = { context, transaction, booking, actor: 'timer', at } as const;
      await applyPaymentResult(change, booking.pendingPayment, answer.result);
      booking = await reloadBooking(change);
    }
    const { pendingPayment } = await runDueSteps(context, transaction, booking, horizon);
    return pendingPayment;
  });
}

/**
 * Does all of a booking's due work, calling the processor between transactions. Any number of
 * callers may run it at once. Returns false when the result of a payment is still unknown.
 */
export async function advanceBooking(
  context: Context,
  bookingId: string,
  horizon: StepHorizon,
): Promise<boolean> {
  let payment = await advanceToNextPayment(context, bookingId, horizon);
  while (payment) {
    const result = await callProcessor(context, bookingId, payment);
    if (!result) return false;
    payment = await advanceToNextPayment(context, bookingId, horizon, {
      paymentId: payment.id,
      result,
    });
  }
  return true;
}

export function advanceBookingToNow(context: Context, bookingId: string): Promise<boolean> {
  const now = context.clock.now();
  return advanceBooking(context, bookingId, { now, until: now });
}
