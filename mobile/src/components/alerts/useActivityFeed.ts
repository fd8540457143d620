import { buildMessageAlert, type ActivityItem, type InboxThread } from '@semestay/contract/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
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

/** Unread chats, then the stored alerts. Shown alerts become read, but look new for this visit. */
export function useActivityFeed(): PagedQuery<ActivityItem> {
  const activity = useActivity();
  const messageItems = listUnreadMessageItems(useInbox().data ?? [], useUserId());
  const { mutate: markActivityRead } = useMarkActivityRead();
  const [newAlertIds, setNewAlertIds] = useState<string[]>([]);
  const isFocused = useIsFocused();

  useEffect(() => {
    const unreadIds = (activity.data ?? []).filter((item) => !item.isRead).map((item) => item.id);
    const [newestUnreadId] = unreadIds;
    if (!isFocused || !newestUnreadId) return;
    setNewAlertIds((alertIds) => [...alertIds, ...unreadIds]);
    markActivityRead(newestUnreadId);
  }, [isFocused, activity.data, markActivityRead]);

  if (!activity.data) return activity;
  const alertItems = activity.data.map((item) =>
    newAlertIds.includes(item.id) ? { ...item, isRead: false } : item,
  );
  return { ...activity, data: [...messageItems, ...alertItems] };
}
