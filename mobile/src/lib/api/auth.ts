import {
  accountEndpoints,
  type Challenge,
  type CodeAnswer,
  type ContactFields,
  type DeviceDetails,
  type KnownDevice,
  type SignInResult,
} from '@semestay/contract/accounts';
import { endSession, startSession, useSessionStore } from '@/store/session';
import { getDeviceName } from '../device-name';
import { callEndpoint } from './client';
import { meKey } from './me';
import { queryClient } from './query-client';

export type ContactAndPassword = ContactFields & { password: string };

function addDeviceToken<Body>(body: Body): Body & KnownDevice {
  return { ...body, deviceToken: useSessionStore.getState().deviceToken };
}

function addDeviceDetails<Body>(body: Body): Body & DeviceDetails {
  const { onboardedAt } = useSessionStore.getState();
  return { ...addDeviceToken(body), deviceName: getDeviceName(), onboardedAt };
}

async function storeSignInResult(result: SignInResult): Promise<void> {
  useSessionStore.setState({ deviceToken: result.deviceToken });
  await startSession(result);
  queryClient.setQueryData(meKey, result.user);
}

export async function signIn(credentials: ContactAndPassword): Promise<void> {
  const body = addDeviceDetails(credentials);
  await storeSignInResult(await callEndpoint(accountEndpoints.signIn, { body }));
}

export function requestSignUp(body: ContactAndPassword): Promise<Challenge> {
  return callEndpoint(accountEndpoints.signUp, { body });
}

export async function confirmSignUp(answer: CodeAnswer): Promise<void> {
  const body = addDeviceDetails(answer);
  await storeSignInResult(await callEndpoint(accountEndpoints.confirmSignUp, { body }));
}

export function resendCode(challengeId: string): Promise<Challenge> {
  return callEndpoint(accountEndpoints.resendCode, { body: addDeviceToken({ challengeId }) });
}

export function requestPasswordReset(contact: ContactFields): Promise<Challenge> {
  return callEndpoint(accountEndpoints.requestPasswordReset, { body: addDeviceToken(contact) });
}

export async function confirmPasswordReset(
  answer: CodeAnswer & { password: string },
): Promise<void> {
  const body = addDeviceDetails(answer);
  await storeSignInResult(await callEndpoint(accountEndpoints.confirmPasswordReset, { body }));
}

export async function signOut(): Promise<void> {
  callEndpoint(accountEndpoints.signOut).catch(() => {
    // Signing out must work offline. The device drops the token, which then expires unused.
  });
  await endSession();
}
