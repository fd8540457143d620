import type { ActivityItem, NotificationSettings, UnreadCounts } from '@semestay/contract/chat';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callEndpoint } from './client';
import { usePagedQuery, type FetchPolicy, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const alertKeys = {
  all: ['alerts'] as const,
  activity: ['alerts', 'activity'] as const,
  unreadCounts: ['alerts', 'unread-counts'] as const,
};

const settingsQuery = queryOptions({
  queryKey: ['notification-settings'],
  queryFn: () => callEndpoint('GET /me/notification-settings'),
});

const unreadCountsQuery = queryOptions({
  queryKey: alertKeys.unreadCounts,
  queryFn: () => callEndpoint('GET /me/unread-counts'),
});

/** Sends the request even when no open screen shows the counts. Never rejects. */
export function prefetchUnreadCounts(): Promise<void> {
  return queryClient.prefetchQuery(unreadCountsQuery);
}

export function useUnreadCounts(): UnreadCounts {
  const { data } = useScreenQuery(unreadCountsQuery);
  return data ?? { messageCount: 0, alertCount: 0, requestCount: 0 };
}

export function useActivity(fetchPolicy?: FetchPolicy): PagedQuery<ActivityItem> {
  return usePagedQuery({
    ...fetchPolicy,
    queryKey: alertKeys.activity,
    fetchPage: (cursor) => callEndpoint('GET /activity', { query: { cursor } }),
  });
}

export function useMarkActivityRead(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (newestAlertId: string) =>
      callEndpoint('POST /activity/:id/read', { params: { id: newestAlertId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: alertKeys.all }),
  });
}

export async function markScreenAlertsRead(path: string): Promise<void> {
  await callEndpoint('POST /activity/read', { body: { path } });
  await queryClient.invalidateQueries({ queryKey: alertKeys.all });
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useScreenQuery(settingsQuery);
}

export function loadNotificationSettings(): Promise<NotificationSettings> {
  return queryClient.fetchQuery({ ...settingsQuery, staleTime: 60_000 });
}

export function useUpdateNotificationSettings(): UseMutationResult<
  NotificationSettings,
  Error,
  Partial<NotificationSettings>
> {
  return useMutation({
    // Changes run one at a time, so the last answer holds all of them.
    scope: { id: 'notification-settings' },
    mutationFn: (body: Partial<NotificationSettings>) =>
      callEndpoint('PATCH /me/notification-settings', { body }),
    onSuccess: (settings) => queryClient.setQueryData(settingsQuery.queryKey, settings),
  });
}

export function savePushId(pushId: string): Promise<void> {
  return callEndpoint('PUT /me/push-registration', { body: { pushId } });
}
