import {
  accountRefusals,
  contactLabels,
  getContact,
  getContactKind,
  type Challenge,
  type CodeAnswer,
  type ContactFields,
  type ContactKind,
  type User,
} from '@semestay/contract/accounts';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/constraint-violation';
import { revokeCodes } from '../../queries/challenges';
import { clearContact, updateContact } from '../../queries/credentials';
import { createFieldRefusal, RefusalError } from '../../refusal-error';
import { publishChange } from '../alerts/events/publish-change';
import { assertUsablePhone } from './assert-usable-phone';
import { checkCode, redeemChallenge } from './codes/check-code';
import { issueChallenge } from './codes/issue-challenge';
import { getUser } from './get-user';
import { lockAccount } from './lock-account';
import { confirmPassword } from './passwords/confirm-password';
import { queueSecurityNotice } from './queue-security-notice';

export async function requestContactChange(
  context: Context,
  userId: string,
  request: ContactFields & { password: string },
  ipAddress: string,
): Promise<Challenge> {
  const contact = getContact(request);
  const kind = getContactKind(contact);
  const account = await confirmPassword(context, userId, request.password);
  if (account[kind] === contact) throw createFieldRefusal(accountRefusals.contactUnchanged, kind);
  if (request.phone) assertUsablePhone(request.phone);
  return issueChallenge(
    context,
    { purpose: 'contact_change', contact, callerId: userId },
    ipAddress,
  );
}

export async function confirmContactChange(
  context: Context,
  userId: string,
  answer: CodeAnswer,
): Promise<User> {
  const { id, contact } = await checkCode(context, 'contact_change', answer, userId);
  const kind = getContactKind(contact);

  return context.database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    await redeemChallenge(transaction, id);
    await updateContact(transaction, userId, { [kind]: contact }).catch((error: unknown) => {
      const isDuplicate = isConstraintViolation(error, `users_${kind}_key`);
      throw isDuplicate ? new RefusalError(accountRefusals.contactInUse) : error;
    });
    // A reset code that went to the replaced contact must stop working.
    await revokeCodes(transaction, userId);
    const subject = `Your Semestay account has a new ${contactLabels[kind].toLowerCase()}`;
    await queueSecurityNotice(context, transaction, account, subject);
    await publishChange(context, transaction, [userId], ['account']);
    return getUser(context, transaction, userId);
  });
}

export async function removeContact(
  context: Context,
  userId: string,
  { kind, password }: { kind: ContactKind; password: string },
): Promise<User> {
  await confirmPassword(context, userId, password);

  return context.database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    if (account[kind]) {
      if (!account.email || !account.phone) throw new RefusalError(accountRefusals.lastContact);
      await clearContact(transaction, userId, kind);
      await revokeCodes(transaction, userId);
      const subject = `Your ${contactLabels[kind].toLowerCase()} was removed from your Semestay account`;
      await queueSecurityNotice(context, transaction, account, subject);
      await publishChange(context, transaction, [userId], ['account']);
    }
    return getUser(context, transaction, userId);
  });
}
