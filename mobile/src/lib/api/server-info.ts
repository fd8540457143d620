import type { CalendarDate } from '@semestay/contract/core';
import { getDateInZone } from '@semestay/contract/schemaless';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { callEndpoint, type RouteResponse } from './client';

/** Cards and rows read the clock, and each of them would otherwise send a request as it mounts. */
const CLOCK_STALE_TIME_MS = 10_000;

interface ServerInfo extends RouteResponse<'GET /server-info'> {
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

async function fetchServerInfo(): Promise<ServerInfo> {
  const serverInfo = await callEndpoint('GET /server-info');
  return { ...serverInfo, clockOffsetMs: Date.parse(serverInfo.now) - Date.now() };
}

export const serverInfoQuery = queryOptions({
  queryKey: ['server-info'],
  queryFn: fetchServerInfo,
});

export function useServerInfo(): UseQueryResult<ServerInfo> {
  return useQuery(serverInfoQuery);
}

/** The server's time at this render; the device's until the server has answered once. */
export function useServerNow(): Date {
  const { data } = useQuery({ ...serverInfoQuery, staleTime: CLOCK_STALE_TIME_MS });
  return new Date(Date.now() + (data?.clockOffsetMs ?? 0));
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Today's date in `timeZone` or else in the device's zone, by the server's clock. */
export function useToday(timeZone?: string): CalendarDate {
  const now = useServerNow();
  return timeZone ? getDateInZone(now, timeZone) : format(now, 'yyyy-MM-dd');
}
