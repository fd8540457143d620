import type { ListingCard, SavedListing } from '@semestay/contract/discovery';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import { CARD_COLUMNS, CARD_JOINS, IS_CARD_VISIBLE, type ListingCardRow } from './listing-cards';

export type SavedListingRow = ListingCardRow & Omit<SavedListing, keyof ListingCard>;

const SELECT_SAVED_LISTINGS = `
  SELECT ${CARD_COLUMNS}, swipe.created_at AS saved_at, swipe.price_cents AS saved_price_cents,
         listing.bedrooms, listing.bathrooms, listing.housemate_count, listing.utilities_cents
  FROM users viewer
  JOIN swipes swipe ON swipe.user_id = viewer.id
  JOIN listings listing ON listing.id = swipe.target_id ${CARD_JOINS}
  WHERE viewer.id = $1 AND swipe.target_type = 'listing' AND swipe.direction = 'like'
    AND ${IS_CARD_VISIBLE}`;

export function listSavedListingRows(
  database: Queryable,
  userId: string,
  beforeKey: TimeAndIdKey,
  rowLimit: number,
): Promise<SavedListingRow[]> {
  return database.queryRows(
    `${SELECT_SAVED_LISTINGS} AND (swipe.created_at, swipe.target_id) < ($2, $3)
     ORDER BY swipe.created_at DESC, swipe.target_id DESC
     LIMIT $4`,
    [userId, ...beforeKey, rowLimit],
  );
}

export function findSavedListingRow(
  database: Queryable,
  userId: string,
  listingId: string,
): Promise<SavedListingRow | undefined> {
  const values = [userId, listingId];
  return database.queryOptionalRow(`${SELECT_SAVED_LISTINGS} AND swipe.target_id = $2`, values);
}
