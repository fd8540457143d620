import type { Origin } from '@semestay/contract/discovery';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import { CARD_COLUMNS, type ListingCardRow } from './listing-cards';

export interface SavedListingRow extends ListingCardRow {
  listingId: string;
  savedAt: string;
  savedPriceCents: number;
}

const SELECT_SAVED_LISTINGS = `
  SELECT ${CARD_COLUMNS}, card.listing_id, swipe.created_at AS saved_at,
    coalesce(swipe.price_cents, card.price_cents) AS saved_price_cents,
    (SELECT sphere_point <-> to_sphere_point($2, $3) FROM listing_cells WHERE id = card.cell_id)
      AS distance
  FROM swipes swipe JOIN listing_cards card ON card.listing_id = swipe.target_id
  WHERE swipe.user_id = $1 AND swipe.target_type = 'listing' AND swipe.direction = 'like'
    AND card.provider_id <> ALL (ARRAY(SELECT other_user_id FROM blocked_pairs WHERE user_id = $1))`;

export function selectSavedListings(
  database: Queryable,
  userId: string,
  { lat, lng }: Origin,
  beforeKey: TimeAndIdKey,
  rowLimit: number,
): Promise<SavedListingRow[]> {
  return database.queryRows(
    `${SELECT_SAVED_LISTINGS} AND (swipe.created_at, swipe.target_id) < ($4, $5)
     ORDER BY swipe.created_at DESC, swipe.target_id DESC
     LIMIT $6`,
    [userId, lat, lng, ...beforeKey, rowLimit],
  );
}

export function selectSavedListing(
  database: Queryable,
  userId: string,
  { lat, lng }: Origin,
  listingId: string,
): Promise<SavedListingRow | undefined> {
  return database.queryOptionalRow(`${SELECT_SAVED_LISTINGS} AND swipe.target_id = $4`, [
    userId,
    lat,
    lng,
    listingId,
  ]);
}
