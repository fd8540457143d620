import { coreRefusals } from '@semestay/contract/core';
import {
  isPublishedStatus,
  type Listing,
  type ListingQuery,
  type Position,
} from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import {
  findListingForViewer,
  type ListingAccess,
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
export function requireVisible<Row extends ListingAccess>(
  optionalRow: Row | undefined,
  userId: string,
): Row {
  const row = requireFound(optionalRow);
  const isParty = row.providerId === userId || row.liveBookingId !== null;
  const isVisible = isParty || (!row.isBlocked && (row.hasStayed || isPublishedStatus(row.status)));
  if (!isVisible) throw new RefusalError(coreRefusals.notFound);
  return row;
}

export async function getVisibleListingRow(
  database: Queryable,
  userId: string,
  listingId: string,
): Promise<ListingRow & ListingViewer> {
  return requireVisible(await findListingForViewer(database, listingId, userId), userId);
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
