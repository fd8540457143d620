import type { Queryable } from '../database/queryable';
import type { ProcessorEvent, Reversal } from '../ports/payment-processor';

/** An event about a payment, or about the payout account of a user. */
export type MatchedEvent = { id: string } & (
  | { userId: null; paymentId: string; bookingId: string; reversal: Reversal | null }
  | { userId: string }
);

/** An event that is already stored is ignored. */
export async function insertProcessorEvents(
  database: Queryable,
  events: ProcessorEvent[],
  receivedAt: Date,
): Promise<void> {
  await database.execute(
    `INSERT INTO processor_events (id, type, reference, reversal, received_at)
     SELECT id, type, reference, reversal, $2
     FROM json_to_recordset($1) AS event (id text, type text, reference text, reversal jsonb)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(events), receivedAt],
  );
}

/** The unapplied events whose reference is known, oldest first. */
export function listMatchedEvents(database: Queryable): Promise<MatchedEvent[]> {
  return database.queryRows(
    `SELECT event.id, event.reversal, payment.id AS payment_id, payment.booking_id, holder.id AS user_id
     FROM processor_events event
     LEFT JOIN LATERAL (
       SELECT id, booking_id FROM payments
       WHERE reference = event.reference AND event.type <> 'payout_account_changed' LIMIT 1
     ) payment ON true
     LEFT JOIN LATERAL (
       SELECT id FROM users
       WHERE payout_account_id = event.reference AND event.type = 'payout_account_changed' LIMIT 1
     ) holder ON true
     WHERE event.applied_at IS NULL AND coalesce(payment.id, holder.id) IS NOT NULL
     ORDER BY event.received_at`,
  );
}

export async function markEventApplied(
  database: Queryable,
  eventId: string,
  at: Date,
): Promise<void> {
  await database.execute('UPDATE processor_events SET applied_at = $2 WHERE id = $1', [
    eventId,
    at,
  ]);
}

/** A reversal is kept, because polling cannot find it again. */
export async function deleteUnmatchedEvents(
  database: Queryable,
  receivedBefore: Date,
): Promise<void> {
  await database.execute(
    'DELETE FROM processor_events WHERE applied_at IS NULL AND received_at < $1 AND reversal IS NULL',
    [receivedBefore],
  );
}
