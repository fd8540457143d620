import { accountRefusals, type DeletionBlocker } from '@semestay/contract/accounts';
import { formatDateRange } from '@semestay/contract/core';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { enqueueJob, type JobType } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import * as erasure from '../../queries/account-erasure';
import { selectActiveBookings } from '../../queries/booking-reads';
import { RefusalError } from '../../refusal-error';
import { publishAccountChange } from '../alerts/events/publish-change';
import { eraseUserPhotos } from '../media/erase-photos';
import { confirmPassword } from './passwords/confirm-password';
import { queueSecurityNotice } from './queue-security-notice';
import { queueCardRemovals } from './remove-saved-cards';
import { endSessions } from './sessions/manage-sessions';

export const eraseLateMessagesJob: JobType<{ userId: string }> = { name: 'erase_late_messages' };

/** The bookings that block deleting the account: live ones, and those with money still owed. */
export function listActiveBookings(
  database: Queryable,
  userId: string,
): Promise<DeletionBlocker[]> {
  return selectActiveBookings(database, userId);
}

function createActiveBookingsRefusal(bookings: DeletionBlocker[]): RefusalError {
  const { activeBookings } = accountRefusals;
  const bookingNames = bookings.map(
    ({ listingTitle, startDate, endDate }) =>
      `${listingTitle} (${formatDateRange(startDate, endDate)})`,
  );
  return new RefusalError(activeBookings, {
    message: `${activeBookings.message} Still active: ${bookingNames.join('; ')}.`,
  });
}

/** Everything that a deletion erases. Signed agreements and money records stay for the other party. */
async function eraseAccountData(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await erasure.eraseBookingNotes(transaction, userId);
  await erasure.eraseUnsignedAgreements(transaction, userId);
  await erasure.eraseViewingLocations(transaction, userId);
  await erasure.eraseMoveInRecords(transaction, userId);
  await erasure.eraseReviewTexts(transaction, userId);
  await erasure.eraseProviderListings(transaction, userId);
  await erasure.eraseMessages(transaction, userId);
  await erasure.eraseAlerts(transaction, userId);
  await erasure.eraseSwipes(transaction, userId);
  await erasure.eraseSavedSearches(transaction, userId);
  await erasure.eraseMatchesAndTeams(transaction, userId);
  await erasure.eraseBlocks(transaction, userId);
  await erasure.eraseReportedContent(transaction, userId);
  await erasure.eraseIdentityChecks(transaction, userId);
  await queueCardRemovals(transaction, userId);
  await erasure.erasePaymentSettings(transaction, userId);
  await erasure.erasePayers(transaction, userId);
  await erasure.eraseChallenges(transaction, userId);
  await erasure.eraseProfile(transaction, userId, now);
  await eraseUserPhotos(transaction, userId);
}

export async function deleteAccount(
  context: Context,
  userId: string,
  password: string,
): Promise<void> {
  const account = await confirmPassword(context, userId, password);

  await context.database.runTransaction(async (transaction) => {
    // A simultaneous booking request either commits before this lock or finds the account deleted.
    await erasure.lockUserForDeletion(transaction, userId);
    const activeBookings = await listActiveBookings(transaction, userId);
    if (activeBookings.length > 0) throw createActiveBookingsRefusal(activeBookings);

    await eraseAccountData(transaction, userId, context.clock.now());
    await enqueueJob(transaction, eraseLateMessagesJob, { userId });
    await endSessions(context, transaction, { userId, cause: 'account_deleted' });
    await publishAccountChange(context, transaction, userId);
    await queueSecurityNotice(context, transaction, account, 'Your Semestay account was deleted');
  });
}

/** Storing a message takes no lock on its sender, so one can commit after the account's deletion. */
export async function eraseLateMessages(
  { database }: Context,
  { userId }: { userId: string },
): Promise<void> {
  await erasure.waitForThreadWriters(database, userId);
  await erasure.eraseMessages(database, userId);
  await erasure.eraseAlerts(database, userId);
}
