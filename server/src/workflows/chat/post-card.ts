import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { disableSequentialScans, insertMessages, type MessageRow } from '../../queries/messages';
import { resolveReferences } from '../../queries/text-references';
import { upsertThread, type ThreadKey } from '../../queries/thread-writes';
import type { UserEvent } from '../alerts/events/user-event-bus';
import { toMessage } from './to-message';

export interface BookingCard {
  booking: { id: string; listingId: string; tenantId: string; providerId: string };
  /** The party who acted, or null when a deadline or support did. */
  actorId: string | null;
  /** Each party's text from `formatCardBody`, by user id. */
  cardBodies: Record<string, string>;
}

type Card = Pick<MessageRow, 'kind' | 'senderId' | 'body' | 'bookingId'> &
  Pick<BookingCard, 'cardBodies'>;

/** Adds a card to the thread of `threadKey`, which it creates if needed. Returns the thread's id. */
export async function postCard(
  context: Context,
  transaction: Transaction,
  threadKey: ThreadKey,
  card: Card,
): Promise<string> {
  const now = context.clock.now();
  const [thread, ...wordings] = await Promise.all([
    upsertThread(transaction, threadKey, now),
    ...Object.entries(card.cardBodies).map(async ([userId, cardBody]) => ({
      userId,
      body: await resolveReferences(transaction, cardBody, userId),
    })),
  ]);
  const row: MessageRow = {
    id: randomUUID(),
    threadId: thread.id,
    sequence: thread.lastSequence + 1,
    clientId: null,
    sentAt: now.toISOString(),
    ...card,
  };
  await disableSequentialScans(transaction);
  await insertMessages(transaction, [row]);
  const events = wordings.map(({ userId, body }): UserEvent => {
    const data = toMessage(context, { ...row, body }, card.senderId ? [card.senderId] : []);
    return { userIds: [userId], frame: { event: 'message:new', data } };
  });
  await context.userEventBus.publishEvents(transaction, events);
  return thread.id;
}

export function postBookingCard(
  context: Context,
  transaction: Transaction,
  { booking, actorId, cardBodies }: BookingCard,
): Promise<string> {
  return postCard(
    context,
    transaction,
    { memberIds: [booking.tenantId, booking.providerId], listingId: booking.listingId },
    { kind: 'booking', senderId: actorId, body: '', cardBodies, bookingId: booking.id },
  );
}
