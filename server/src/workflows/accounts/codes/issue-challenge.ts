import { randomInt, randomUUID } from 'node:crypto';
import {
  accountRefusals,
  codeRules,
  getContactKind,
  type Challenge,
  type KnownDevice,
} from '@semestay/contract/accounts';
import { coreRefusals } from '@semestay/contract/core';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import {
  findLatestChallengeTime,
  insertChallenge,
  lockContact,
  type ChallengePurpose,
} from '../../../queries/challenges';
import { findCredentialsByContact } from '../../../queries/credentials';
import { RefusalError } from '../../../refusal-error';
import { queueContactMessage } from '../../alerts/delivery';
import { getAccountCodeLimit, getCodeRequestLimits } from '../attempt-limits/attempt-limits';
import { releaseAttempt, reserveAttempt } from '../attempt-limits/attempts';
import { findKnownDeviceId } from '../attempt-limits/device-tokens';
import { hashNewPassword } from '../passwords/password-hashing';
import { buildCodeMessage, existingAccountMessage } from './challenge-messages';
import { hashCode } from './check-code';

interface ChallengeRequest extends KnownDevice {
  purpose: ChallengePurpose;
  contact: string;
  /** The signed-in user who requests the code. */
  callerId?: string | null;
  /** The password that a sign-up sets. A resent code passes `passwordHash` instead. */
  password?: string;
  passwordHash?: string | null;
}

function generateCode(): string {
  return String(randomInt(10 ** codeRules.digitCount)).padStart(codeRules.digitCount, '0');
}

function shouldSendCode(purpose: ChallengePurpose, hasAccount: boolean): boolean {
  switch (purpose) {
    case 'sign_up':
    case 'contact_change':
      return !hasAccount;
    case 'password_reset':
      return hasAccount;
    case 'school_email':
      return true;
  }
}

async function assertResendDelayElapsed(
  transaction: Transaction,
  request: ChallengeRequest,
  now: Date,
): Promise<void> {
  const latestTime = await findLatestChallengeTime(transaction, request);
  if (latestTime === null) return;
  const waitSeconds = codeRules.resendDelaySeconds - differenceInSeconds(now, latestTime);
  if (waitSeconds > 0) {
    const { resendTooSoon } = accountRefusals;
    throw new RefusalError(resendTooSoon, {
      message: `${resendTooSoon.message} You can ask for another in ${waitSeconds} s.`,
    });
  }
}

async function createChallenge(
  context: Context,
  transaction: Transaction,
  request: ChallengeRequest,
): Promise<Challenge> {
  const { purpose, contact, callerId, passwordHash = null } = request;
  await lockContact(transaction, contact);
  const now = context.clock.now();
  await assertResendDelayElapsed(transaction, request, now);

  const owner = await findCredentialsByContact(transaction, contact);
  const userId = (purpose === 'password_reset' ? owner?.userId : callerId) ?? null;
  const id = randomUUID();
  const code = shouldSendCode(purpose, owner !== undefined) ? generateCode() : null;
  const codeHash = code && hashCode(context, id, code);
  const createdAt = now.toISOString();
  await insertChallenge(transaction, {
    id,
    purpose,
    contact,
    userId,
    passwordHash,
    codeHash,
    createdAt,
  });

  if (code || owner) {
    // The notice is queued exactly as a code is, so that its delivery status tells nothing more.
    await queueContactMessage(transaction, contact, {
      challengeId: id,
      expiresAt: addMinutes(now, codeRules.lifetimeMinutes).toISOString(),
      ...(code ? buildCodeMessage(purpose, code) : existingAccountMessage),
    });
  }
  return { challengeId: id };
}

/** The response and the rate limits are the same whether or not the contact has an account. */
export async function issueChallenge(
  context: Context,
  request: ChallengeRequest,
  ipAddress: string,
): Promise<Challenge> {
  if (getContactKind(request.contact) === 'phone' && !context.smsSender) {
    throw new RefusalError(coreRefusals.smsNotSetUp);
  }
  const owner = await findCredentialsByContact(context.database, request.contact);
  const deviceId = findKnownDeviceId(context, owner, request.deviceToken);
  const limits = getCodeRequestLimits(request, { ipAddress, deviceId });
  if (request.callerId) limits.push(getAccountCodeLimit(request.callerId));

  await reserveAttempt(context, limits);
  try {
    // Hashing is costly, so it follows the rate limit.
    const passwordHash = request.password
      ? await hashNewPassword(request.password)
      : request.passwordHash;
    return await context.database.runTransaction((transaction) =>
      createChallenge(context, transaction, { ...request, passwordHash }),
    );
  } catch (error) {
    await releaseAttempt(context, limits);
    throw error;
  }
}
