import type { Page } from '@semestay/contract/core';
import type { Origin, SavedListing, SavedListingsQuery } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { extendJsonObject, serializePage, type JsonText } from '../../json-text';
import {
  selectSavedListing,
  selectSavedListings,
  type SavedListingRow,
} from '../../queries/saved-listings';
import { requireFound } from '../../refusal-error';
import { serializeListingCard } from './serialize-listing-card';

function serializeSavedListing(
  context: Context,
  userId: string,
  row: SavedListingRow,
): JsonText<SavedListing> {
  const { savedAt, savedPriceCents } = row;
  return extendJsonObject(serializeListingCard(context, userId, row), { savedAt, savedPriceCents });
}

export async function listSavedListings(
  context: Context,
  userId: string,
  { cursor, limit, ...origin }: SavedListingsQuery,
): Promise<JsonText<Page<SavedListing>>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const rows = await selectSavedListings(context.database, userId, origin, beforeKey, limit + 1);
  return serializePage(
    buildPage(
      rows,
      limit,
      (row) => [row.savedAt, row.listingId],
      (row) => serializeSavedListing(context, userId, row),
    ),
  );
}

export async function getSavedListing(
  context: Context,
  userId: string,
  listingId: string,
  origin: Origin,
): Promise<JsonText<SavedListing>> {
  const row = await selectSavedListing(context.database, userId, origin, listingId);
  return serializeSavedListing(context, userId, requireFound(row));
}
