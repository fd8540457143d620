import {
  accountRefusals,
  type Challenge,
  type CodeAnswer,
  type User,
} from '@semestay/contract/accounts';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/constraint-violation';
import { updateSchoolEmail } from '../../queries/users';
import { RefusalError } from '../../refusal-error';
import { checkCode, redeemChallenge } from './codes/check-code';
import { issueChallenge } from './codes/issue-challenge';
import { getUser } from './get-user';
import { lockAccount } from './lock-account';
import { resolveSchoolName } from './resolve-school-name';

/** sam+1@ and sam+2@ are one mailbox, which earns one account a badge. */
function removeSubaddress(email: string): string {
  return email.replace(/\+.*@/, '@');
}

export async function requestSchoolEmail(
  context: Context,
  userId: string,
  email: string,
  ipAddress: string,
): Promise<Challenge> {
  await resolveSchoolName(email);
  return issueChallenge(
    context,
    { purpose: 'school_email', contact: email, callerId: userId },
    ipAddress,
  );
}

export async function confirmSchoolEmail(
  context: Context,
  userId: string,
  answer: CodeAnswer,
): Promise<User> {
  const { id, contact } = await checkCode(context, 'school_email', answer, userId);
  const school = { email: removeSubaddress(contact), name: await resolveSchoolName(contact) };

  return context.database.runTransaction(async (transaction) => {
    await lockAccount(transaction, userId);
    await redeemChallenge(transaction, id);
    await updateSchoolEmail(transaction, userId, school).catch((error: unknown) => {
      const isDuplicate = isConstraintViolation(error, 'users_school_email_key');
      throw isDuplicate ? new RefusalError(accountRefusals.contactInUse) : error;
    });
    return getUser(context, transaction, userId);
  });
}
