import type { Quiz } from '@semestay/contract/accounts';
import type { ListingStatus } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

export interface HousematesRow {
  housemates: { id: string; quiz: Quiz }[] | null;
  /** Null when there are no housemates to compare it with. */
  viewerQuiz: Quiz | null;
}

export interface ListingCardRow extends HousematesRow {
  cardJson: string;
  coverPhotoId: string | null;
  hasPosition: boolean;
  /** The straight line to the origin on the unit sphere, or null without an origin. */
  distance: number | null;
}

// Both column lists expect listing_cards as `card` and the viewer's id as $1.
const HOUSEMATE_COLUMNS = `card.housemates,
  CASE WHEN card.housemates IS NOT NULL
    THEN (SELECT to_json(quiz) FROM users WHERE id = $1)
  END AS viewer_quiz`;
export const CARD_COLUMNS = `card.card_json, card.cover_photo_id, card.has_position,
  ${HOUSEMATE_COLUMNS}`;

export function selectHousemates(
  database: Queryable,
  viewerId: string,
  listingId: string,
): Promise<HousematesRow | undefined> {
  return database.queryOptionalRow(
    `SELECT ${HOUSEMATE_COLUMNS} FROM listing_cards card WHERE listing_id = $2`,
    [viewerId, listingId],
  );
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
