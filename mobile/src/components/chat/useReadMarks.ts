import type { Message } from '@semestay/contract/chat';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useUserId } from '@/store/session';
import { useSocketStore } from '@/store/socket';

/** Marks `messages`, which are newest first, as read while the user is looking at them. */
export function useReadMarks(threadId: string, messages: Message[]): void {
  const userId = useUserId();
  const openSocket = useSocketStore((state) => state.openSocket);
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isVisible = useIsFocused() && isInForeground;
  const messageId = messages.find(({ readBy }) => userId && !readBy.includes(userId))?.id;

  useEffect(() => {
    if (isVisible && messageId) openSocket?.sendEvent('message:read', { threadId, messageId });
  }, [isVisible, openSocket, threadId, messageId]);
}
