import type { Queryable } from '../database/queryable';

interface RefundSource {
  id: string;
  payerId: string | null;
  /** What may go back to this charge now. */
  refundableCents: number;
  /** What a bank has already taken back, and no refund has been set against. */
  reversedCents: number;
}

/** The charge that funded the payout of `periodIndex`. */
export async function getPeriodChargeId(
  transaction: Queryable,
  bookingId: string,
  periodIndex: number,
): Promise<string> {
  const charge = await transaction.queryRow<{ id: string }>(
    `SELECT id FROM payments
     WHERE booking_id = $1 AND kind = 'charge' AND period_index = $2 AND status = 'succeeded'`,
    [bookingId, periodIndex],
  );
  return charge.id;
}

/** What is left of a charge after its refunded payout and, for the first one, its returned deposit. */
export async function getUnreturnedCents(
  transaction: Queryable,
  chargeId: string,
): Promise<number> {
  const charge = await transaction.queryRow<{ cents: number }>(
    `SELECT greatest(0, charge.amount_cents
       - (SELECT coalesce(sum(amount_cents), 0) FROM ledger_entries
          WHERE booking_id = charge.booking_id AND payment_id = $1 AND account = 'owed_to_tenant')
       - (SELECT coalesce(sum(collected_cents), 0) FROM deposit_returns
          WHERE booking_id = charge.booking_id AND charge.purpose = 'first_charge')) AS cents
     FROM payments charge WHERE id = $1`,
    [chargeId],
  );
  return charge.cents;
}

/**
 * The charge to which the tenant's money goes back next. Money whose ledger entry names a charge
 * goes back to that one. The rest goes to the oldest, which holds the escrow and the deposit.
 */
export function getRefundSource(transaction: Queryable, bookingId: string): Promise<RefundSource> {
  return transaction.queryRow(
    `SELECT charge.id, charge.payer_id, ledger.reversed_cents,
            CASE WHEN charge.purpose = 'rent_charge' AND ledger.named_cents > refunds.cents
                 THEN ledger.named_cents ELSE charge.amount_cents END - refunds.cents AS refundable_cents
     FROM payments charge, LATERAL (
       SELECT coalesce(sum(amount_cents), 0) AS cents FROM payments
       WHERE booking_id = $1 AND source_id = charge.id AND kind = 'refund' AND status = 'succeeded'
     ) refunds, LATERAL (
       SELECT coalesce(sum(amount_cents) FILTER (WHERE account = 'owed_to_tenant'), 0) AS named_cents,
              coalesce(sum(amount_cents) FILTER (WHERE account = 'reversed'), 0) AS reversed_cents
       FROM ledger_entries WHERE booking_id = $1 AND payment_id = charge.id
     ) ledger
     WHERE charge.booking_id = $1 AND charge.purpose IN ('first_charge', 'rent_charge')
       AND charge.status = 'succeeded' AND charge.amount_cents > refunds.cents
     ORDER BY ledger.named_cents > refunds.cents DESC, charge.sequence LIMIT 1`,
    [bookingId],
  );
}
