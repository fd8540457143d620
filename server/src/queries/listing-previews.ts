import type { DateRange } from '@semestay/contract/core';
import type { ListingPreview, ListingStatus } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';
import { ACCESS_COLUMNS, JOIN_VIEWER_BOOKINGS, type ListingAccess } from './listings';

export interface ListingPreviewRow extends Omit<ListingPreview, 'openDates' | 'photos'> {
  spotsOpen: number;
  freeDates: DateRange[];
  timeZone: string;
  photoIds: string[];
}

const PREVIEW_COLUMNS = `
  room.id, room.title, room.room_name, room.room_type, room.price_cents, room.spots_total,
  room.spots_total - room.spots_filled - room.spots_reserved AS spots_open,
  room.available_from, room.available_to, room.free_dates, room.photo_ids,
  cities.label AS city, cities.country_code, cities.time_zone`;

export function findListingPreview(
  database: Queryable,
  listingId: string,
): Promise<(ListingPreviewRow & { status: ListingStatus }) | undefined> {
  return database.queryOptionalRow(
    `SELECT ${PREVIEW_COLUMNS}, status
     FROM listings room JOIN cities ON cities.id = city_id WHERE room.id = $1`,
    [listingId],
  );
}

/**
 * The provider's other active listings at the address of `listingId`, cheapest first. Each row also
 * holds the viewer's access to `listingId`, so without such a listing there is one with a null `id`.
 */
export function listRoomsAtSameAddress(
  database: Queryable,
  listingId: string,
  viewerId: string,
): Promise<(ListingAccess & (ListingPreviewRow | { id: null }))[]> {
  return database.queryRows(
    `SELECT ${PREVIEW_COLUMNS}, listings.status, ${ACCESS_COLUMNS}
     FROM listings ${JOIN_VIEWER_BOOKINGS}
     JOIN users ON users.id = listings.provider_id AND users.deleted_at IS NULL
     JOIN cities ON cities.id = listings.city_id
     LEFT JOIN listings room ON room.id <> $2 AND room.status = 'active'
       AND (room.provider_id, room.city_id) = (listings.provider_id, listings.city_id)
       -- A subquery is computed once, where a bare call is computed for each room.
       AND to_address_key(room.address_line)
         = (SELECT to_address_key(address_line) FROM listings WHERE id = $2)
     WHERE listings.id = $2
     ORDER BY room.price_cents, room.id`,
    [viewerId, listingId],
  );
}
