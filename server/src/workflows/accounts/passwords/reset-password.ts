import {
  getContact,
  type Challenge,
  type CodeAnswer,
  type ContactFields,
  type DeviceDetails,
  type KnownDevice,
  type SignInResult,
} from '@semestay/contract/accounts';
import type { Context } from '../../../context';
import { revokeCodes } from '../../../queries/challenges';
import { updatePasswordHash } from '../../../queries/credentials';
import { getPasswordCheckLimit } from '../attempt-limits/attempt-limits';
import { clearAttempts } from '../attempt-limits/attempts';
import { checkCode, redeemChallenge } from '../codes/check-code';
import { issueChallenge } from '../codes/issue-challenge';
import { lockAccount } from '../lock-account';
import { queueSecurityNotice } from '../queue-security-notice';
import { endSessions } from '../sessions/manage-sessions';
import { openSession } from '../sign-in/open-session';
import { PASSWORD_CHANGED_SUBJECT } from './change-password';
import { assertUncommonPassword, hashNewPassword } from './password-hashing';

export function requestPasswordReset(
  context: Context,
  request: ContactFields & KnownDevice,
  ipAddress: string,
): Promise<Challenge> {
  return issueChallenge(
    context,
    { purpose: 'password_reset', contact: getContact(request), deviceToken: request.deviceToken },
    ipAddress,
  );
}

export async function confirmPasswordReset(
  context: Context,
  request: CodeAnswer & DeviceDetails & { password: string },
): Promise<SignInResult> {
  // In this order a refused password costs no attempt at the code, and a wrong code costs no hash.
  assertUncommonPassword(request.password);
  const { id, userId } = await checkCode(context, 'password_reset', request);
  if (userId === null) throw new Error(`Reset challenge ${id} has a code but no user_id.`);
  const passwordHash = await hashNewPassword(request.password);

  const signInResult = await context.database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    await redeemChallenge(transaction, id);
    await updatePasswordHash(transaction, userId, passwordHash);
    await revokeCodes(transaction, userId);
    await endSessions(context, transaction, { userId, cause: 'password_changed' });
    await queueSecurityNotice(context, transaction, account, PASSWORD_CHANGED_SUBJECT);
    return openSession(context, transaction, { ...account, passwordHash }, request);
  });
  await clearAttempts(context, [getPasswordCheckLimit(userId)]);
  return signInResult;
}
