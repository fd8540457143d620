import type { ThreadViewing, ViewingChoice, ViewingProposal } from '@semestay/contract/viewings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { muteAlerts } from '@/store/alert-banner';
import { callEndpoint } from './client';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';
import { getDeviceTimeZone } from './server-info';
import { threadKeys } from './threads';

const viewingsKey = [...threadKeys.all, 'viewing'];

export function useThreadViewing(threadId: string): UseQueryResult<ThreadViewing> {
  return useScreenQuery({
    queryKey: [...viewingsKey, threadId],
    queryFn: () => callEndpoint('GET /threads/:id/viewing', { params: { id: threadId } }),
  });
}

/** Also refetches after a refusal, which often means that the other member has acted. */
async function applyViewingChange(change: Promise<unknown>): Promise<void> {
  const unmuteAlerts = muteAlerts('/chat/');
  try {
    await change;
  } finally {
    unmuteAlerts();
    void queryClient.invalidateQueries({ queryKey: viewingsKey });
  }
}

export function proposeViewing(threadId: string, body: ViewingProposal): Promise<void> {
  return applyViewingChange(
    callEndpoint('POST /threads/:id/viewings', { params: { id: threadId }, body }),
  );
}

export function confirmViewing(id: string, body: ViewingChoice): Promise<void> {
  return applyViewingChange(callEndpoint('POST /viewings/:id/confirm', { params: { id }, body }));
}

export function cancelViewing(id: string): Promise<void> {
  return applyViewingChange(callEndpoint('POST /viewings/:id/cancel', { params: { id } }));
}

/** A query, so that it waits for a connection and repeats when a traveller reopens the app. */
export function useTimeZoneReport(): void {
  useQuery({
    queryKey: ['time-zone-report'],
    queryFn: async () => {
      const timeZone = getDeviceTimeZone();
      await callEndpoint('PUT /me/time-zone', { body: { timeZone } });
      return timeZone;
    },
    staleTime: millisecondsInHour,
    notifyOnChangeProps: [],
  });
}
