import type { Receipt } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

export interface NewReceipt extends Pick<Receipt, 'title' | 'purpose' | 'lines'> {
  /** Text that may hold a user reference. */
  payer: string;
  recipient: string;
}

/** The receipts of the user `$1` for `booking`, oldest first. */
export const RECEIPTS_COLUMN = `
  (SELECT coalesce(json_agg(json_build_object(
     'id', payment.id, 'kind', payment.kind, 'amountCents', payment.amount_cents,
     'reference', payment.reference, 'instrumentLabel', payment.instrument_label,
     'title', receipt.title, 'purpose', receipt.purpose,
     'payerName', resolve_references(receipt.payer, $1),
     'recipientName', resolve_references(receipt.recipient, $1),
     'lines', receipt.lines, 'at', format_instant(receipt.issued_at)) ORDER BY payment.sequence), '[]')
   FROM payments payment JOIN receipts receipt ON receipt.payment_id = payment.id
   WHERE payment.booking_id = booking.id AND payment.user_id = $1 AND payment.status = 'succeeded') AS receipts`;

export async function insertReceipt(
  transaction: Queryable,
  paymentId: string,
  { title, purpose, payer, recipient, lines }: NewReceipt,
  issuedAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    `INSERT INTO receipts (payment_id, title, purpose, payer, recipient, lines, issued_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [paymentId, title, purpose, payer, recipient, JSON.stringify(lines), issuedAt],
  );
}
