import {
  getMessageKind,
  getMessagePreview,
  isCardKind,
  type InboxThread,
} from '@semestay/contract/chat';
import type { QueuedMessage } from '@/store/outbox';

interface DeviceState {
  userId: string | null;
  /** The thread's newest item in the outbox. */
  queuedMessage?: QueuedMessage;
  draft?: string;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

function describeLastMessage({ lastMessage }: InboxThread, userId: string | null): string {
  if (!lastMessage) return 'No messages yet. Say hello!';
  const isOwn = lastMessage.senderId === userId && !isCardKind(lastMessage.kind);
  const [firstLine] = getMessagePreview(lastMessage).split('\n');
  return `${isOwn ? 'You: ' : ''}${firstLine}`;
}

function describeQueuedMessage({ message, refusalMessage }: QueuedMessage): string {
  const kind = getMessageKind(message.photoUrl, message.listingId);
  const preview = getMessagePreview({ kind, body: message.body ?? '' });
  return `${refusalMessage ? 'Not sent' : 'Queued'}: ${preview}`;
}

/** The line under a thread's name. A refused message stays in the outbox, so newer ones replace it. */
export function buildThreadPreview(
  thread: InboxThread,
  { userId, queuedMessage, draft, clockOffsetMs }: DeviceState,
): { text: string; isRefused?: boolean } {
  if (queuedMessage) {
    const isRefused = Boolean(queuedMessage.refusalMessage);
    const isNewest =
      thread.unreadCount === 0 &&
      queuedMessage.position + clockOffsetMs > Date.parse(thread.lastMessageAt);
    if (!isRefused || !thread.lastMessage || isNewest)
      return { text: describeQueuedMessage(queuedMessage), isRefused };
  }
  if (draft && thread.unreadCount === 0) return { text: `Draft: ${draft}` };
  return { text: describeLastMessage(thread, userId) };
}
