import type { Message, ReadMark } from '@semestay/contract/chat';
import type { PagedData } from './api/paged-query';

/** The loaded pages of a thread, newest first. */
export type MessageHistory = PagedData<Message>;

/** Whether messages are missing between the end of `history` and `message`. */
export function hasGapBefore(history: MessageHistory, message: Message): boolean {
  return message.sequence > (history.pages[0]?.items[0]?.sequence ?? 0) + 1;
}

export function insertMessage(history: MessageHistory, message: Message): MessageHistory {
  const [newestPage, ...olderPages] = history.pages;
  const isKnown = history.pages.some((page) => page.items.some(({ id }) => id === message.id));
  if (!newestPage || isKnown) return history;

  const items = [message, ...newestPage.items].sort((a, b) => b.sequence - a.sequence);
  return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
}

export function applyReadMark(history: MessageHistory, readMark: ReadMark): MessageHistory {
  const markMessage = (message: Message): Message =>
    message.sequence > readMark.sequence || message.readBy.includes(readMark.userId)
      ? message
      : { ...message, readBy: [...message.readBy, readMark.userId] };

  const pages = history.pages.map((page) => ({ ...page, items: page.items.map(markMessage) }));
  return { ...history, pages };
}
