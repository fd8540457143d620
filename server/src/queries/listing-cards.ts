import type { ListingStatus } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

/** What the SQL function render_listing_card needs to know about a request. */
export interface CardViewer {
  userId: string;
  now: Date;
  /** The JSON of a cover photo's URL, with `{id}` in place of the photo's id. */
  coverUrlTemplate: string;
}

/** Returns undefined for a listing that is hidden from the viewer. */
export function selectVisibleListing(
  database: Queryable,
  viewerId: string,
  listingId: string,
): Promise<{ providerId: string; status: ListingStatus; priceCents: number } | undefined> {
  return database.queryOptionalRow(
    `SELECT provider_id, status, price_cents FROM listing_cards
     WHERE listing_id = $2
       AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = $1 AND other_user_id = provider_id)`,
    [viewerId, listingId],
  );
}
