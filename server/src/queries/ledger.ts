import { randomUUID } from 'node:crypto';
import type { Queryable } from '../database/queryable';

type LedgerAccount =
  | 'charged'
  | 'escrow'
  | 'owed_to_provider'
  | 'owed_to_tenant'
  | 'paid_out'
  | 'refunded'
  | 'reversed'
  | 'shortfall';

export interface Posting {
  from: LedgerAccount;
  to: LedgerAccount;
  amountCents: number;
  paymentId?: string;
}

export async function insertPosting(
  transaction: Queryable,
  bookingId: string,
  { from, to, amountCents, paymentId }: Posting,
  createdAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    `INSERT INTO ledger_entries (posting_id, booking_id, payment_id, created_at, account, amount_cents)
     VALUES ($1, $2, $3, $4, $5, -$7::integer), ($1, $2, $3, $4, $6, $7)`,
    [randomUUID(), bookingId, paymentId, createdAt, from, to, amountCents],
  );
}
