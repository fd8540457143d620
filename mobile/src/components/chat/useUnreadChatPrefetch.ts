import { useEffect } from 'react';
import { isNewestCachedMessage, prefetchChat } from '@/lib/api/messages';
import { useInbox } from '@/lib/api/threads';

/** Keeps a start with many unread chats well inside the limit on reads. */
const MAX_PREFETCHED_CHATS = 10;

/** Loads the chats that got messages while the app was closed, so that they can be read offline. */
export function useUnreadChatPrefetch(): void {
  const { data: threads } = useInbox();
  useEffect(() => {
    const staleThreads = (threads ?? []).filter(
      ({ id, unreadCount, lastMessage }) =>
        unreadCount > 0 && !isNewestCachedMessage(id, lastMessage?.id),
    );
    for (const { id } of staleThreads.slice(0, MAX_PREFETCHED_CHATS)) prefetchChat(id);
  }, [threads]);
}
