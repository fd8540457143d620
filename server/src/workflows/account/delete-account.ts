import { accountRefusals, type DeletionBlocker } from '@semestay/contract/accounts';
import { formatDateRange } from '@semestay/contract/core';
import type { Context } from '../../context';
import { enqueueJob } from '../../database/job-queue';
import { eraseUser, lockUserForDeletion } from '../../queries/account-erasure';
import { eraseBookingNotes } from '../../queries/booking-writes';
import { eraseUserChatData } from '../../queries/chat-account-data';
import { eraseProviderListings } from '../../queries/listing-writes';
import { RefusalError } from '../../refusal-error';
import { listActiveBookings } from '../bookings/list-active-bookings';
import { eraseLateMessagesJob } from '../chat/erase-late-messages';
import { eraseUserPhotos } from '../media/erase-photos';
import { confirmPassword } from '../passwords/confirm-password';
import { endSessions } from '../sessions/end-sessions';
import { queueSecurityNotice } from './queue-security-notice';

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

export async function deleteAccount(
  context: Context,
  userId: string,
  password: string,
): Promise<void> {
  const account = await confirmPassword(context, userId, password);

  await context.database.runTransaction(async (transaction) => {
    // A simultaneous booking request either commits before this lock or finds the account deleted.
    await lockUserForDeletion(transaction, userId);
    const activeBookings = await listActiveBookings(transaction, userId);
    if (activeBookings.length > 0) throw createActiveBookingsRefusal(activeBookings);

    await eraseBookingNotes(transaction, userId);
    await eraseProviderListings(transaction, userId);
    await eraseUserChatData(transaction, userId);
    await enqueueJob(transaction, eraseLateMessagesJob, { userId });
    await eraseUser(transaction, userId, context.clock.now());
    await eraseUserPhotos(transaction, userId);
    await endSessions(context, transaction, { userId });
    await queueSecurityNotice(context, transaction, account, 'Your Semestay account was deleted');
  });
}
