import type { Context } from '../../../context';
import type { PaymentResult } from '../../../ports/payment-processor';
import type { PendingPayment } from '../../../queries/payments';
import { withVendorTimeout } from '../with-vendor-timeout';

const ATTEMPT_COUNT = 2;

/** Call it outside any transaction. Returns undefined when the result is unknown. */
export async function callProcessor(
  context: Context,
  bookingId: string,
  payment: PendingPayment,
): Promise<PaymentResult | undefined> {
  const { id: idempotencyKey, kind, userId, amountCents } = payment;
  if (!context.paymentProcessor) return undefined;
  const request = { idempotencyKey, bookingId, userId, amountCents };
  for (let attempt = 1; attempt <= ATTEMPT_COUNT; attempt += 1) {
    try {
      return await withVendorTimeout(context.paymentProcessor[kind](request));
    } catch (error) {
      context.logger.warn({ err: error, idempotencyKey, attempt }, 'Processor gave no result');
    }
  }
  return undefined;
}
