import {
  accountRefusals,
  type DeviceDetails,
  type SignInResult,
} from '@semestay/contract/accounts';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { Credentials } from '../../../queries/credentials';
import { recordOnboarding } from '../../../queries/users';
import { RefusalError } from '../../../refusal-error';
import { createDeviceToken } from '../attempt-limits/device-tokens';
import { getUser } from '../get-user';
import { createSession } from '../sessions/session-tokens';

/** The last step of every sign-in. Only a caller who has proved ownership learns of a suspension. */
export async function openSession(
  context: Context,
  transaction: Transaction,
  { userId, passwordHash, isSuspended }: Omit<Credentials, 'email' | 'phone'>,
  { deviceName, onboardedAt }: DeviceDetails,
): Promise<SignInResult> {
  if (isSuspended) {
    const { accountSuspended } = accountRefusals;
    throw new RefusalError(accountSuspended, {
      message: `${accountSuspended.message} Write to ${context.settings.SUPPORT_EMAIL} for help.`,
    });
  }
  if (onboardedAt) await recordOnboarding(transaction, userId, onboardedAt);
  const token = await createSession(transaction, {
    userId,
    deviceName: deviceName || null,
    now: context.clock.now(),
  });
  return {
    token,
    deviceToken: createDeviceToken(context, { userId, passwordHash }),
    user: await getUser(context, transaction, userId),
  };
}
