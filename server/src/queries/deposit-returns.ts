import type { Deduction } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

export async function insertDueDeposit(transaction: Queryable, bookingId: string): Promise<void> {
  await transaction.submitStatement('INSERT INTO deposit_returns (booking_id) VALUES ($1)', [
    bookingId,
  ]);
}

export async function saveDeductions(
  transaction: Queryable,
  bookingId: string,
  proposal: { deductions: Deduction[]; returnCents: number },
  now: Date,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE deposit_returns
     SET status = 'deductions_proposed', deductions = $2, return_cents = $3,
         deductions_proposed_at = $4
     WHERE booking_id = $1`,
    [bookingId, JSON.stringify(proposal.deductions), proposal.returnCents, now],
  );
}

export async function markDeductionsAccepted(
  transaction: Queryable,
  bookingId: string,
): Promise<void> {
  await transaction.submitStatement(
    "UPDATE deposit_returns SET status = 'settled' WHERE booking_id = $1",
    [bookingId],
  );
}

export async function markDeductionsContested(
  transaction: Queryable,
  bookingId: string,
  details: string,
): Promise<void> {
  await transaction.submitStatement(
    "UPDATE deposit_returns SET status = 'contested', contest_details = $2 WHERE booking_id = $1",
    [bookingId, details],
  );
}

/** Fixes what the tenant gets back, and lets a failed charge be tried again. */
export async function settleDeposit(
  transaction: Queryable,
  bookingId: string,
  returnCents: number,
  rulingNote: string | null = null,
): Promise<void> {
  await transaction.submitStatement(
    `UPDATE deposit_returns
     SET status = 'settled', return_cents = greatest($2, collected_cents), ruling_note = $3,
         has_charge_failed = false
     WHERE booking_id = $1`,
    [bookingId, returnCents, rulingNote],
  );
}

/** For a deposit that went back inside a refunded payout, so that it is not collected again. */
export async function markDepositRefunded(
  transaction: Queryable,
  bookingId: string,
  depositCents: number,
): Promise<void> {
  await transaction.submitStatement(
    `INSERT INTO deposit_returns (booking_id, status, return_cents, collected_cents)
     VALUES ($1, 'settled', $2, $2)
     ON CONFLICT (booking_id) DO UPDATE
     SET status = 'settled', return_cents = $2, collected_cents = $2, has_charge_failed = false`,
    [bookingId, depositCents],
  );
}

export async function addCollectedDeposit(
  transaction: Queryable,
  bookingId: string,
  amountCents: number,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE deposit_returns SET collected_cents = collected_cents + $2 WHERE booking_id = $1',
    [bookingId, amountCents],
  );
}

export async function waiveUncollectedDeposit(
  transaction: Queryable,
  bookingId: string,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE deposit_returns SET return_cents = collected_cents WHERE booking_id = $1',
    [bookingId],
  );
}

/** Marks the collected deposit as refunded, and returns the part that was not yet. */
export async function takeUnrefundedDeposit(
  transaction: Queryable,
  bookingId: string,
  maxCents: number,
): Promise<number> {
  const deposit = await transaction.queryOptionalRow<{ cents: number }>(
    `WITH refund AS (
       UPDATE deposit_returns SET refunded_cents = least(collected_cents, refunded_cents + $2) WHERE booking_id = $1
     )
     SELECT least(collected_cents - refunded_cents, $2) AS cents FROM deposit_returns WHERE booking_id = $1`,
    [bookingId, maxCents],
  );
  return deposit?.cents ?? 0;
}

export async function updateDepositChargeFailed(
  transaction: Queryable,
  bookingId: string,
  hasFailed: boolean,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE deposit_returns SET has_charge_failed = $2 WHERE booking_id = $1',
    [bookingId, hasFailed],
  );
}
