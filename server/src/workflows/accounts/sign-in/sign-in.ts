import {
  accountRefusals,
  getContact,
  type ContactFields,
  type DeviceDetails,
  type SignInResult,
} from '@semestay/contract/accounts';
import type { Context } from '../../../context';
import { findCredentialsByContact, lockCredentials } from '../../../queries/credentials';
import { RefusalError } from '../../../refusal-error';
import { getSignInLimits } from '../attempt-limits/attempt-limits';
import { releaseAttempt, reserveAttempt } from '../attempt-limits/attempts';
import { findKnownDeviceId } from '../attempt-limits/device-tokens';
import { verifyPassword } from '../passwords/password-hashing';
import { openSession } from './open-session';

export async function signIn(
  context: Context,
  request: ContactFields & DeviceDetails & { password: string },
  ipAddress: string,
): Promise<SignInResult> {
  const contact = getContact(request);
  const credentials = await findCredentialsByContact(context.database, contact);
  const passwordHash = credentials?.passwordHash;
  const deviceId = findKnownDeviceId(context, credentials, request.deviceToken);
  const limits = getSignInLimits({ contact, passwordHash }, { ipAddress, deviceId });
  await reserveAttempt(context, limits);
  const isPasswordCorrect = await verifyPassword(request.password, passwordHash);
  if (!credentials || !isPasswordCorrect) throw new RefusalError(accountRefusals.wrongCredentials);
  await releaseAttempt(context, limits);

  return context.database.runTransaction(async (transaction) => {
    const account = await lockCredentials(transaction, credentials.userId);
    // A password that was replaced since the check must not leave a session behind.
    if (!account || account.passwordHash !== credentials.passwordHash) {
      throw new RefusalError(accountRefusals.wrongCredentials);
    }
    return openSession(context, transaction, account, request);
  });
}
