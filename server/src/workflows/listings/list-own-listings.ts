import type { Page } from '@semestay/contract/core';
import {
  listingStatusSchema,
  type ListingCounts,
  type ListingGroup,
  type ListingStatus,
  type OwnListing,
  type OwnListingQuery,
} from '@semestay/contract/listings';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { countProviderListings, listProviderListings } from '../../queries/listings';
import { isListingUnused } from './delete-listing';
import { toListing } from './to-listing';

const STATUSES_BY_GROUP: Record<ListingGroup, ListingStatus[]> = {
  published: ['active', 'filled'],
  draft: ['draft'],
  archived: ['archived'],
};

export async function listOwnListings(
  context: Context,
  userId: string,
  { group, cursor, limit }: OwnListingQuery,
): Promise<Page<OwnListing>> {
  const rows = await listProviderListings(context.database, userId, {
    statuses: group ? STATUSES_BY_GROUP[group] : listingStatusSchema.options,
    before: decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY,
    limit: limit + 1,
  });
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) =>
      Object.assign(toListing(context, row, { maySeeAddress: true }), {
        requestCount: row.requestCount,
        liveBookingCount: row.liveBookingCount,
        stats: row.stats,
        isDeletable: !row.isTakenDown && isListingUnused(row.stats),
      }),
  );
}

export function countOwnListings(context: Context, userId: string): Promise<ListingCounts> {
  return countProviderListings(context.database, userId);
}
