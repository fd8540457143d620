import {
  accountRefusals,
  removeSubaddress,
  type Challenge,
  type CodeAnswer,
  type User,
} from '@semestay/contract/accounts';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/constraint-violation';
import { findSchoolName } from '../../queries/schools';
import { updateSchoolEmail } from '../../queries/users';
import { createFieldRefusal, RefusalError } from '../../refusal-error';
import { publishChange } from '../alerts/events/publish-change';
import { checkCode, redeemChallenge } from './codes/check-code';
import { issueChallenge } from './codes/issue-challenge';
import { getUser } from './get-user';
import { lockAccount } from './lock-account';

/** swot's stop list names only some of the American schools' alumni domains. */
const ALUMNI_DOMAIN = /@(?:.+\.)?alum(?:ni|nae)?\.[^.]+\.edu$/;

/** Returns the name of the school that issued `email`, or throws a 400 refusal. */
async function resolveSchoolName(context: Context, email: string): Promise<string> {
  const name = await findSchoolName(context.database, email);
  if (!name || ALUMNI_DOMAIN.test(email))
    throw createFieldRefusal(accountRefusals.unknownSchool, 'email');
  return name;
}

export async function requestSchoolEmail(
  context: Context,
  userId: string,
  email: string,
  ipAddress: string,
): Promise<Challenge> {
  await resolveSchoolName(context, email);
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
  const school = {
    email: removeSubaddress(contact),
    name: await resolveSchoolName(context, contact),
  };

  return context.database.runTransaction(async (transaction) => {
    await lockAccount(transaction, userId);
    await redeemChallenge(transaction, id);
    await updateSchoolEmail(transaction, userId, school).catch((error: unknown) => {
      const isDuplicate = isConstraintViolation(error, 'users_school_email_key');
      throw isDuplicate ? new RefusalError(accountRefusals.contactInUse) : error;
    });
    await publishChange(context, transaction, [userId], ['account']);
    return getUser(context, transaction, userId);
  });
}

export function removeSchoolEmail(context: Context, userId: string): Promise<User> {
  return context.database.runTransaction(async (transaction) => {
    await lockAccount(transaction, userId);
    await updateSchoolEmail(transaction, userId, null);
    await publishChange(context, transaction, [userId], ['account']);
    return getUser(context, transaction, userId);
  });
}
