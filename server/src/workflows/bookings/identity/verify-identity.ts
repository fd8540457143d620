import { bookingRefusals, type IdentityResult } from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../../context';
import type { IdentityVerifier } from '../../../ports/identity-verifier';
import { insertIdentityCheck, selectIdentity } from '../../../queries/identity-checks';
import { RefusalError } from '../../../refusal-error';
import { withVendorTimeout } from '../with-vendor-timeout';
import { getNextPollTime, pollIdentityCheck } from './poll-identity-check';

function requireVerifier(context: Context): IdentityVerifier {
  if (!context.identityVerifier) throw new RefusalError(coreRefusals.identityNotSetUp);
  return context.identityVerifier;
}

export async function startIdentityCheck(
  context: Context,
  userId: string,
): Promise<IdentityResult> {
  const verifier = requireVerifier(context);
  const { name, status } = await selectIdentity(context.database, userId);
  if (status === 'pending' || status === 'verified') return { status };

  const { checkId } = await withVendorTimeout(verifier.startCheck({ userId, name })).catch(
    (error: unknown) => {
      context.logger.warn({ err: error, userId }, 'Identity verifier did not start a check');
      throw new RefusalError(bookingRefusals.identityUnavailable);
    },
  );
  await insertIdentityCheck(context.database, { userId, checkId }, name, getNextPollTime(context));
  return { status: 'pending' };
}

export async function getIdentityStatus(context: Context, userId: string): Promise<IdentityResult> {
  const verifier = requireVerifier(context);
  let identity = await selectIdentity(context.database, userId);
  if (identity.checkId) {
    await pollIdentityCheck(context, verifier, { userId, checkId: identity.checkId });
    identity = await selectIdentity(context.database, userId);
  }
  return { status: identity.status };
}
