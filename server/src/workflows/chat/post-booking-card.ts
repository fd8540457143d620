import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { disableSequentialScans, type MessageRow } from '../../queries/messages';
import { upsertThread } from '../../queries/thread-writes';
import { appendMessages } from './append-messages';

export interface BookingCard {
  booking: { id: string; listingId: string; tenantId: string; providerId: string };
  /** The party who acted, or null when a deadline or support did. */
  actorId: string | null;
  /** Both parties read it. The first line is the card's title; later lines are its detail. */
  body: string;
}

/** Adds a card to the parties' thread, which it creates if needed. Returns the thread's id. */
export async function postBookingCard(
  context: Context,
  transaction: Transaction,
  { booking, actorId, body }: BookingCard,
): Promise<string> {
  const now = context.clock.now();
  const memberIds: [string, string] = [booking.tenantId, booking.providerId];
  const thread = await upsertThread(transaction, { memberIds, listingId: booking.listingId }, now);
  const row: MessageRow = {
    id: randomUUID(),
    threadId: thread.id,
    sequence: thread.lastSequence + 1,
    kind: 'booking',
    senderId: actorId,
    clientId: null,
    body,
    bookingId: booking.id,
    sentAt: now.toISOString(),
  };
  await disableSequentialScans(transaction);
  await appendMessages(context, transaction, [{ row, memberIds }]);
  return thread.id;
}
