import type { InboxThread, Message, UnreadCounts } from '@semestay/contract/chat';
import { enqueueAction } from '@/store/outbox';
import { alertKeys } from './alerts';
import { cacheReadMark } from './messages';
import { mapPagedItems, type PagedData } from './paged-query';
import { queryClient } from './query-client';
import { threadKeys } from './threads';

function reduceCachedUnreadCounts(threadId: string, readCount: number): void {
  const reduceCount = (count: number): number => Math.max(count - readCount, 0);
  const updateThread = (thread: InboxThread): InboxThread =>
    thread.id === threadId ? { ...thread, unreadCount: reduceCount(thread.unreadCount) } : thread;

  queryClient.setQueryData<PagedData<InboxThread>>(
    threadKeys.inbox,
    (inbox) => inbox && mapPagedItems(inbox, updateThread),
  );
  queryClient.setQueryData<UnreadCounts>(
    alertKeys.unreadCounts,
    (counts) => counts && { ...counts, messageCount: reduceCount(counts.messageCount) },
  );
}

/** Shows `unreadMessages`, newest first, as read at once, and tells the server when it can. */
export function queueReadMark(userId: string, unreadMessages: Message[]): void {
  const [newestMessage] = unreadMessages;
  if (!newestMessage) return;
  const { id: messageId, threadId, sequence } = newestMessage;
  enqueueAction({ kind: 'readMark', readMark: { threadId, messageId } });
  cacheReadMark({ threadId, messageId, sequence, userId });
  reduceCachedUnreadCounts(threadId, unreadMessages.length);
}
