import { formatDateRanges, formatListingAmount } from '@semestay/contract/listings';
import type { Context } from '../../../context';
import type { JobType } from '../../../database/job-queue';
import type { ListingSearch } from '../../../queries/listing-search';
import {
  listNearbySavedSearches,
  listNewlyMatchedUserIds,
  queueSearchAlerts,
  type SavedSearchRow,
  type SearchAlertBatch,
} from '../../../queries/search-alerts';
import {
  addListingToDigests,
  findAnnouncedListing,
  type AnnouncedListing,
} from '../../../queries/search-digests';
import { notifyUser } from '../../alerts/notify-user';
import { referToListing } from '../../alerts/text-references';
import { buildListingSearch, getSearchToday } from '../resolve-listing-search';

/** "Sunny room · $950.00 a month · May 15 – Aug 20, 2027" */
export function describeListing(listing: AnnouncedListing): string {
  return [
    listing.title,
    `${formatListingAmount(listing.priceCents, listing.countryCode)} a month`,
    formatDateRanges(listing.freeDates),
  ].join(' · ');
}

export function buildUnexpiredSearches(
  savedSearches: SavedSearchRow[],
  now: Date,
): ListingSearch[] {
  return savedSearches
    .filter(({ filters, city }) => !filters.to || filters.to >= getSearchToday(now, city))
    .map(({ userId, filters, city }) => buildListingSearch(userId, filters, city, now));
}

export const SEARCHES_PER_ALERT_BATCH = 100;

/** A database trigger queues the first batch when a listing changes in a way that filters can tell. */
export const sendSearchAlertsJob: JobType<SearchAlertBatch> = { name: 'send_search_alerts' };

/** Alerts the owners of one batch of saved searches that a listing has come to fit, and queues the next. */
export function sendSearchAlerts(context: Context, batch: SearchAlertBatch): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const listing = await findAnnouncedListing(transaction, batch.listingId);
    if (!listing) return;

    const savedSearches = await listNearbySavedSearches(
      transaction,
      batch,
      SEARCHES_PER_ALERT_BATCH,
    );
    const now = context.clock.now();
    const searches = buildUnexpiredSearches(savedSearches, now).filter(
      (search) => !batch.isNewlyVerified || search.verifiedOnly,
    );
    const key = `search:${listing.id}`;
    const userIds = await listNewlyMatchedUserIds(transaction, searches, batch, key);
    for (const userId of userIds) {
      await notifyUser(context, transaction, {
        userId,
        key,
        category: 'search',
        title: `New place in ${listing.city}`,
        body: describeListing({ ...listing, title: referToListing(listing.id) }),
        path: `/listing/${listing.id}`,
      });
    }
    await addListingToDigests(transaction, listing.id, userIds);

    const lastOfFullBatch = savedSearches[SEARCHES_PER_ALERT_BATCH - 1];
    if (lastOfFullBatch) {
      await queueSearchAlerts(transaction, { ...batch, afterSearchId: lastOfFullBatch.id });
    }
  });
}
