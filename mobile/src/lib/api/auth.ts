import {
  getContactKind,
  type Challenge,
  type CodeAnswer,
  type ContactFields,
  type DeviceDetails,
  type KnownDevice,
  type SignInResult,
} from '@semestay/contract/accounts';
import { endSession, startSession, useSessionStore } from '@/store/session';
import { useSignInHintsStore } from '@/store/sign-in-hints';
import { getDeviceName } from '../device-name';
import { callEndpoint } from './client';
import { meKey } from './me';
import { queryClient } from './query-client';
import { redeemCode } from './redeem-code';

export type ContactAndPassword = ContactFields & { password: string };

/** Held in memory until the sign-up's code is confirmed. */
let pendingSignUp: ContactAndPassword | undefined;

function addDeviceToken<Body>(body: Body): Body & KnownDevice {
  return { ...body, deviceToken: useSessionStore.getState().deviceToken };
}

function addDeviceDetails<Body>(body: Body): Body & DeviceDetails {
  const { onboardedAt } = useSessionStore.getState();
  return { ...addDeviceToken(body), deviceName: getDeviceName(), onboardedAt };
}

async function storeSignInResult(result: SignInResult): Promise<void> {
  pendingSignUp = undefined;
  useSignInHintsStore.setState({ signOutReason: null, typedContact: null });
  useSessionStore.setState({ deviceToken: result.deviceToken });
  await startSession(result);
  queryClient.setQueryData(meKey, result.user);
}

export async function signIn(credentials: ContactAndPassword): Promise<void> {
  const body = addDeviceDetails(credentials);
  await storeSignInResult(await callEndpoint('POST /auth/login', { body }));
}

async function trySignIn(credentials?: ContactAndPassword): Promise<boolean> {
  if (credentials) await signIn(credentials);
  return credentials !== undefined;
}

export async function requestSignUp(body: ContactAndPassword): Promise<Challenge> {
  const challenge = await callEndpoint('POST /auth/signup', { body });
  pendingSignUp = body;
  return challenge;
}

export function confirmSignUp(answer: CodeAnswer): Promise<void> {
  const body = addDeviceDetails(answer);
  return redeemCode(
    () => callEndpoint('POST /auth/verify', { body }).then(storeSignInResult),
    () => trySignIn(pendingSignUp),
  );
}

export function resendCode(challengeId: string): Promise<Challenge> {
  return callEndpoint('POST /auth/resend', { body: addDeviceToken({ challengeId }) });
}

export function requestPasswordReset(contact: ContactFields): Promise<Challenge> {
  return callEndpoint('POST /auth/reset/request', { body: addDeviceToken(contact) });
}

export function confirmPasswordReset(
  answer: CodeAnswer & { password: string },
  contact: string,
): Promise<void> {
  const body = addDeviceDetails(answer);
  return redeemCode(
    () => callEndpoint('POST /auth/reset/confirm', { body }).then(storeSignInResult),
    () => trySignIn({ [getContactKind(contact)]: contact, password: answer.password }),
  );
}

export async function signOut(): Promise<void> {
  callEndpoint('POST /auth/logout').catch(() => {
    // Signing out must work offline. The device drops the token, which then expires unused.
  });
  await endSession();
}
