import type { CalendarDate } from '@semestay/contract/core';
import type { ListingStatus } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

export interface BookableListing {
  status: ListingStatus;
  availableFrom: CalendarDate;
  availableTo: CalendarDate;
  priceCents: number;
  depositCents: number;
  unfilledSpotCount: number;
  timeZone: string;
}

export async function findListingProviderId(
  database: Queryable,
  listingId: string,
): Promise<string | undefined> {
  const listing = await database.queryOptionalRow<{ providerId: string }>(
    'SELECT provider_id FROM listings WHERE id = $1',
    [listingId],
  );
  return listing?.providerId;
}

/** The lock serializes the listing's requests with each other and with its edits. */
export function lockBookableListing(
  transaction: Queryable,
  listingId: string,
): Promise<BookableListing | undefined> {
  return transaction.queryOptionalRow(
    `SELECT status, available_from, available_to, price_cents, deposit_cents,
            spots_total - spots_filled AS unfilled_spot_count,
            (SELECT time_zone FROM cities WHERE id = city_id) AS time_zone
     FROM listings
     WHERE id = $1 AND status <> 'draft' AND taken_down_at IS NULL
     FOR NO KEY UPDATE`,
    [listingId],
  );
}

export async function hasLiveBooking(
  transaction: Queryable,
  listingId: string,
  tenantIds: string[],
): Promise<boolean> {
  const rowCount = await transaction.execute(
    'SELECT FROM bookings WHERE listing_id = $1 AND tenant_id = ANY ($2) AND is_live',
    [listingId, tenantIds],
  );
  return rowCount > 0;
}
