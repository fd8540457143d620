import type { DateRange } from '@semestay/contract/core';
import type { TeamListing } from '@semestay/contract/teams';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';

export interface TeamListingRow extends Omit<TeamListing, 'photoUrl' | 'openDates'> {
  freeDates: DateRange[];
  timeZone: string;
  coverPhotoId: string | null;
  savedAt: string;
}

/** The published listings that both members of an active team saved, as `userId` last saved them. */
export function selectTeamListings(
  database: Queryable,
  teamId: string,
  userId: string,
  beforeKey: TimeAndIdKey,
  rowCount: number,
): Promise<TeamListingRow[]> {
  return database.queryRows(
    `SELECT listings.id, listings.title, cities.label AS city, listings.price_cents,
            listings.spots_total,
            cities.country_code, listings.available_from, listings.available_to,
            listings.free_dates, cities.time_zone,
            listings.spots_total - listings.spots_reserved - listings.spots_filled AS spots_open,
            (SELECT id FROM bookings
             WHERE listing_id = listings.id AND tenant_id = $2 AND is_live) AS my_booking_id,
            listings.photo_ids[1] AS cover_photo_id, own_swipe.created_at AS saved_at
     FROM team_memberships membership
     JOIN swipes own_swipe ON own_swipe.user_id = membership.user_id
       AND own_swipe.target_type = 'listing' AND own_swipe.direction = 'like'
       -- As a join, this lets the planner read everyone who saved each listing.
       AND (SELECT direction = 'like' FROM swipes
            WHERE user_id = membership.teammate_id AND target_id = own_swipe.target_id)
     JOIN listings ON listings.id = own_swipe.target_id AND listings.status IN ('active', 'filled')
     JOIN cities ON cities.id = listings.city_id
     WHERE membership.id = $1 AND membership.user_id = $2 AND membership.status = 'active'
       AND (own_swipe.created_at, own_swipe.target_id) < ($3, $4)
       AND NOT EXISTS (
         SELECT FROM blocked_pairs
         WHERE user_id = listings.provider_id AND other_user_id IN ($2, membership.teammate_id)
       )
     ORDER BY own_swipe.created_at DESC, own_swipe.target_id DESC
     LIMIT $5`,
    [teamId, userId, ...beforeKey, rowCount],
  );
}
