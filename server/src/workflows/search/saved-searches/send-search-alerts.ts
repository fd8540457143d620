import { formatDateRange } from '@semestay/contract/core';
import { formatListingAmount } from '@semestay/contract/listings';
import type { Context } from '../../../context';
import type { JobType } from '../../../database/job-queue';
import {
  queueSearchAlerts,
  selectMatchingUserIds,
  type SearchAlertBatch,
} from '../../../queries/saved-searches';
import {
  addListingToDigests,
  selectAnnouncedListing,
  type AnnouncedListing,
} from '../../../queries/search-digests';
import { notifyUser } from '../../alerts/notify-user';
import { referToListing } from '../../alerts/text-references';

/** "Sunny room · $950.00 a month · May 15 – Aug 20, 2027" */
export function describeListing(listing: AnnouncedListing): string {
  return [
    listing.title,
    `${formatListingAmount(listing.priceCents, listing.countryCode)} a month`,
    formatDateRange(listing.availableFrom, listing.availableTo),
  ].join(' · ');
}

export const USERS_PER_ALERT_BATCH = 50;

/** A database trigger queues the first batch when a listing is first published. */
export const sendSearchAlertsJob: JobType<SearchAlertBatch> = { name: 'send_search_alerts' };

/** Alerts one batch of the users whose saved search matches a listing, and queues the next. */
export function sendSearchAlerts(context: Context, batch: SearchAlertBatch): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const listing = await selectAnnouncedListing(transaction, batch.listingId);
    if (!listing) return;

    const now = context.clock.now();
    const userIds = await selectMatchingUserIds(transaction, batch, now, USERS_PER_ALERT_BATCH);
    for (const userId of userIds) {
      await notifyUser(context, transaction, {
        userId,
        key: `search:${listing.id}`,
        category: 'search',
        title: `New place in ${listing.city}`,
        body: describeListing({ ...listing, title: referToListing(listing.id) }),
        path: `/listing/${listing.id}`,
      });
    }
    await addListingToDigests(transaction, listing.id, userIds);

    const lastIdOfFullBatch = userIds[USERS_PER_ALERT_BATCH - 1];
    if (lastIdOfFullBatch) {
      await queueSearchAlerts(transaction, { ...batch, afterUserId: lastIdOfFullBatch });
    }
  });
}
