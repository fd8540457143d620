import { accountRefusals, type Challenge, type KnownDevice } from '@semestay/contract/accounts';
import type { Context } from '../../../context';
import { closeChallenge, findOpenChallenge } from '../../../queries/challenges';
import { RefusalError } from '../../../refusal-error';
import { issueChallenge } from './issue-challenge';

export async function resendCode(
  context: Context,
  { challengeId, deviceToken }: Challenge & KnownDevice,
  ipAddress: string,
): Promise<Challenge> {
  const previous = await findOpenChallenge(context.database, challengeId);
  if (!previous) throw new RefusalError(accountRefusals.challengeClosed);

  const { purpose, contact, userId, passwordHash } = previous;
  // The user of a reset is the contact's owner, who need not be the caller.
  const callerId = purpose === 'password_reset' ? null : userId;
  const challenge = await issueChallenge(
    context,
    { purpose, contact, callerId, passwordHash, deviceToken },
    ipAddress,
  );
  await closeChallenge(context.database, challengeId);
  return challenge;
}
