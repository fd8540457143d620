import { chatEndpoints, type Message, type ReadMark } from '@semestay/contract/chat';
import {
  applyReadMark,
  hasGapBefore,
  insertMessage,
  type MessageHistory,
} from '../message-history';
import { callEndpoint } from './client';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { scheduleRefresh } from './refresh-queries';
import { threadKeys } from './threads';

export function useMessages(threadId: string): PagedQuery<Message> {
  return usePagedQuery({
    queryKey: threadKeys.messages(threadId),
    fetchPage: (cursor) =>
      callEndpoint(chatEndpoints.listMessages, { params: { id: threadId }, query: { cursor } }),
  });
}

function updateHistory(
  threadId: string,
  update: (history: MessageHistory) => MessageHistory,
): void {
  const queryKey = threadKeys.messages(threadId);
  const history = queryClient.getQueryData<MessageHistory>(queryKey);
  if (!history) return scheduleRefresh(queryKey);

  // The answer to a request in progress would overwrite this update.
  if (queryClient.isFetching({ queryKey })) {
    void queryClient.cancelQueries({ queryKey });
    scheduleRefresh(queryKey);
  }
  queryClient.setQueryData(queryKey, update(history));
}

export function cacheMessage(message: Message): void {
  updateHistory(message.threadId, (history) => {
    if (hasGapBefore(history, message)) scheduleRefresh(threadKeys.messages(message.threadId));
    return insertMessage(history, message);
  });
}

export function cacheReadMark(readMark: ReadMark): void {
  updateHistory(readMark.threadId, (history) => applyReadMark(history, readMark));
}
