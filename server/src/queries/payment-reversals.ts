import type { PaymentKind } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';
import type { Reversal } from '../ports/payment-processor';

export interface OpenReversal {
  id: string;
  amountCents: number;
  isPosted: boolean;
  outcome: 'recovered' | 'lost' | 'resend' | null;
  note: string | null;
  payment: {
    id: string;
    kind: PaymentKind;
    periodIndex: number | null;
    status: 'pending' | 'succeeded' | 'failed';
  };
}

export const OPEN_REVERSALS_COLUMN = `
  (SELECT coalesce(json_agg(json_build_object(
     'id', reversal.id, 'amountCents', reversal.amount_cents, 'isPosted', posted_at IS NOT NULL,
     'outcome', reversal.outcome, 'note', reversal.note,
     'payment', json_build_object(
       'id', payment.id, 'kind', payment.kind, 'periodIndex', payment.period_index,
       'status', payment.status))), '[]')
   FROM payment_reversals reversal JOIN payments payment ON payment.id = reversal.payment_id
   WHERE reversal.booking_id = booking.id AND resolved_at IS NULL) AS open_reversals`;

/** Ignores a known reversal. Only a charge can be reversed in part. */
export async function insertReversal(
  database: Queryable,
  paymentId: string,
  { reference, amountCents, reason }: Reversal,
): Promise<void> {
  await database.execute(
    `INSERT INTO payment_reversals (payment_id, booking_id, reference, reason, amount_cents)
     SELECT id, booking_id, $2, $3, CASE kind WHEN 'charge' THEN least($4, amount_cents) ELSE amount_cents END
     FROM payments WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [paymentId, reference, reason, amountCents],
  );
}

export async function markReversalPosted(
  transaction: Queryable,
  reversalId: string,
  at: Date,
): Promise<void> {
  await transaction.execute('UPDATE payment_reversals SET posted_at = $2 WHERE id = $1', [
    reversalId,
    at,
  ]);
}

export async function markReversalResolved(
  transaction: Queryable,
  reversalId: string,
  at: Date,
): Promise<void> {
  await transaction.execute('UPDATE payment_reversals SET resolved_at = $2 WHERE id = $1', [
    reversalId,
    at,
  ]);
}

/** Makes a returned transfer or refund unpaid again, with its payout or its part of the deposit. */
export async function markPaymentReturned(
  transaction: Queryable,
  paymentId: string,
  escalateAt: Date,
): Promise<void> {
  await transaction.execute(
    `WITH payment AS (
       UPDATE payments SET status = 'failed', failure_reason = 'returned' WHERE id = $1
       RETURNING booking_id, kind, period_index, amount_cents
     ), deposit AS (
       UPDATE deposit_returns SET refunded_cents = greatest(0, refunded_cents - payment.amount_cents)
       FROM payment WHERE deposit_returns.booking_id = payment.booking_id AND kind = 'refund'
     )
     UPDATE payouts SET state = 'held', escalate_at = $2, transfer_id = NULL, paid_at = NULL
     FROM payment
     WHERE payouts.booking_id = payment.booking_id AND payouts.period_index = payment.period_index`,
    [paymentId, escalateAt],
  );
}
