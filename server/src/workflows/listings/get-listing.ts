import { coreRefusals } from '@semestay/contract/core';
import { computeHousemateFit } from '@semestay/contract/discovery';
import { isPublishedStatus, type Listing } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import {
  findListing,
  findListingForViewer,
  type ListingRow,
  type ListingViewer,
} from '../../queries/listings';
import { RefusalError, requireFound } from '../../refusal-error';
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
): Promise<Listing> {
  const row = await getVisibleListingRow(context.database, userId, listingId);
  const isOwn = row.provider.id === userId;
  return toListing(context, row, {
    maySeeAddress: isOwn || row.hasSignedLiveBooking,
    liveBookingId: row.liveBookingId,
    housemateFit: row.isBlocked
      ? null
      : isOwn
        ? null
        : computeHousemateFit(row.viewerQuiz, row.housemateQuizzes),
  });
}

/** A listing as a signed-out visitor may see it, or undefined unless it is published. */
export async function findSharedListing(
  context: Context,
  listingId: string,
): Promise<Listing | undefined> {
  const row = await findListing(context.database, listingId);
  if (!row || !isPublishedStatus(row.status)) return undefined;
  return toListing(context, row, { maySeeAddress: false });
}
