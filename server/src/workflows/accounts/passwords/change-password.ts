import { accountRefusals } from '@semestay/contract/accounts';
import type { Context } from '../../../context';
import { revokeCodes } from '../../../queries/challenges';
import { updatePasswordHash } from '../../../queries/credentials';
import { createFieldRefusal } from '../../../refusal-error';
import { lockAccount } from '../lock-account';
import { queueSecurityNotice } from '../queue-security-notice';
import { endSessions } from '../sessions/manage-sessions';
import { confirmPassword } from './confirm-password';
import { hashNewPassword } from './password-hashing';

export async function changePassword(
  context: Context,
  { userId, sessionId }: { userId: string; sessionId: string },
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const confirmed = await confirmPassword(context, userId, currentPassword, 'currentPassword');
  const newPasswordHash = await hashNewPassword(newPassword, 'newPassword');

  await context.database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    // A reset that committed since the check must not be overwritten.
    if (account.passwordHash !== confirmed.passwordHash) {
      throw createFieldRefusal(accountRefusals.wrongPassword, 'currentPassword');
    }
    await updatePasswordHash(transaction, userId, newPasswordHash);
    await revokeCodes(transaction, userId);
    await endSessions(context, transaction, { userId, exceptSessionId: sessionId });
    await queueSecurityNotice(context, transaction, account, 'Your Semestay password was changed');
  });
}
