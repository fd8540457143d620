import type { ChargeInput, PaymentKind } from '@semestay/contract/bookings';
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
    `INSERT INTO payments (id, booking_id, purpose, period_index, user_id, amount_cents, created_at)
     VALUES (derive_payment_id($1, $2, $3), $1, $2, $3, $4, $5, $6) RETURNING id`,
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

/** The tenant's pending charge that fits `input`, or with `dueDate` also a succeeded one. */
export async function findRepeatedChargeId(
  database: Queryable,
  bookingId: string,
  tenantId: string,
  { dueDate, amountCents }: ChargeInput,
): Promise<string | undefined> {
  const payment = await database.queryOptionalRow<{ id: string }>(
    `SELECT payment.id FROM payments payment JOIN rent_periods period USING (booking_id, period_index)
     WHERE booking_id = $1 AND payment.user_id = $2 AND payment.kind = 'charge'
       AND (payment.status = 'pending' OR payment.status = 'succeeded' AND $3::date IS NOT NULL)
       AND period.due_date = coalesce($3, period.due_date)
       AND payment.amount_cents = coalesce($4::bigint, payment.amount_cents)`,
    [bookingId, tenantId, dueDate, amountCents],
  );
  return payment?.id;
}
