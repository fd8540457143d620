import type { Context } from '../../context';
import type { JobType } from '../../database/job-queue';
import { listOpenRequests } from '../../queries/listing-spots';
import { publishChange, publishListingChange } from '../alerts/events/publish-change';
import { advanceBookingToNow } from './steps/advance-booking';

/** A database trigger queues it when a listing's status, dates or spots may have changed. */
export const reviewRequestsJob: JobType<{ listingId: string }> = { name: 'review_requests' };

/** Declines the requests that the listing can no longer meet, and updates whom the others await. */
export async function reviewRequests(
  context: Context,
  { listingId }: { listingId: string },
): Promise<void> {
  const requests = await listOpenRequests(context.database, listingId);
  for (const { id } of requests) await advanceBookingToNow(context, id);

  const partyIds = new Set(requests.flatMap(({ tenantId, providerId }) => [tenantId, providerId]));
  await context.database.runTransaction(async (transaction) => {
    await publishChange(context, transaction, [...partyIds], ['bookings']);
    await publishListingChange(context, transaction, listingId);
  });
}
