import type { PaymentKind } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';
import type { PaymentResult } from '../ports/payment-processor';

export type PaymentPurpose =
  'first_charge' | 'rent_charge' | 'deposit_charge' | 'payout' | 'refund';

export interface NewPayment {
  purpose: PaymentPurpose;
  /** Null for a refund or a deposit charge. */
  periodIndex: number | null;
  userId: string;
  amountCents: number;
}

export interface PendingPayment extends NewPayment {
  /** Also the idempotency key of the processor call. */
  id: string;
  kind: PaymentKind;
}

export async function insertPendingPayment(
  transaction: Queryable,
  bookingId: string,
  { purpose, periodIndex, userId, amountCents }: NewPayment,
  createdAt: Date,
): Promise<string> {
  const payment = await transaction.queryRow<{ id: string }>(
    `INSERT INTO payments (booking_id, purpose, period_index, user_id, amount_cents, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [bookingId, purpose, periodIndex, userId, amountCents, createdAt],
  );
  return payment.id;
}

export async function savePaymentResult(
  transaction: Queryable,
  paymentId: string,
  result: PaymentResult,
): Promise<void> {
  await transaction.execute(
    'UPDATE payments SET status = $2, reference = $3, failure_reason = $4 WHERE id = $1',
    result.status === 'succeeded'
      ? [paymentId, result.status, result.reference, null]
      : [paymentId, result.status, null, result.failureReason],
  );
}

export function selectPaymentStatus(
  database: Queryable,
  paymentId: string,
): Promise<{ status: PaymentResult['status'] | 'pending' }> {
  return database.queryRow('SELECT status FROM payments WHERE id = $1', [paymentId]);
}

export async function findPendingRentPaymentId(
  database: Queryable,
  bookingId: string,
  tenantId: string,
): Promise<string | undefined> {
  const payment = await database.queryOptionalRow<{ id: string }>(
    `SELECT id FROM payments
     WHERE booking_id = $1 AND user_id = $2 AND status = 'pending'
       AND purpose IN ('first_charge', 'rent_charge')`,
    [bookingId, tenantId],
  );
  return payment?.id;
}

export async function selectLastPaidPeriodIndex(
  transaction: Queryable,
  bookingId: string,
): Promise<number> {
  const { periodIndex } = await transaction.queryRow<{ periodIndex: number }>(
    `SELECT max(period_index) AS period_index FROM payments
     WHERE booking_id = $1 AND kind = 'charge' AND status = 'succeeded'`,
    [bookingId],
  );
  return periodIndex;
}
