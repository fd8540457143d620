import type { Message } from '@semestay/contract/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { queueReadMark } from '@/lib/api/read-marks';
import { useIsInForeground } from '@/lib/connectivity';
import { useUserId } from '@/store/session';

/** Marks `messages` as read while the user can see the newest. Returns how many are unread. */
export function useReadMarks(messages: Message[], isNewestInView: boolean): number {
  const userId = useUserId();
  const isInForeground = useIsInForeground();
  const isVisible = useIsFocused() && isInForeground && isNewestInView;
  const unreadMessages = messages.filter(({ readBy }) => userId && !readBy.includes(userId));

  const markAsRead = useEffectEvent(() => userId && queueReadMark(userId, unreadMessages));
  const newestUnreadId = unreadMessages[0]?.id;
  useEffect(() => {
    if (isVisible && newestUnreadId) markAsRead();
  }, [isVisible, newestUnreadId]);

  return unreadMessages.length;
}
