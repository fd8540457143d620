import { isPublishedStatus, type Listing } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { findListing } from '../../queries/listings';
import { toListing } from './to-listing';

/** A listing as a signed-out visitor may see it, or undefined unless it is published. */
export async function findSharedListing(
  context: Context,
  listingId: string,
): Promise<Listing | undefined> {
  const row = await findListing(context.database, listingId);
  if (!row || !isPublishedStatus(row.status)) return undefined;
  return toListing(context, row, { maySeeAddress: false });
}
