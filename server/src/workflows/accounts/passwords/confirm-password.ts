import { accountRefusals } from '@semestay/contract/accounts';
import type { Context } from '../../../context';
import { getCredentials, type Credentials } from '../../../queries/credentials';
import { createFieldRefusal } from '../../../refusal-error';
import { getPasswordCheckLimit } from '../attempt-limits/attempt-limits';
import { releaseAttempt, reserveAttempt } from '../attempt-limits/attempts';
import { verifyPassword } from './password-hashing';

/** Returns the credentials that `password` matches. A wrong password is refused under `field`. */
export async function confirmPassword(
  context: Context,
  userId: string,
  password: string,
  field = 'password',
): Promise<Credentials> {
  const limits = [getPasswordCheckLimit(userId)];
  await reserveAttempt(context, limits);
  const credentials = await getCredentials(context.database, userId);
  if (!(await verifyPassword(password, credentials.passwordHash))) {
    throw createFieldRefusal(accountRefusals.wrongPassword, field);
  }
  await releaseAttempt(context, limits);
  return credentials;
}
