import { randomUUID } from 'node:crypto';
import type { Context } from '../../../context';
import type { Credentials } from '../../../queries/credentials';
import { computeSignature, isSignatureValid } from '../../../signatures';

type TokenOwner = Pick<Credentials, 'userId' | 'passwordHash'>;

/** It covers the salted `passwordHash`, so setting a password voids every earlier token. */
function buildSignedMessage({ userId, passwordHash }: TokenOwner, deviceId: string): string {
  return `device:${userId}:${passwordHash}:${deviceId}`;
}

/** Proves that one device has signed in to the account before. It grants no access. */
export function createDeviceToken(context: Context, owner: TokenOwner): string {
  const deviceId = randomUUID();
  return `${deviceId}.${computeSignature(context, buildSignedMessage(owner, deviceId))}`;
}

/** The device's id, if `deviceToken` is a valid token of `owner`. */
export function findKnownDeviceId(
  context: Context,
  owner: TokenOwner | undefined,
  deviceToken?: string | null,
): string | undefined {
  const [deviceId, signature] = deviceToken?.split('.') ?? [];
  if (!owner || !deviceId || !signature) return undefined;
  return isSignatureValid(context, buildSignedMessage(owner, deviceId), signature)
    ? deviceId
    : undefined;
}
