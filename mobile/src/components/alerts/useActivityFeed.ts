import { buildMessageAlert, type ActivityItem, type InboxThread } from '@semestay/contract/chat';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useActivity, useMarkActivityRead } from '@/lib/api/alerts';
import type { PagedQuery } from '@/lib/api/paged-query';
import { useInbox } from '@/lib/api/threads';
import { useUserId } from '@/store/session';

function listUnreadMessageItems(threads: InboxThread[], userId: string | null): ActivityItem[] {
  return threads.flatMap(({ id: threadId, counterpart, lastMessage, unreadCount }) => {
    if (!lastMessage || unreadCount === 0) return [];
    // A booking card has an alert of its own.
    if (lastMessage.kind === 'booking' || lastMessage.senderId === userId) return [];
    const alert = buildMessageAlert({ ...lastMessage, threadId }, counterpart.name);
    return [{ ...alert, isRead: false, createdAt: lastMessage.sentAt }];
  });
}

/** Unread chats, then the stored alerts. Showing the alerts marks them as read. */
export function useActivityFeed(): PagedQuery<ActivityItem> {
  const activity = useActivity();
  const messageItems = listUnreadMessageItems(useInbox().data ?? [], useUserId());
  const { mutate: markActivityRead } = useMarkActivityRead();
  const isFocused = useIsFocused();
  const newestUnreadId = activity.data?.find((item) => !item.isRead)?.id;

  useEffect(() => {
    if (isFocused && newestUnreadId) markActivityRead(newestUnreadId);
  }, [isFocused, newestUnreadId, markActivityRead]);

  return activity.data ? { ...activity, data: [...messageItems, ...activity.data] } : activity;
}
