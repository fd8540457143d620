import type { BookingState, DisputeReason } from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';

export async function insertDispute(
  transaction: Queryable,
  bookingId: string,
  dispute: { reason: DisputeReason; details: string },
  now: Date,
): Promise<void> {
  await transaction.submitStatement(
    'INSERT INTO disputes (booking_id, reason, details, opened_at) VALUES ($1, $2, $3, $4)',
    [bookingId, dispute.reason, dispute.details, now],
  );
}

export async function saveDisputeReply(
  transaction: Queryable,
  bookingId: string,
  reply: string,
  now: Date,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE disputes SET reply = $2, replied_at = $3 WHERE booking_id = $1',
    [bookingId, reply, now],
  );
}

export async function saveDisputeRuling(
  transaction: Queryable,
  bookingId: string,
  ruling: { outcome: BookingState; note: string | null },
  ruledAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    'UPDATE disputes SET outcome = $2, ruling_note = $3, ruled_at = $4 WHERE booking_id = $1',
    [bookingId, ruling.outcome, ruling.note, ruledAt],
  );
}
