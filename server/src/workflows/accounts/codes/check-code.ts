import { accountRefusals, codeRules, type CodeAnswer } from '@semestay/contract/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import {
  closeChallenge,
  incrementAttemptCount,
  type ChallengePurpose,
  type ChallengeRow,
} from '../../../queries/challenges';
import { createFieldRefusal } from '../../../refusal-error';
import { computeSignature } from '../../../signatures';

/** Keyed with APP_SECRET: a plain hash of six digits could be reversed from a database dump. */
export function hashCode(context: Context, challengeId: string, code: string): string {
  return computeSignature(context, `code:${challengeId}:${code}`);
}

/**
 * Returns the challenge that `code` answers, or throws a 400 refusal. It runs outside the caller's
 * transaction, whose rollback would undo the attempt count.
 */
export async function checkCode(
  context: Context,
  purpose: ChallengePurpose,
  { challengeId, code }: CodeAnswer,
  callerId?: string,
): Promise<ChallengeRow> {
  const challenge = await incrementAttemptCount(context.database, {
    id: challengeId,
    purpose,
    userId: callerId,
  });
  if (!challenge && purpose === 'sign_up') {
    const message =
      'That code was already used or replaced. If you entered it before, your account is ready: sign in.';
    throw createFieldRefusal(accountRefusals.codeExpired, 'code', message);
  }
  if (
    !challenge ||
    addMinutes(challenge.createdAt, codeRules.lifetimeMinutes) <= context.clock.now()
  ) {
    throw createFieldRefusal(accountRefusals.codeExpired, 'code');
  }
  if (challenge.attemptCount > codeRules.maxAttempts) {
    throw createFieldRefusal(accountRefusals.codeAttemptsExhausted, 'code');
  }
  if (challenge.codeHash !== hashCode(context, challengeId, code)) {
    throw createFieldRefusal(accountRefusals.wrongCode, 'code');
  }
  return challenge;
}

/** Closes a checked challenge, unless a simultaneous request used or revoked its code. */
export async function redeemChallenge(
  transaction: Transaction,
  challengeId: string,
): Promise<void> {
  const challenge = await closeChallenge(transaction, challengeId);
  if (!challenge?.codeHash) throw createFieldRefusal(accountRefusals.codeExpired, 'code');
}
