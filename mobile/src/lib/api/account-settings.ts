import {
  accountEndpoints,
  getContactKind,
  removeSubaddress,
  type Challenge,
  type CodeAnswer,
  type ContactKind,
  type DeletionBlocker,
  type DeviceSession,
  type User,
} from '@semestay/contract/accounts';
import type { EndpointBody, Page } from '@semestay/contract/core';
import { type UseQueryResult } from '@tanstack/react-query';
import { eraseAccountData } from '@/store/erase-account-data';
import { saveJsonFile } from '../save-json-file';
import type { ContactAndPassword } from './auth';
import { callEndpoint } from './client';
import { cacheChangedUser } from './me';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { redeemCode } from './redeem-code';
import { useScreenQuery } from './screen-query';

const deviceSessionsKey = ['device-sessions'] as const;

export function changePassword(
  body: EndpointBody<typeof accountEndpoints.changePassword>,
): Promise<void> {
  return callEndpoint(accountEndpoints.changePassword, { body });
}

export function requestContactChange(body: ContactAndPassword): Promise<Challenge> {
  return callEndpoint(accountEndpoints.requestContactChange, { body });
}

async function refetchMe(): Promise<User> {
  const user = await callEndpoint(accountEndpoints.getMe);
  cacheChangedUser(user);
  return user;
}

export function confirmContactChange(body: CodeAnswer, contact: string): Promise<void> {
  return redeemCode(
    () => callEndpoint(accountEndpoints.confirmContactChange, { body }).then(cacheChangedUser),
    async () => (await refetchMe())[getContactKind(contact)] === contact,
  );
}

export async function removeContact(kind: ContactKind, password: string): Promise<void> {
  cacheChangedUser(
    await callEndpoint(accountEndpoints.removeContact, { body: { kind, password } }),
  );
}

export function requestSchoolEmail(email: string): Promise<Challenge> {
  return callEndpoint(accountEndpoints.requestSchoolEmail, { body: { email } });
}

export function confirmSchoolEmail(body: CodeAnswer, email: string): Promise<void> {
  return redeemCode(
    () => callEndpoint(accountEndpoints.confirmSchoolEmail, { body }).then(cacheChangedUser),
    async () => (await refetchMe()).schoolEmail === removeSubaddress(email),
  );
}

export async function removeSchoolEmail(): Promise<void> {
  cacheChangedUser(await callEndpoint(accountEndpoints.removeSchoolEmail));
}

export function useDeviceSessions(): PagedQuery<DeviceSession> {
  return usePagedQuery({
    queryKey: deviceSessionsKey,
    fetchPage: (cursor) => callEndpoint(accountEndpoints.listSessions, { query: { cursor } }),
  });
}

export async function signOutDevice(sessionId: string): Promise<void> {
  await callEndpoint(accountEndpoints.endSession, { params: { id: sessionId } });
  await queryClient.invalidateQueries({ queryKey: deviceSessionsKey });
}

export async function signOutOtherDevices(): Promise<void> {
  await callEndpoint(accountEndpoints.endOtherSessions);
  await queryClient.invalidateQueries({ queryKey: deviceSessionsKey });
}

export async function downloadMyData(): Promise<void> {
  await saveJsonFile('semestay-data.json', await callEndpoint(accountEndpoints.exportMyData));
}

export function useDeletionBlockers(): UseQueryResult<Page<DeletionBlocker>> {
  return useScreenQuery({
    queryKey: ['bookings', 'deletion-blockers'],
    queryFn: () => callEndpoint(accountEndpoints.listDeletionBlockers),
    meta: { persist: false },
  });
}

export async function deleteAccount(password: string): Promise<void> {
  await callEndpoint(accountEndpoints.deleteMe, { body: { password } });
  await eraseAccountData();
}
