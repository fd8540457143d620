import type { LatestCharge } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';
import type { Instrument } from '../ports/payment-processor';
import type { PaymentProgress, PendingPayment } from './payments';

/** The row `payment`, as `LatestCharge`. Only its own payer may see `approval_url`. */
function buildChargeJson(approvalUrlExpression: string): string {
  return `json_build_object(
    'status', CASE WHEN payment.status <> 'pending' THEN payment.status
                   WHEN progress = 'needs_approval' THEN progress ELSE 'processing' END,
    'amountCents', payment.amount_cents, 'methodLabel', instrument_label,
    'approvalUrl', ${approvalUrlExpression}, 'failureReason', failure_reason)`;
}

/** The latest charge of what the user `$1` owes on `booking`. */
export const LATEST_CHARGE_COLUMN = `
  (SELECT ${buildChargeJson('CASE WHEN payer_id IS NULL THEN approval_url END')}
   FROM payments payment
   WHERE payment.booking_id = booking.id AND payment.user_id = $1 AND payment.kind = 'charge'
   ORDER BY sequence DESC LIMIT 1) AS latest_charge`;

export async function findLatestPayerCharge(
  database: Queryable,
  bookingId: string,
  payerId: string,
): Promise<LatestCharge | undefined> {
  const row = await database.queryOptionalRow<{ charge: LatestCharge }>(
    `SELECT ${buildChargeJson('approval_url')} AS charge FROM payments payment
     WHERE booking_id = $1 AND payer_id = $2 AND kind = 'charge' ORDER BY sequence DESC LIMIT 1`,
    [bookingId, payerId],
  );
  return row?.charge;
}

/**
 * Fixes what `payment` is sent with, so that every repeat is the same request. The first caller's
 * `instrument` counts. Returns its id, or undefined when the payment must not be sent.
 */
export async function assignInstrument(
  database: Queryable,
  { id, sequence }: PendingPayment,
  instrument: Instrument | null,
): Promise<string | undefined> {
  const payment = await database.queryOptionalRow<{ instrumentId: string | null }>(
    `UPDATE payments
     SET is_sent = coalesce(is_sent, $3::text IS NOT NULL),
         instrument_id = CASE WHEN is_sent IS NULL THEN $3 ELSE instrument_id END,
         instrument_label = CASE WHEN is_sent IS NULL THEN $4 ELSE instrument_label END
     WHERE id = $1 AND sequence = $2 RETURNING instrument_id`,
    [id, sequence, instrument?.id, instrument?.label],
  );
  return payment?.instrumentId ?? undefined;
}

export async function savePaymentProgress(
  transaction: Queryable,
  paymentId: string,
  { progress, progressAt, reference, approvalUrl, checkCount, nextCheckAt }: PaymentProgress,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE payments
     SET progress = $2, progress_at = $3, reference = $4, approval_url = $5, check_count = $6,
         next_check_at = $7
     WHERE id = $1`,
    [paymentId, progress, progressAt, reference, approvalUrl, checkCount, nextCheckAt],
  );
}

export async function requestChargeCancellation(
  transaction: Queryable,
  paymentId: string,
  at: Date,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE payments SET is_cancel_requested = true, next_check_at = $2 WHERE id = $1',
    [paymentId, at],
  );
}
