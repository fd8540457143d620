import type { Context } from '../../../context';
import { findCredentialsByContact } from '../../../queries/credentials';
import { computeSignature, isSignatureValid } from '../../../signatures';

function buildSignedMessage(userId: string): string {
  return `device:${userId}`;
}

/** Proves that a device has signed in to the account before. It grants no access. */
export function createDeviceToken(context: Context, userId: string): string {
  return computeSignature(context, buildSignedMessage(userId));
}

/** Whether `deviceToken` was issued for the account that `contact` belongs to. */
export async function isDeviceTokenValid(
  context: Context,
  contact: string,
  deviceToken?: string | null,
): Promise<boolean> {
  if (!deviceToken) return false;
  const owner = await findCredentialsByContact(context.database, contact);
  return (
    owner !== undefined && isSignatureValid(context, buildSignedMessage(owner.userId), deviceToken)
  );
}
