import type { Message, ReadMark } from '@semestay/contract/chat';
import { noop } from '@tanstack/react-query';
import {
  applyReadMark,
  hasGapBefore,
  insertMessage,
  type MessageHistory,
} from '../message-history';
import { callEndpoint } from './client';
import {
  prefetchPagedQuery,
  usePagedQuery,
  type PagedQuery,
  type PagedQueryOptions,
} from './paged-query';
import { queryClient } from './query-client';
import { scheduleRefresh } from './refresh-queries';
import { loadThread, threadKeys } from './threads';

function buildHistoryQuery(threadId: string): PagedQueryOptions<Message> {
  return {
    queryKey: threadKeys.messages(threadId),
    fetchPage: (cursor) =>
      callEndpoint('GET /threads/:id/messages', { params: { id: threadId }, query: { cursor } }),
  };
}

export function useMessages(threadId: string): PagedQuery<Message> {
  return usePagedQuery(buildHistoryQuery(threadId));
}

function getCachedHistory(threadId: string): MessageHistory | undefined {
  return queryClient.getQueryData(threadKeys.messages(threadId));
}

export function isNewestCachedMessage(threadId: string, messageId: string | undefined): boolean {
  return getCachedHistory(threadId)?.pages[0]?.items[0]?.id === messageId;
}

/** Caches a chat's thread and messages ahead of its screen. */
export function prefetchChat(threadId: string): void {
  loadThread(threadId).catch(noop);
  void prefetchPagedQuery(buildHistoryQuery(threadId));
}

function updateHistory(
  threadId: string,
  update: (history: MessageHistory) => MessageHistory,
): void {
  const queryKey = threadKeys.messages(threadId);
  const history = getCachedHistory(threadId);
  if (!history) return scheduleRefresh(queryKey);

  // The answer to a request in progress would overwrite this update.
  if (queryClient.isFetching({ queryKey })) {
    void queryClient.cancelQueries({ queryKey });
    scheduleRefresh(queryKey);
  }
  queryClient.setQueryData(queryKey, update(history));
}

export function cacheMessage(message: Message): void {
  if (!getCachedHistory(message.threadId)) prefetchChat(message.threadId);
  updateHistory(message.threadId, (history) => {
    if (hasGapBefore(history, message)) scheduleRefresh(threadKeys.messages(message.threadId));
    return insertMessage(history, message);
  });
}

export function cacheReadMark(readMark: ReadMark): void {
  updateHistory(readMark.threadId, (history) => applyReadMark(history, readMark));
}
