import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../../../context';
import type { IdentityCheckStatus, IdentityVerifier } from '../../../ports/identity-verifier';
import { selectPaidBookings } from '../../../queries/booking-reads';
import {
  deleteIdentityCheck,
  postponeIdentityCheck,
  saveIdentityResult,
  selectDueIdentityChecks,
  type IdentityCheckKey,
} from '../../../queries/identity-checks';
import { notifyUser } from '../../alerts/notify-user';
import { advanceBookingToNow } from '../steps/advance-booking';
import { withVendorTimeout } from '../with-vendor-timeout';

const POLL_INTERVAL_MINUTES = 1;

const alertsByStatus = {
  verified: { title: 'Identity verified', body: 'You can now receive payouts.' },
  failed: {
    title: 'Identity check did not pass',
    body: 'Payouts are held until a check passes. You can start it again.',
  },
};

export function getNextPollTime(context: Context): Date {
  return addMinutes(context.clock.now(), POLL_INTERVAL_MINUTES);
}

/** Stores the check's result, if it has one, and pays the payouts that were held for it. */
export async function pollIdentityCheck(
  context: Context,
  verifier: IdentityVerifier,
  check: IdentityCheckKey,
): Promise<void> {
  const { database, logger } = context;
  const { userId, checkId } = check;
  const status = await withVendorTimeout(verifier.getCheckStatus(checkId)).catch(
    (error: unknown): IdentityCheckStatus => {
      logger.warn({ err: error, checkId }, 'Identity verifier gave no status');
      return 'pending';
    },
  );
  if (status === 'pending') {
    await postponeIdentityCheck(database, userId, getNextPollTime(context));
    return;
  }

  await database.runTransaction(async (transaction) => {
    if (!(await saveIdentityResult(transaction, check, status))) return;
    await notifyUser(context, transaction, {
      ...alertsByStatus[status],
      userId,
      key: `identity:${checkId}`,
      category: 'money',
      path: '/payouts',
      hasDeadlineOrMoney: status === 'failed',
    });
  });
  // Every paid booking, because a transaction in progress may be about to hold a payout.
  for (const booking of await selectPaidBookings(database, userId)) {
    await advanceBookingToNow(context, booking.id);
  }
  // Last, so that after a crash the sweep polls again and pays what remains.
  await deleteIdentityCheck(database, check);
}

/** Resolves pending checks whether or not the app asks for their status. */
export async function sweepIdentityChecks(
  context: Context,
  stopSignal: AbortSignal,
): Promise<void> {
  if (!context.identityVerifier) return;
  for (const check of await selectDueIdentityChecks(context.database, context.clock.now())) {
    if (stopSignal.aborted) return;
    // A check that fails stays first in the list, so it must not end the loop.
    await pollIdentityCheck(context, context.identityVerifier, check).catch((error: unknown) => {
      context.logger.error(
        { err: error, checkId: check.checkId },
        'Polling an identity check failed',
      );
    });
  }
}
