import type { Page } from '@semestay/contract/core';
import type { Origin, SavedListing, SavedListingsQuery } from '@semestay/contract/discovery';
import type { OriginQuery } from '@semestay/contract/listings';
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
import { findOrigin } from '../places/resolve-city';
import { toListingCard } from './to-listing-card';

function toSavedListing(context: Context, row: SavedListingRow, origin: Origin = {}): SavedListing {
  const { savedAt, savedPriceCents, bedrooms, bathrooms, housemateCount, utilitiesCents } = row;
  return Object.assign(toListingCard(context, row, origin), {
    savedAt,
    savedPriceCents,
    bedrooms,
    bathrooms,
    housemateCount,
    utilitiesCents,
  });
}

export async function listSavedListings(
  context: Context,
  userId: string,
  { cursor, limit, ...originQuery }: SavedListingsQuery,
): Promise<Page<SavedListing>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const origin = await findOrigin(context.database, originQuery);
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
  originQuery: OriginQuery,
): Promise<SavedListing> {
  const row = await findSavedListingRow(context.database, userId, listingId);
  return toSavedListing(
    context,
    requireFound(row),
    await findOrigin(context.database, originQuery),
  );
}
