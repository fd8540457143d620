import type { Context } from '../../context';
import type { PaymentResult } from '../../ports/payment-processor';
import type { PendingPayment } from '../../queries/payments';

const ATTEMPT_COUNT = 2;

/** Call it outside any transaction. Returns undefined when the result is unknown. */
export async function callProcessor(
  context: Context,
  bookingId: string,
  payment: PendingPayment,
): Promise<PaymentResult | undefined> {
  const { id: idempotencyKey, kind, userId, amountCents } = payment;
  for (let attempt = 1; attempt <= ATTEMPT_COUNT; attempt += 1) {
    try {
      return await context.paymentProcessor?.[kind]({
        idempotencyKey,
        bookingId,
        userId,
        amountCents,
      });
    } catch (error) {
      context.logger.warn({ err: error, idempotencyKey, attempt }, 'Processor gave no result');
    }
  }
  return undefined;
}
