import {
  accountRefusals,
  getContact,
  getContactKind,
  type Challenge,
  type CodeAnswer,
  type ContactFields,
  type DeviceDetails,
  type SignInResult,
} from '@semestay/contract/accounts';
import type { Context } from '../../../context';
import { insertUser } from '../../../queries/users';
import { createFieldRefusal } from '../../../refusal-error';
import { assertUsablePhone } from '../assert-usable-phone';
import { checkCode, redeemChallenge } from '../codes/check-code';
import { issueChallenge } from '../codes/issue-challenge';
import { assertUncommonPassword } from '../passwords/password-hashing';
import { openSession } from './open-session';

export async function requestSignUp(
  context: Context,
  request: ContactFields & { password: string },
  ipAddress: string,
): Promise<Challenge> {
  const contact = getContact(request);
  const { password } = request;
  if (request.phone) assertUsablePhone(request.phone);
  assertUncommonPassword(password);
  return issueChallenge(context, { purpose: 'sign_up', contact, password }, ipAddress);
}

export async function confirmSignUp(
  context: Context,
  request: CodeAnswer & DeviceDetails,
): Promise<SignInResult> {
  const { id, contact, passwordHash } = await checkCode(context, 'sign_up', request);

  return context.database.runTransaction(async (transaction) => {
    await redeemChallenge(transaction, id);
    const userId = await insertUser(transaction, {
      [getContactKind(contact)]: contact,
      passwordHash,
      now: context.clock.now(),
    });
    if (!userId) {
      const message = 'This contact already has an account. Sign in instead.';
      throw createFieldRefusal(accountRefusals.codeExpired, 'code', message);
    }
    return openSession(context, transaction, { userId, passwordHash, isSuspended: false }, request);
  });
}
