import type { Context } from '../../context';
import type { JobType } from '../../database/job-queue';
import { eraseUserChatData, waitForThreadWriters } from '../../queries/chat-account-data';

export const eraseLateMessagesJob: JobType<{ userId: string }> = { name: 'erase_late_messages' };

/** Storing a message takes no lock on its sender, so one can commit after the account's deletion. */
export async function eraseLateMessages(
  { database }: Context,
  { userId }: { userId: string },
): Promise<void> {
  await waitForThreadWriters(database, userId);
  await eraseUserChatData(database, userId);
}
