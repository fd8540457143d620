import { addMinutes } from 'date-fns/addMinutes';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { Context } from '../../../context';
import type { IdentityCheckState, IdentityVerifier } from '../../../ports/identity-verifier';
import { selectPaidBookings } from '../../../queries/booking-reads';
import {
  deleteIdentityCheck,
  listDueIdentityChecks,
  postponeIdentityCheck,
  saveIdentityResult,
  type IdentityCheck,
} from '../../../queries/identity-checks';
import { notifyUser } from '../../alerts/notify-user';
import { advanceBookingToNow } from '../steps/advance-booking';
import { withVendorTimeout } from '../with-vendor-timeout';

const alertsByStatus = {
  verified: { title: 'Identity verified', body: 'You can now receive payouts.' },
  failed: {
    title: 'Identity check did not pass',
    body: 'Payouts are held until a check passes. You can start it again.',
  },
  expired: {
    title: 'Identity check expired',
    body: 'It was not finished in time. Payouts are held until a check passes, so start it again.',
  },
};

/** One minute, and one more for each hour of the check's age. */
export function getNextPollTime({ clock }: Context, { startedAt }: IdentityCheck): Date {
  const now = clock.now();
  return addMinutes(now, 1 + Math.max(0, differenceInHours(now, startedAt)));
}

/** Stores the check's result, if it has one, and pays the payouts that were held for it. */
export async function applyCheckState(
  context: Context,
  check: IdentityCheck,
  { status }: IdentityCheckState,
): Promise<void> {
  const { database } = context;
  const { userId, checkId } = check;
  if (status === 'pending') {
    await postponeIdentityCheck(database, userId, getNextPollTime(context, check));
    return;
  }

  await database.runTransaction(async (transaction) => {
    if (!(await saveIdentityResult(transaction, check, status === 'expired' ? 'none' : status)))
      return;
    await notifyUser(context, transaction, {
      ...alertsByStatus[status],
      userId,
      key: `identity:${checkId}`,
      category: 'money',
      path: '/payouts',
      hasDeadlineOrMoney: status !== 'verified',
    });
  });
  // Every paid booking, because a transaction in progress may be about to hold a payout.
  for (const booking of await selectPaidBookings(database, userId)) {
    await advanceBookingToNow(context, booking.id);
  }
  // Last, so that after a crash the sweep polls again and pays what remains.
  await deleteIdentityCheck(database, check);
}

export async function pollIdentityCheck(
  context: Context,
  verifier: IdentityVerifier,
  check: IdentityCheck,
): Promise<void> {
  const { checkId } = check;
  const state = await withVendorTimeout(verifier.getCheck(checkId)).catch(
    (error: unknown): IdentityCheckState => {
      context.logger.warn({ err: error, checkId }, 'Identity verifier gave no status');
      return { status: 'pending', url: null };
    },
  );
  await applyCheckState(context, check, state);
}

/** Resolves pending checks whether or not the app asks for their status. */
export async function sweepIdentityChecks(
  context: Context,
  stopSignal: AbortSignal,
): Promise<void> {
  const { identityVerifier, database, clock } = context;
  if (!identityVerifier) return;
  const runTask = context.vendorTasks.createRunner(stopSignal);
  for (const check of await listDueIdentityChecks(database, clock.now())) {
    await runTask(`identity:${check.checkId}`, () =>
      pollIdentityCheck(context, identityVerifier, check),
    );
  }
}
