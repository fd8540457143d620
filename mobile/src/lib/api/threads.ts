import type { InboxThread, Thread } from '@semestay/contract/chat';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { showErrorToast } from '@/components/ui';
import { callEndpoint } from './client';
import { usePagedQuery, type FetchPolicy, type PagedData, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const threadKeys = {
  all: ['threads'] as const,
  inbox: ['threads', 'inbox'] as const,
  detail: (threadId: string) => ['threads', 'detail', threadId] as const,
  messages: (threadId: string) => ['threads', 'messages', threadId] as const,
};

function fetchThread(threadId: string): Promise<Thread> {
  return callEndpoint('GET /threads/:id', { params: { id: threadId } });
}

export function useInbox(fetchPolicy?: FetchPolicy): PagedQuery<InboxThread> {
  return usePagedQuery({
    ...fetchPolicy,
    queryKey: threadKeys.inbox,
    fetchPage: (cursor) => callEndpoint('GET /threads', { query: { cursor } }),
  });
}

function buildThreadFromInbox(threadId: string): Thread | undefined {
  const inbox = queryClient.getQueryData<PagedData<InboxThread>>(threadKeys.inbox);
  const row = inbox?.pages.flatMap((page) => page.items).find(({ id }) => id === threadId);
  if (!row) return undefined;
  const badges = { contactConfirmed: false, confirmedSchool: null, idVerified: false };
  const counterpart = { ...row.counterpart, badges };
  return {
    ...row,
    counterpart,
    memberIds: [],
    listing: null,
    bookingId: null,
    canSend: true,
    isProvider: false,
  };
}

/** Starts from the inbox row, so that a chat opens at once and takes messages while offline. */
export function useThread(threadId: string): UseQueryResult<Thread> {
  return useScreenQuery({
    queryKey: threadKeys.detail(threadId),
    queryFn: () => fetchThread(threadId),
    placeholderData: () => buildThreadFromInbox(threadId),
  });
}

/** The cached thread, or else the server's. */
export function loadThread(threadId: string): Promise<Thread> {
  return queryClient.ensureQueryData({
    queryKey: threadKeys.detail(threadId),
    queryFn: () => fetchThread(threadId),
  });
}

/** `mutate(listingId)` navigates to the chat with that listing's provider, or shows a toast. */
export function useOpenThread(): UseMutationResult<Thread, Error, string> {
  return useMutation({
    mutationFn: (listingId: string) => callEndpoint('POST /threads', { body: { listingId } }),
    onSuccess(thread) {
      queryClient.setQueryData(threadKeys.detail(thread.id), thread);
      void queryClient.invalidateQueries({ queryKey: threadKeys.inbox });
      router.navigate(`/chat/${thread.id}`);
    },
    onError: (error) => showErrorToast(error),
  });
}
