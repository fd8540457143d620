import type { Position, RoomType } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

const RADIUS_MILES = 5;
const MAX_LISTING_COUNT = 50;
/** A subquery is computed once, where a bare call is computed for each row. */
const ORIGIN = '(SELECT to_earth_point($1, $2))';

interface PriceSearch extends Position {
  cityId: number;
  roomType: RoomType;
  excludedProviderId: string;
  /** The last day of the shortest stay that starts today. */
  earliestEndDate: string;
}

/** The prices of the nearest open listings, lowest first. Those placed only by the city count as farthest. */
export async function listNearbyPrices(
  database: Queryable,
  search: PriceSearch,
): Promise<number[]> {
  const rows = await database.queryRows<{ priceCents: number }>(
    `SELECT price_cents FROM (
       SELECT price_cents FROM (
         SELECT id, earth_point <-> ${ORIGIN} AS distance FROM listing_cells
         WHERE city_radius_miles IS NULL
           AND earth_point <@ cube_enlarge(${ORIGIN}, ${RADIUS_MILES}, 3)
           AND earth_point <-> ${ORIGIN} <= ${RADIUS_MILES}
         UNION ALL
         SELECT id, ${RADIUS_MILES} FROM listing_cells WHERE city_radius_miles IS NOT NULL AND city_id = $3
         ORDER BY distance
       ) cell, LATERAL (
         SELECT price_cents FROM listings
         WHERE cell_id = cell.id AND status = 'active' AND room_type = $4 AND provider_id <> $5
           AND upper(free_dates) > $6 AND (SELECT suspended_at IS NULL FROM users WHERE id = provider_id)
         ORDER BY published_at DESC LIMIT ${MAX_LISTING_COUNT}
       ) listing
       ORDER BY cell.distance LIMIT ${MAX_LISTING_COUNT}
     ) nearest
     ORDER BY price_cents`,
    [
      search.lat,
      search.lng,
      search.cityId,
      search.roomType,
      search.excludedProviderId,
      search.earliestEndDate,
    ],
  );
  return rows.map((row) => row.priceCents);
}
