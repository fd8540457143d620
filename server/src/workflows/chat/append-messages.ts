import type { Message } from '@semestay/contract/chat';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { insertMessages, type MessageRow } from '../../queries/messages';
import type { UserEvent } from '../alerts/events/user-event-bus';
import { toMessage } from './to-message';

export interface NewMessage {
  row: MessageRow;
  memberIds: string[];
}

/** Stores messages whose threads `transaction` has locked, and sends each to both members. */
export async function appendMessages(
  context: Context,
  transaction: Transaction,
  newMessages: NewMessage[],
): Promise<void> {
  const rows = newMessages.map(({ row }) => row);
  const events = newMessages.flatMap((newMessage) => buildEvents(context, newMessage));
  await insertMessages(transaction, rows);
  await context.userEventBus.publishEvents(transaction, events);
}

function buildEvents(context: Context, { row, memberIds }: NewMessage): UserEvent[] {
  const senderIds = row.senderId ? [row.senderId] : [];
  const message = toMessage(context, row, senderIds);
  if (!row.safetyNotice) return [buildEvent(memberIds, message)];

  const recipientIds = memberIds.filter((memberId) => memberId !== row.senderId);
  return [
    buildEvent(senderIds, message),
    buildEvent(recipientIds, { ...message, safetyNotice: row.safetyNotice }),
  ];
}

function buildEvent(userIds: string[], message: Message): UserEvent {
  return { userIds, frame: { event: 'message:new', data: message } };
}
