import {
  getContactKind,
  removeSubaddress,
  type Challenge,
  type CodeAnswer,
  type ContactKind,
  type DeletionBlocker,
  type DeviceSession,
  type User,
} from '@semestay/contract/accounts';
import type { Page } from '@semestay/contract/core';
import { type UseQueryResult } from '@tanstack/react-query';
import { eraseAccountData } from '@/store/erase-account-data';
import { saveJsonFile } from '../save-json-file';
import type { ContactAndPassword } from './auth';
import { callEndpoint, type RouteBody } from './client';
import { rethrowUnlessDeleted } from './errors';
import { cacheChangedUser } from './me';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { redeemCode } from './redeem-code';
import { useScreenQuery } from './screen-query';

const deviceSessionsKey = ['device-sessions'] as const;

export function changePassword(body: RouteBody<'POST /me/password'>): Promise<void> {
  return callEndpoint('POST /me/password', { body });
}

export function requestContactChange(body: ContactAndPassword): Promise<Challenge> {
  return callEndpoint('POST /me/contact', { body });
}

async function refetchMe(): Promise<User> {
  const user = await callEndpoint('GET /me');
  cacheChangedUser(user);
  return user;
}

export function confirmContactChange(body: CodeAnswer, contact: string): Promise<void> {
  return redeemCode(
    () => callEndpoint('POST /me/contact/verify', { body }).then(cacheChangedUser),
    async () => (await refetchMe())[getContactKind(contact)] === contact,
  );
}

export async function removeContact(kind: ContactKind, password: string): Promise<void> {
  cacheChangedUser(await callEndpoint('DELETE /me/contact', { body: { kind, password } }));
}

export function requestSchoolEmail(email: string): Promise<Challenge> {
  return callEndpoint('POST /me/school-email', { body: { email } });
}

export function confirmSchoolEmail(body: CodeAnswer, email: string): Promise<void> {
  return redeemCode(
    () => callEndpoint('POST /me/school-email/verify', { body }).then(cacheChangedUser),
    async () => (await refetchMe()).schoolEmail === removeSubaddress(email),
  );
}

export async function removeSchoolEmail(): Promise<void> {
  cacheChangedUser(await callEndpoint('DELETE /me/school-email'));
}

export function useDeviceSessions(): PagedQuery<DeviceSession> {
  return usePagedQuery({
    queryKey: deviceSessionsKey,
    fetchPage: (cursor) => callEndpoint('GET /me/sessions', { query: { cursor } }),
  });
}

export async function signOutDevice(sessionId: string): Promise<void> {
  await callEndpoint('DELETE /me/sessions/:id', { params: { id: sessionId } }).catch(
    rethrowUnlessDeleted,
  );
  await queryClient.invalidateQueries({ queryKey: deviceSessionsKey });
}

export async function signOutOtherDevices(): Promise<void> {
  await callEndpoint('DELETE /me/sessions');
  await queryClient.invalidateQueries({ queryKey: deviceSessionsKey });
}

export async function downloadMyData(): Promise<void> {
  await saveJsonFile('semestay-data.json', await callEndpoint('GET /me/export'));
}

export function useDeletionBlockers(): UseQueryResult<Page<DeletionBlocker>> {
  return useScreenQuery({
    queryKey: ['bookings', 'deletion-blockers'],
    queryFn: () => callEndpoint('GET /me/deletion-blockers'),
    meta: { persist: false },
  });
}

export async function deleteAccount(password: string): Promise<void> {
  await callEndpoint('DELETE /me', { body: { password } });
  await eraseAccountData();
}
