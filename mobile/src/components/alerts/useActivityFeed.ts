import {
  buildMessageAlert,
  isCardKind,
  type ActivityItem,
  type InboxThread,
} from '@semestay/contract/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { formatNewMessageCount } from '@/components/chat/format-new-message-count';
import { useActivity, useMarkActivityRead } from '@/lib/api/alerts';
import type { PagedQuery } from '@/lib/api/paged-query';
import { useInbox } from '@/lib/api/threads';
import { useUserId } from '@/store/session';

function listUnreadMessageItems(threads: InboxThread[], userId: string | null): ActivityItem[] {
  return threads.flatMap(({ id: threadId, counterpart, lastMessage, unreadCount }) => {
    if (!lastMessage || unreadCount === 0) return [];
    const alert = buildMessageAlert({ ...lastMessage, threadId }, counterpart.name);
    // A booking card's text is in an alert of its own, and the user's own message is no news.
    const isQuoted = !isCardKind(lastMessage.kind) && lastMessage.senderId !== userId;
    const body = isQuoted ? alert.body : formatNewMessageCount(unreadCount);
    return [{ ...alert, body, isRead: false, createdAt: lastMessage.sentAt }];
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
