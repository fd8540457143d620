import {
  bookingRefusals,
  type Client,
  type IdentityResult,
  type IdentityStart,
  type StartedIdentityCheck,
} from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../../context';
import type { IdentityVerifier } from '../../../ports/identity-verifier';
import {
  discardPendingIdentityCheck,
  getIdentity,
  insertIdentityCheck,
  saveIdentityConsent,
} from '../../../queries/identity-checks';
import { RefusalError } from '../../../refusal-error';
import { consumeQuota } from '../../operations/quotas';
import { buildReturnUrl } from '../return-url';
import { callVendorOrRefuse } from '../with-vendor-timeout';
import { applyCheckState, getNextPollTime, pollIdentityCheck } from './poll-identity-check';

function requireVerifier(context: Context): IdentityVerifier {
  if (!context.identityVerifier) throw new RefusalError(coreRefusals.identityNotSetUp);
  return context.identityVerifier;
}

async function startNewCheck(
  context: Context,
  { userId, name }: { userId: string; name: string },
  client: Client | undefined,
): Promise<StartedIdentityCheck> {
  await consumeQuota(context, context.database, {
    name: 'identityChecksPerDay',
    noun: 'identity checks',
    subjectIds: [userId],
  });
  const returnUrl = buildReturnUrl(context, '/payouts', client);
  const { checkId, url } = await callVendorOrRefuse(
    context,
    requireVerifier(context).startCheck({ userId, name, returnUrl }),
    bookingRefusals.identityUnavailable,
  );
  const check = { userId, checkId, startedAt: context.clock.now().toISOString() };
  await insertIdentityCheck(context.database, {
    ...check,
    checkedName: name,
    nextPollAt: getNextPollTime(context, check),
  });
  // A simultaneous request may have stored its check first, and only that one counts.
  const stored = await getIdentity(context.database, userId);
  if (stored.check?.checkId === checkId) return { status: 'pending', url };
  return startOrContinueCheck(context, userId, client);
}

async function startOrContinueCheck(
  context: Context,
  userId: string,
  client: Client | undefined,
): Promise<StartedIdentityCheck> {
  const verifier = requireVerifier(context);
  const { name, status, check } = await getIdentity(context.database, userId);
  if (status === 'none' || status === 'failed')
    return startNewCheck(context, { userId, name }, client);
  if (status === 'verified' || !check) return { status };

  const state = await callVendorOrRefuse(
    context,
    verifier.getCheck(check.checkId),
    bookingRefusals.identityUnavailable,
  );
  if (state.status === 'pending') return { status, url: state.url ?? undefined };
  await applyCheckState(context, check, state);
  if (state.status === 'expired') return startNewCheck(context, { userId, name }, client);
  return getIdentityStatus(context, userId);
}

export async function startIdentityCheck(
  context: Context,
  userId: string,
  { client, consent }: IdentityStart,
): Promise<StartedIdentityCheck> {
  const { status, url } = await startOrContinueCheck(context, userId, client);
  if (!url || !consent) return { status };
  await saveIdentityConsent(context.database, userId, context.clock.now());
  return { status, url };
}

export async function getIdentityStatus(context: Context, userId: string): Promise<IdentityResult> {
  const verifier = requireVerifier(context);
  let identity = await getIdentity(context.database, userId);
  if (identity.check) {
    await pollIdentityCheck(context, verifier, identity.check);
    identity = await getIdentity(context.database, userId);
  }
  return { status: identity.status };
}

export async function cancelIdentityCheck(
  context: Context,
  userId: string,
): Promise<IdentityResult> {
  // A check that has just passed is kept.
  await getIdentityStatus(context, userId);
  await discardPendingIdentityCheck(context.database, userId);
  return getIdentityStatus(context, userId);
}
