import type { PaymentFailureReason, PaymentKind } from '@semestay/contract/bookings';
import type { Queryable } from '../../../server/src/database/queryable';
import type {
  OpenPaymentResult,
  PaymentRequest,
} from '../../../server/src/ports/payment-processor';

/** A payment has succeeded when it has neither field. */
export interface PaymentState {
  openStatus?: OpenPaymentResult['status'] | null;
  failureReason?: PaymentFailureReason | null;
}

export interface StoredPayment extends PaymentState, PaymentRequest {
  reference: string;
  kind: PaymentKind;
  returnUrl: string;
}

export interface ProcessorRecord {
  kind: PaymentKind | 'reversal';
  bookingId: string;
  amountCents: number;
}

const PAYMENT_COLUMNS = `
  reference, kind, idempotency_key, booking_id, amount_cents, return_url, open_status,
  CASE WHEN NOT has_succeeded AND open_status IS NULL THEN coalesce(failure_reason, 'declined') END AS failure_reason`;

export function findPaymentByKey(
  database: Queryable,
  idempotencyKey: string,
): Promise<StoredPayment | undefined> {
  return database.queryOptionalRow(
    `SELECT ${PAYMENT_COLUMNS} FROM stand_ins.payments WHERE idempotency_key = $1`,
    [idempotencyKey],
  );
}

export function getPayment(database: Queryable, reference: string): Promise<StoredPayment> {
  return database.queryRow(
    `SELECT ${PAYMENT_COLUMNS} FROM stand_ins.payments WHERE reference = $1`,
    [reference],
  );
}

export function listOpenPayments(database: Queryable): Promise<StoredPayment[]> {
  return database.queryRows(
    `SELECT ${PAYMENT_COLUMNS} FROM stand_ins.payments WHERE open_status IS NOT NULL ORDER BY id`,
  );
}

/**
 * What is left of the charges of the booking that `sourceReference` belongs to. A charge that the
 * stand-in did not make, as in generated data, has no balance and reduces none.
 */
export async function findBalanceCents(
  database: Queryable,
  sourceReference: string,
): Promise<number | null> {
  const { cents } = await database.queryRow<{ cents: number | null }>(
    `SELECT sum(CASE kind WHEN 'charge' THEN amount_cents ELSE -amount_cents END)::bigint AS cents
     FROM stand_ins.payments payment
     WHERE booking_id = (SELECT booking_id FROM stand_ins.payments WHERE reference = $1)
       AND CASE kind WHEN 'charge' THEN has_succeeded
           ELSE (has_succeeded OR open_status IS NOT NULL) AND NOT is_reversed
             AND EXISTS (SELECT FROM stand_ins.payments WHERE reference = payment.source_reference) END`,
    [sourceReference],
  );
  return cents;
}

export function insertPayment(
  transaction: Queryable,
  kind: PaymentKind,
  {
    idempotencyKey,
    bookingId,
    amountCents,
    returnUrl,
    sourceReference,
  }: PaymentRequest & { returnUrl?: string; sourceReference?: string },
  { openStatus, failureReason }: PaymentState,
): Promise<StoredPayment> {
  const hasSucceeded = !openStatus && !failureReason;
  return transaction.queryRow(
    `INSERT INTO stand_ins.payments
       (idempotency_key, kind, booking_id, amount_cents, return_url, open_status, failure_reason, has_succeeded,
        source_reference)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${PAYMENT_COLUMNS}`,
    [
      idempotencyKey,
      kind,
      bookingId,
      amountCents,
      returnUrl,
      openStatus,
      failureReason,
      hasSucceeded,
      sourceReference,
    ],
  );
}

/** Ends a payment that is still open. It succeeds unless there is a `failureReason`. */
export async function closePayment(
  database: Queryable,
  reference: string,
  failureReason?: PaymentFailureReason,
): Promise<boolean> {
  const updatedCount = await database.execute(
    `UPDATE stand_ins.payments SET open_status = NULL, failure_reason = $2, has_succeeded = $2::text IS NULL
     WHERE reference = $1 AND open_status IS NOT NULL`,
    [reference, failureReason],
  );
  return updatedCount > 0;
}

export async function markPaymentReversed(database: Queryable, reference: string): Promise<void> {
  await database.execute('UPDATE stand_ins.payments SET is_reversed = true WHERE reference = $1', [
    reference,
  ]);
}

/** Every call that succeeded, oldest first, each followed by its reversal if it has one. */
export function listProcessorRecords(database: Queryable): Promise<ProcessorRecord[]> {
  return database.queryRows(
    `SELECT CASE position WHEN 0 THEN kind ELSE 'reversal' END AS kind, booking_id, amount_cents
     FROM stand_ins.payments, generate_series(0, is_reversed::integer) position
     WHERE has_succeeded ORDER BY id, position`,
  );
}
