import type { Resource } from '@semestay/contract/chat';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { JobType } from '../../../database/job-queue';
import { listContactIds, listListingFollowerIds } from '../../../queries/change-recipients';

/** What two users see of each other depends on whether they are matched, blocked or deleted. */
export const relationshipResources: Resource[] = [
  'people',
  'threads',
  'teams',
  'listings',
  'bookings',
  'alerts',
];

/** Makes the open apps of `userIds` refetch `resources` once `transaction` commits. */
export function publishChange(
  context: Context,
  transaction: Transaction,
  userIds: string[],
  resources: Resource[],
): Promise<void> {
  return context.userEventBus.publishEvents(transaction, [
    { userIds, frame: { event: 'data:changed', data: { resources } } },
  ]);
}

/** Reaches the listing's provider, and everyone who saved it or has a thread about it. */
export async function publishListingChange(
  context: Context,
  transaction: Transaction,
  listingId: string,
): Promise<void> {
  const userIds = await listListingFollowerIds(transaction, listingId);
  await publishChange(context, transaction, userIds, ['listings', 'threads']);
}

/** Reaches everyone who shares a thread with `userId`. */
export async function publishAccountChange(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const userIds = await listContactIds(transaction, userId);
  await publishChange(context, transaction, userIds, relationshipResources);
}

/** A database trigger queues it when support suspends or reinstates `userId`. */
export const publishAccountChangeJob: JobType<{ userId: string }> = {
  name: 'publish_account_change',
};
