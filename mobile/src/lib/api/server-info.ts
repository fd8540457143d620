import { getDateInZone, type CalendarDate, type EndpointResponse } from '@semestay/contract/core';
import { operationsEndpoints } from '@semestay/contract/operations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './client';

interface ServerInfo extends EndpointResponse<typeof operationsEndpoints.getServerInfo> {
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

async function fetchServerInfo(): Promise<ServerInfo> {
  const serverInfo = await callEndpoint(operationsEndpoints.getServerInfo);
  return { ...serverInfo, clockOffsetMs: Date.parse(serverInfo.now) - Date.now() };
}

export function useServerInfo(): UseQueryResult<ServerInfo> {
  return useQuery({ queryKey: ['server-info'], queryFn: fetchServerInfo });
}

/** The server's time at this render; the device's until the server has answered once. */
export function useServerNow(): Date {
  const clockOffsetMs = useServerInfo().data?.clockOffsetMs ?? 0;
  return new Date(Date.now() + clockOffsetMs);
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Today's date in `timeZone`, by the server's clock. */
export function useToday(timeZone = getDeviceTimeZone()): CalendarDate {
  return getDateInZone(useServerNow(), timeZone);
}
