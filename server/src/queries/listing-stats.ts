import type { ListingStats } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

/** The ListingStats of the row `listings`. */
export const LISTING_STATS = `json_build_object(
  'viewerCount', (SELECT count(*) FROM listing_viewers WHERE listing_id = listings.id),
  'linkVisitCount', coalesce((SELECT visit_count FROM listing_link_visits WHERE listing_id = listings.id), 0),
  'saveCount', (SELECT count(*) FROM swipes
                WHERE target_id = listings.id AND target_type = 'listing' AND direction = 'like'),
  'chatCount', (SELECT count(*) FROM threads WHERE listing_id = listings.id AND last_sequence > 0),
  'requestCount', (SELECT count(*) FROM bookings WHERE listing_id = listings.id))`;

export async function getListingStats(
  database: Queryable,
  listingId: string,
): Promise<ListingStats> {
  const { stats } = await database.queryRow<{ stats: ListingStats }>(
    `SELECT ${LISTING_STATS} AS stats FROM listings WHERE id = $1`,
    [listingId],
  );
  return stats;
}

export interface ListingView {
  listingId: string;
  userId: string;
}

/** Skips the listings and accounts that were deleted since the view. */
export async function insertListingViewers(
  database: Queryable,
  views: ListingView[],
): Promise<void> {
  await database.execute(
    `INSERT INTO listing_viewers (listing_id, user_id)
     SELECT listings.id, users.id
     FROM unnest($1::uuid[], $2::uuid[]) AS listing_view (listing_id, user_id)
     JOIN listings ON listings.id = listing_id
     JOIN users ON users.id = user_id AND deleted_at IS NULL
     ORDER BY listings.id, users.id FOR KEY SHARE OF listings, users
     ON CONFLICT DO NOTHING`,
    [views.map((view) => view.listingId), views.map((view) => view.userId)],
  );
}

export async function addLinkVisits(
  database: Queryable,
  countsByListingId: Map<string, number>,
): Promise<void> {
  await database.execute(
    `INSERT INTO listing_link_visits AS stored (listing_id, visit_count)
     SELECT id, visit_count
     FROM unnest($1::uuid[], $2::integer[]) AS visits (id, visit_count) JOIN listings USING (id)
     ORDER BY id FOR KEY SHARE OF listings
     ON CONFLICT (listing_id) DO UPDATE SET visit_count = stored.visit_count + excluded.visit_count`,
    [[...countsByListingId.keys()], [...countsByListingId.values()]],
  );
}
