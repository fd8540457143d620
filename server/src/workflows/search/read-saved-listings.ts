import type { Page } from '@semestay/contract/core';
import type {
  ListingCard,
  Origin,
  SavedListing,
  SavedListingsQuery,
} from '@semestay/contract/discovery';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { extendJsonObject, JsonText, serializePage } from '../../json-text';
import {
  selectSavedListing,
  selectSavedListings,
  type SavedListingRow,
} from '../../queries/saved-listings';
import { requireFound } from '../../refusal-error';
import { createCardViewer } from './resolve-listing-search';

function serializeSavedListing(row: SavedListingRow): JsonText<SavedListing> {
  const { cardJson, savedAt, savedPriceCents } = row;
  return extendJsonObject(new JsonText<ListingCard>(cardJson), { savedAt, savedPriceCents });
}

export async function listSavedListings(
  context: Context,
  userId: string,
  { cursor, limit, ...origin }: SavedListingsQuery,
): Promise<JsonText<Page<SavedListing>>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const viewer = createCardViewer(context, userId);
  const rows = await selectSavedListings(context.database, viewer, origin, beforeKey, limit + 1);
  return serializePage(
    buildPage(rows, limit, (row) => [row.savedAt, row.listingId], serializeSavedListing),
  );
}

export async function getSavedListing(
  context: Context,
  userId: string,
  listingId: string,
  origin: Origin,
): Promise<JsonText<SavedListing>> {
  const viewer = createCardViewer(context, userId);
  const row = await selectSavedListing(context.database, viewer, origin, listingId);
  return serializeSavedListing(requireFound(row));
}
