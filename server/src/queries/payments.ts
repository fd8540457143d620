import type { ChargeInput, Client } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';
import type { FinalPaymentResult, Holder, OpenPaymentResult } from '../ports/payment-processor';
import { PAYER_JSON, type Payer } from './payers';

export type PaymentPurpose =
  'first_charge' | 'rent_charge' | 'deposit_charge' | 'payout' | 'refund';

export interface ChargeOrigin {
  /** Where the payer started a charge. Unset when it is made in their absence. */
  client?: Client | null;
  /** Who pays, or is refunded, in the tenant's place. */
  payerId?: string | null;
}

export interface NewPayment extends ChargeOrigin {
  purpose: PaymentPurpose;
  /** Null for a refund or a deposit charge. */
  periodIndex: number | null;
  userId: string;
  amountCents: number;
  /** The charge whose money a transfer or refund moves. */
  sourceId?: string;
  /** A lost chargeback has already made this refund, so the processor is not called. */
  isOffset?: boolean;
}

export interface PaymentProgress {
  /** Null until the first call has ended. */
  progress: OpenPaymentResult['status'] | 'unknown' | null;
  /** When `progress` took its value. */
  progressAt: string;
  reference: string | null;
  approvalUrl: string | null;
  checkCount: number;
  nextCheckAt: string;
}

interface PendingPaymentFields extends NewPayment, PaymentProgress {
  /** Also the idempotency key of the processor call. */
  id: string;
  /** Tells apart the attempts that share an `id` because the earlier ones were never sent. */
  sequence: number;
  /** The user. `payer` takes their place when it is set. */
  holder: Holder;
  payer: Payer | null;
  instrumentId: string | null;
  instrumentLabel: string | null;
  isCancelRequested: boolean;
}

export type PendingPayment = PendingPaymentFields &
  (
    | { kind: 'charge'; source: null }
    | { kind: 'transfer' | 'refund'; source: { reference: string; periodIndex: number } }
  );

export const PENDING_PAYMENTS_COLUMN = `
  (SELECT coalesce(json_agg(json_build_object(
     'id', payment.id, 'sequence', sequence, 'purpose', purpose, 'kind', kind, 'periodIndex', period_index,
     'userId', user_id, 'amountCents', amount_cents, 'client', client, 'isOffset', is_offset,
     'instrumentId', instrument_id, 'instrumentLabel', instrument_label, 'reference', reference,
     'progress', progress, 'progressAt', format_instant(coalesce(progress_at, payment.created_at)),
     'approvalUrl', approval_url, 'isCancelRequested', is_cancel_requested, 'checkCount', check_count,
     'nextCheckAt', format_instant(coalesce(next_check_at, payment.created_at)),
     'payer', (SELECT ${PAYER_JSON} FROM payers payer WHERE id = payment.payer_id),
     'sourceId', source_id,
     'source', (SELECT json_build_object('reference', reference, 'periodIndex', period_index)
                FROM payments WHERE id = payment.source_id),
     'holder', (SELECT json_build_object('id', id, 'type', 'user', 'processorId',
                  CASE payment.kind WHEN 'transfer' THEN payout_account_id ELSE payment_customer_id END)
                FROM users WHERE id = payment.user_id)) ORDER BY sequence), '[]')
   FROM payments payment WHERE payment.booking_id = booking.id AND payment.status = 'pending') AS pending_payments`;

/** Replaces an earlier attempt that was never sent. A refund goes to the instrument of its source. */
export async function insertPendingPayment(
  transaction: Queryable,
  bookingId: string,
  {
    purpose,
    periodIndex,
    userId,
    amountCents,
    client,
    payerId,
    sourceId,
    isOffset = false,
  }: NewPayment,
  createdAt: Date,
): Promise<string> {
  const payment = await transaction.queryRow<{ id: string }>(
    `INSERT INTO payments (id, booking_id, purpose, period_index, user_id, amount_cents, created_at,
                           client, source_id, is_offset, payer_id, instrument_label)
     VALUES (derive_payment_id($1, $2, $3), $1, $2, $3, $4, $5, $6, $7, $8, $9, $10,
             (SELECT instrument_label FROM payments WHERE id = $8 AND $2 = 'refund'))
     ON CONFLICT (id) DO UPDATE
       SET sequence = DEFAULT, status = 'pending', failure_reason = NULL, is_sent = NULL, progress = NULL,
           check_count = 0, next_check_at = NULL, is_cancel_requested = false,
           amount_cents = $5, created_at = $6, client = $7, payer_id = $10
       WHERE NOT payments.is_sent
     RETURNING id`,
    [
      bookingId,
      purpose,
      periodIndex,
      userId,
      amountCents,
      createdAt,
      client,
      sourceId,
      isOffset,
      payerId,
    ],
  );
  return payment.id;
}

export async function savePaymentResult(
  transaction: Queryable,
  paymentId: string,
  result: FinalPaymentResult,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE payments
     SET status = $2, reference = coalesce($3, reference), failure_reason = $4, approval_url = NULL
     WHERE id = $1`,
    result.status === 'succeeded'
      ? [paymentId, result.status, result.reference, null]
      : [paymentId, result.status, null, result.failureReason],
  );
}

export function getPaymentStatus(
  database: Queryable,
  paymentId: string,
): Promise<{
  status: FinalPaymentResult['status'] | 'pending';
  reference: string | null;
  payerId: string | null;
}> {
  return database.queryRow('SELECT status, reference, payer_id FROM payments WHERE id = $1', [
    paymentId,
  ]);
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
