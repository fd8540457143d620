import { accountRefusals } from '@semestay/contract/accounts';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../../context';
import { revokeCodes } from '../../../queries/challenges';
import { updatePasswordHash, type Credentials } from '../../../queries/credentials';
import { findPasswordChange, recordPasswordChange } from '../../../queries/sessions';
import { createFieldRefusal, RefusalError } from '../../../refusal-error';
import { lockAccount } from '../lock-account';
import { queueSecurityNotice } from '../queue-security-notice';
import { endSessions } from '../sessions/manage-sessions';
import { confirmPassword } from './confirm-password';
import { hashNewPassword, verifyPassword } from './password-hashing';

export const PASSWORD_CHANGED_SUBJECT = 'Your Semestay password was changed';

const REPEAT_WINDOW_MINUTES = 30;

/** Whether this session has just set `newPassword`. A client repeats a change whose response it lost. */
async function isRepeatedChange(
  context: Context,
  sessionId: string,
  newPassword: string,
): Promise<boolean> {
  const since = subMinutes(context.clock.now(), REPEAT_WINDOW_MINUTES);
  const change = await findPasswordChange(context.database, sessionId, since);
  return change !== undefined && verifyPassword(newPassword, change.passwordHash);
}

export async function changePassword(
  context: Context,
  { userId, sessionId }: { userId: string; sessionId: string },
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  let confirmed: Credentials;
  try {
    confirmed = await confirmPassword(context, userId, currentPassword, 'currentPassword');
  } catch (error) {
    const isWrongPassword =
      error instanceof RefusalError &&
      error.refusal.reason === accountRefusals.wrongPassword.reason;
    if (isWrongPassword && (await isRepeatedChange(context, sessionId, newPassword))) return;
    throw error;
  }
  const newPasswordHash = await hashNewPassword(newPassword, 'newPassword');

  await context.database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    // A reset that committed since the check must not be overwritten.
    if (account.passwordHash !== confirmed.passwordHash) {
      throw createFieldRefusal(accountRefusals.wrongPassword, 'currentPassword');
    }
    await updatePasswordHash(transaction, userId, newPasswordHash);
    await recordPasswordChange(transaction, sessionId, context.clock.now());
    await revokeCodes(transaction, userId);
    await endSessions(context, transaction, {
      userId,
      exceptSessionId: sessionId,
      cause: 'password_changed',
    });
    await queueSecurityNotice(context, transaction, account, PASSWORD_CHANGED_SUBJECT);
  });
}
