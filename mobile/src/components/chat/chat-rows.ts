import { getMessageKind, type Message } from '@semestay/contract/chat';
import { isSameDay } from 'date-fns/isSameDay';
import type { QueuedMessage } from '@/store/outbox';

export type DeliveryStatus = 'queued' | 'refused' | 'sent' | 'read';

type RowContent = Pick<
  Message,
  'id' | 'kind' | 'body' | 'photoUrl' | 'listingId' | 'bookingId' | 'safetyNotice'
>;

export interface ChatRow {
  /** The same before and after delivery, so that a bubble does not remount. */
  rowKey: string;
  content: RowContent;
  /** Absent until the server has stored the message. */
  sentAt?: string;
  /** Present on the user's own messages. */
  status?: DeliveryStatus;
  queuedMessage?: QueuedMessage;
  isFirstOfDay?: boolean;
  /** Only a booking's latest card offers its next action. */
  isLatestCard?: boolean;
}

function getStoredStatus({ senderId, readBy }: Message): DeliveryStatus {
  return readBy.some((readerId) => readerId !== senderId) ? 'read' : 'sent';
}

function buildStoredRows(messages: Message[], userId: string | null): ChatRow[] {
  const cards = messages.filter(({ kind }) => kind === 'booking');
  return messages.map((message, index) => {
    const previousMessage = messages[index + 1];
    const isOwn = message.senderId === userId;
    return {
      rowKey: (isOwn && message.clientId) || message.id,
      content: message,
      sentAt: message.sentAt,
      status: isOwn ? getStoredStatus(message) : undefined,
      isFirstOfDay: !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt),
      isLatestCard: message === cards.find(({ bookingId }) => bookingId === message.bookingId),
    };
  });
}

function buildQueuedRow(queuedMessage: QueuedMessage): ChatRow {
  const { clientId, body = '', photoUrl = null, listingId } = queuedMessage.message;
  const kind = getMessageKind(photoUrl, listingId);
  return {
    rowKey: clientId,
    content: { id: clientId, kind, body, photoUrl, listingId: listingId ?? undefined },
    status: queuedMessage.refusalMessage ? 'refused' : 'queued',
    queuedMessage,
  };
}

/** Newest first, as `messages` is. `queuedMessages` is oldest first. */
export function buildChatRows(
  messages: Message[],
  queuedMessages: QueuedMessage[],
  userId: string | null,
): ChatRow[] {
  const storedRows = buildStoredRows(messages, userId);
  // A message whose acknowledgement was lost is both stored and still queued.
  const queuedRows = queuedMessages
    .map(buildQueuedRow)
    .filter(({ rowKey }) => !storedRows.some((row) => row.rowKey === rowKey));
  return [...queuedRows.reverse(), ...storedRows];
}
