import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useUnreadCounts } from '@/lib/api/alerts';
import { isNewestCachedMessage, prefetchChat } from '@/lib/api/messages';
import { useInbox } from '@/lib/api/threads';

/** Keeps a start with many unread chats well inside the limit on reads. */
const MAX_PREFETCHED_CHATS = 10;

/** Loads the inbox and its unread chats, so that they can be read offline. */
export function useUnreadChatPrefetch(): void {
  const isOnFirstScreen = usePathname() === '/';
  const { messageCount } = useUnreadCounts();
  // Socket events invalidate it, so it need not refetch each time that it is enabled.
  const { data: threads } = useInbox({
    enabled: messageCount > 0 || !isOnFirstScreen,
    staleTime: Infinity,
  });
  useEffect(() => {
    const staleThreads = (threads ?? []).filter(
      ({ id, unreadCount, lastMessage }) =>
        unreadCount > 0 && !isNewestCachedMessage(id, lastMessage?.id),
    );
    for (const { id } of staleThreads.slice(0, MAX_PREFETCHED_CHATS)) prefetchChat(id);
  }, [threads]);
}
