import type { Page } from '@semestay/contract/core';
import type { Origin, SavedListing, SavedListingsQuery } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import {
  findSavedListingRow,
  listSavedListingRows,
  type SavedListingRow,
} from '../../queries/saved-listings';
import { requireFound } from '../../refusal-error';
import { toListingCard } from './to-listing-card';

function toSavedListing(context: Context, row: SavedListingRow, origin: Origin): SavedListing {
  const { savedAt, savedPriceCents } = row;
  return { ...toListingCard(context, row, origin), savedAt, savedPriceCents };
}

export async function listSavedListings(
  context: Context,
  userId: string,
  { cursor, limit, ...origin }: SavedListingsQuery,
): Promise<Page<SavedListing>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  return buildPage(
    await listSavedListingRows(context.database, userId, beforeKey, limit + 1),
    limit,
    (row) => [row.savedAt, row.id],
    (row) => toSavedListing(context, row, origin),
  );
}

export async function getSavedListing(
  context: Context,
  userId: string,
  listingId: string,
  origin: Origin,
): Promise<SavedListing> {
  const row = await findSavedListingRow(context.database, userId, listingId);
  return toSavedListing(context, requireFound(row), origin);
}
