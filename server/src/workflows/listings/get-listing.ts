import { coreRefusals, type Page } from '@semestay/contract/core';
import {
  isPublishedStatus,
  listingPreviewSchema,
  type Listing,
  type ListingPreview,
  type ListingQuery,
  type Position,
} from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import {
  findListingForViewer,
  listRoomsAtSameAddress,
  type ListingRow,
  type ListingViewer,
} from '../../queries/listings';
import { RefusalError, requireFound } from '../../refusal-error';
import { findOrigin } from '../places/resolve-city';
import { getHousemateFit } from './get-housemate-fit';
import { toListing } from './to-listing';

/**
 * The provider and tenants with a live booking always see a listing. Unless there is a block,
 * so do past tenants, and anyone while it is published.
 */
export async function getVisibleListingRow(
  database: Queryable,
  userId: string,
  listingId: string,
): Promise<ListingRow & ListingViewer> {
  const row = requireFound(await findListingForViewer(database, listingId, userId));
  const isParty = row.provider.id === userId || row.liveBookingId !== null;
  const isVisible = isParty || (!row.isBlocked && (row.hasStayed || isPublishedStatus(row.status)));
  if (!isVisible) throw new RefusalError(coreRefusals.notFound);
  return row;
}

export async function getListing(
  context: Context,
  userId: string,
  listingId: string,
  origin?: Position,
): Promise<Listing> {
  const row = await getVisibleListingRow(context.database, userId, listingId);
  const isOwn = row.provider.id === userId;
  return toListing(context, row, {
    maySeeAddress: isOwn || row.hasSignedLiveBooking,
    liveBookingId: row.liveBookingId,
    origin,
    housemateFit: row.isBlocked || isOwn ? null : getHousemateFit(row),
  });
}

/** Reads a listing for its detail screen, and counts the reader as having opened it. */
export async function openListing(
  context: Context,
  userId: string,
  listingId: string,
  { purpose, ...originQuery }: ListingQuery,
): Promise<Listing> {
  const listing = await getListing(
    context,
    userId,
    listingId,
    await findOrigin(context.database, originQuery),
  );
  if (listing.providerId !== userId && purpose !== 'preview')
    context.visitBuffer.recordView({ listingId, userId });
  return listing;
}

export async function listOtherRooms(
  context: Context,
  userId: string,
  listingId: string,
): Promise<Page<ListingPreview>> {
  const { isBlocked } = await getVisibleListingRow(context.database, userId, listingId);
  const rows = isBlocked ? [] : await listRoomsAtSameAddress(context.database, listingId);
  const items = rows
    .map((row) => toListing(context, row, { maySeeAddress: false }))
    .filter((room) => room.hasBookableDates)
    .map((room) => listingPreviewSchema.parse(room));
  return { items, nextCursor: null };
}
