import { isPublishedStatus, type Listing } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { findListing } from '../../queries/listings';
import { toListing } from './to-listing';

/** Chat apps fetch a link to draw its preview, whether or not anyone opens it. */
const LINK_PREVIEW_AGENT = /bot\b|crawler|spider|facebookexternalhit|^WhatsApp|preview/i;

/** A listing as a signed-out visitor may see it, or undefined unless it is published. */
export async function findSharedListing(
  context: Context,
  listingId: string,
): Promise<Listing | undefined> {
  const row = await findListing(context.database, listingId);
  if (!row || !isPublishedStatus(row.status)) return undefined;
  return toListing(context, row, { maySeeAddress: false });
}

/** As `findSharedListing`, and counts the visit. */
export async function visitSharedListing(
  context: Context,
  listingId: string,
  userAgent = '',
): Promise<Listing | undefined> {
  const listing = await findSharedListing(context, listingId);
  if (listing && !LINK_PREVIEW_AGENT.test(userAgent))
    context.visitBuffer.recordLinkVisit(listingId);
  return listing;
}
