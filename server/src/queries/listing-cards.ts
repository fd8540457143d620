import type { Quiz } from '@semestay/contract/accounts';
import type { DateRange } from '@semestay/contract/core';
import type { ListingCard } from '@semestay/contract/discovery';
import type { ListingStatus } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

/** Each is null when it does not count towards the housemate fit. */
export interface HousemateQuizzes {
  viewerQuiz: Quiz | null;
  providerQuiz: Quiz | null;
  tenantQuizzes: Quiz[] | null;
}

/** The columns of HousemateQuizzes. Each parameter is the SQL name of a row. */
export function buildQuizColumns(listing: string, provider: string, viewer: string): string {
  // The tenants of a single spot follow one another, so they are not housemates.
  const hasTenants = `${listing}.spots_needed > 0 AND ${listing}.spots_total > 1`;
  return `
    CASE WHEN ${listing}.provider_lives_here OR ${hasTenants} THEN to_json(${viewer}.quiz) END AS viewer_quiz,
    CASE WHEN ${listing}.provider_lives_here THEN to_json(${provider}.quiz) END AS provider_quiz,
    CASE WHEN ${hasTenants} THEN to_json(ARRAY(
      SELECT quiz FROM users tenant WHERE tenant.id <> ${viewer}.id AND tenant.id = ANY (ARRAY(
        SELECT tenant_id FROM bookings WHERE listing_id = ${listing}.id AND bookings.spots_filled > 0
      ))
    )) END AS tenant_quizzes`;
}

export interface ListingCardRow
  extends
    Omit<ListingCard, 'photos' | 'openDates' | 'distanceMiles' | 'housemateFit'>,
    HousemateQuizzes {
  photoIds: string[];
  freeDates: DateRange[];
  timeZone: string;
  coarseLat: number;
  coarseLng: number;
}

/** The columns of ListingCardRow, from `viewer`, `listing` and CARD_JOINS. */
export const CARD_COLUMNS = `
  listing.id, listing.provider_id, listing.status, listing.title, listing.room_type,
  listing.price_cents, listing.deposit_cents, listing.available_from, listing.available_to,
  listing.free_dates, listing.spots_total, listing.spots_filled,
  listing.spots_total - listing.spots_filled - listing.spots_reserved AS spots_open,
  listing.furnished, listing.utilities_included, listing.pets_allowed, listing.restricted_to_gender,
  listing.photo_ids, listing.cover_placeholder,
  listing.zip, listing.neighborhood, listing.area_radius_miles,
  listing.position_source, listing.coarse_lat, listing.coarse_lng,
  city.label AS city, city.country_code, city.time_zone,
  user_badges(provider) AS provider_badges,
  ${buildQuizColumns('listing', 'provider', 'viewer')}`;

export const CARD_JOINS = `
  JOIN users provider ON provider.id = listing.provider_id
  JOIN cities city ON city.id = listing.city_id`;

/** Whether `viewer` may see the card of `listing`, which may also be filled or archived. */
export const IS_CARD_VISIBLE = `
  listing.status <> 'draft' AND listing.taken_down_at IS NULL
  AND provider.suspended_at IS NULL AND provider.deleted_at IS NULL
  AND provider.id <> ALL (ARRAY(SELECT other_user_id FROM blocked_pairs WHERE user_id = viewer.id))`;

export function findVisibleListing(
  database: Queryable,
  viewerId: string,
  listingId: string,
): Promise<{ providerId: string; status: ListingStatus; priceCents: number } | undefined> {
  return database.queryOptionalRow(
    `SELECT listing.provider_id, listing.status, listing.price_cents
     FROM users viewer, listings listing JOIN users provider ON provider.id = listing.provider_id
     WHERE viewer.id = $1 AND listing.id = $2 AND ${IS_CARD_VISIBLE}`,
    [viewerId, listingId],
  );
}
