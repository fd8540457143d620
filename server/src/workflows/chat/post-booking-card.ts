import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { disableSequentialScans, insertMessages, type MessageRow } from '../../queries/messages';
import { resolveReferences } from '../../queries/text-references';
import { upsertThread } from '../../queries/thread-writes';
import type { UserEvent } from '../alerts/events/user-event-bus';
import { toMessage } from './to-message';

export interface BookingCard {
  booking: { id: string; listingId: string; tenantId: string; providerId: string };
  /** The party who acted, or null when a deadline or support did. */
  actorId: string | null;
  /** Each party's text, by user id. The first line is the card's title; later lines are its detail. */
  cardBodies: Record<string, string>;
}

/** Adds a card to the parties' thread, which it creates if needed. Returns the thread's id. */
export async function postBookingCard(
  context: Context,
  transaction: Transaction,
  { booking, actorId, cardBodies }: BookingCard,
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
    body: '',
    cardBodies,
    bookingId: booking.id,
    sentAt: now.toISOString(),
  };
  await disableSequentialScans(transaction);
  await insertMessages(transaction, [row]);
  const events: UserEvent[] = [];
  for (const [userId, cardBody] of Object.entries(cardBodies)) {
    const body = await resolveReferences(transaction, cardBody, userId);
    const data = toMessage(context, { ...row, body }, actorId ? [actorId] : []);
    events.push({ userIds: [userId], frame: { event: 'message:new', data } });
  }
  await context.userEventBus.publishEvents(transaction, events);
  return thread.id;
}
