import type { Origin } from '@semestay/contract/discovery';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import type { CardViewer } from './listing-cards';

export interface SavedListingRow {
  cardJson: string;
  listingId: string;
  savedAt: string;
  savedPriceCents: number;
}

const SELECT_SAVED_LISTINGS = `
  SELECT card.listing_id, swipe.created_at AS saved_at, swipe.price_cents AS saved_price_cents,
    render_listing_card(
      card, $1, (SELECT encode_quiz(quiz) FROM users WHERE id = $1),
      (SELECT sphere_point FROM listing_cells WHERE id = card.cell_id)
        <-> (SELECT to_sphere_point($2, $3)),
      $4
    ) AS card_json
  FROM swipes swipe JOIN listing_cards card ON card.listing_id = swipe.target_id
  WHERE swipe.user_id = $1 AND swipe.target_type = 'listing' AND swipe.direction = 'like'
    AND card.provider_id <> ALL (ARRAY(SELECT other_user_id FROM blocked_pairs WHERE user_id = $1))`;

export function selectSavedListings(
  database: Queryable,
  { userId, coverUrlTemplate }: CardViewer,
  { lat, lng }: Origin,
  beforeKey: TimeAndIdKey,
  rowLimit: number,
): Promise<SavedListingRow[]> {
  return database.queryRows(
    `${SELECT_SAVED_LISTINGS} AND (swipe.created_at, swipe.target_id) < ($5, $6)
     ORDER BY swipe.created_at DESC, swipe.target_id DESC
     LIMIT $7`,
    [userId, lat, lng, coverUrlTemplate, ...beforeKey, rowLimit],
  );
}

export function selectSavedListing(
  database: Queryable,
  { userId, coverUrlTemplate }: CardViewer,
  { lat, lng }: Origin,
  listingId: string,
): Promise<SavedListingRow | undefined> {
  const values = [userId, lat, lng, coverUrlTemplate, listingId];
  return database.queryOptionalRow(`${SELECT_SAVED_LISTINGS} AND swipe.target_id = $5`, values);
}
