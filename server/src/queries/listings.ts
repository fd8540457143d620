import type { DateRange } from '@semestay/contract/core';
import type {
  Amenity,
  LandlordConsent,
  Listing,
  ListingCounts,
  ListingStats,
  ListingStatus,
  RestrictedGender,
  RoomType,
} from '@semestay/contract/listings';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import { buildQuizColumns, type HousemateQuizzes } from './listing-cards';
import { LISTING_STATS } from './listing-stats';
import type { UserSummaryRow } from './user-summary-row';

export interface ListingPosition {
  positionSource: Listing['positionSource'];
  lat: number;
  lng: number;
  areaRadiusMiles: number | null;
  neighborhood: string | null;
}

/** The columns that a provider's input determines. */
export interface ListingValues extends ListingPosition {
  status: ListingStatus;
  title: string;
  description: string;
  addressLine: string;
  unit: string | null;
  zip: string | null;
  cityId: number;
  roomType: RoomType;
  roomName: string | null;
  bedrooms: number | null;
  bathrooms: number | null;
  housemateCount: number | null;
  utilitiesCents: number | null;
  priceCents: number;
  depositCents: number;
  availableFrom: string;
  availableTo: string;
  spotsTotal: number;
  letRemainingDates: boolean;
  photoIds: string[];
  furnished: boolean;
  utilitiesIncluded: boolean;
  petsAllowed: boolean;
  restrictedToGender: RestrictedGender | null;
  providerLivesHere: boolean;
  amenities: Amenity[];
  houseRules: string;
  landlordConsent: LandlordConsent;
  builtBefore1978: boolean | null;
}

export interface ListingRow extends ListingValues {
  id: string;
  provider: UserSummaryRow;
  city: string;
  countryCode: string;
  timeZone: string;
  coarseLat: number;
  coarseLng: number;
  spotsFilled: number;
  spotsReserved: number;
  freeDates: DateRange[];
  coverPlaceholder: string | null;
  isTakenDown: boolean;
  createdAt: string;
  updatedAt: string;
}

/** What decides whether a user may read a listing. */
export interface ListingAccess {
  status: ListingStatus;
  providerId: string;
  liveBookingId: string | null;
  hasStayed: boolean;
  isBlocked: boolean;
}

/** How the reader of a listing is related to it. */
export interface ListingViewer extends ListingAccess, HousemateQuizzes {
  hasSignedLiveBooking: boolean;
}

export interface OwnListingRow extends ListingRow {
  requestCount: number;
  liveBookingCount: number;
  stats: ListingStats;
}

const LISTING_COLUMNS = `
  listings.id, status, title, description, address_line, unit, zip, city_id, position_source,
  neighborhood, area_radius_miles, coarse_lat, coarse_lng,
  room_name, bedrooms, bathrooms, housemate_count, utilities_cents,
  listings.lat, listings.lng, room_type, price_cents, deposit_cents, available_from, available_to,
  spots_total, spots_filled, spots_reserved, let_remaining_dates, free_dates,
  photo_ids, to_json(amenities) AS amenities, cover_placeholder, furnished,
  utilities_included, pets_allowed, restricted_to_gender, provider_lives_here, house_rules, landlord_consent,
  built_before_1978, taken_down_at IS NOT NULL AS is_taken_down, listings.created_at,
  listings.updated_at, cities.label AS city, cities.country_code, cities.time_zone`;

const LISTING_TABLES = `
  listings JOIN cities ON cities.id = city_id JOIN users ON users.id = provider_id`;

/** For the viewer `$1` and the listing `$2`. */
export const JOIN_VIEWER_BOOKINGS = `
  CROSS JOIN (
    SELECT min(id::text) FILTER (WHERE is_live) AS live_booking_id,
           count(*) FILTER (WHERE is_live AND state NOT IN ('requested', 'accepted')) > 0
             AS has_signed_live_booking,
           count(stay_ended_at) > 0 AS has_stayed
    FROM bookings WHERE listing_id = $2 AND tenant_id = $1
  ) AS viewer_bookings`;

/** The columns of `ListingAccess` but `status`. They need `listings` and `JOIN_VIEWER_BOOKINGS`. */
export const ACCESS_COLUMNS = `
  listings.provider_id, live_booking_id, has_stayed,
  EXISTS (SELECT FROM blocked_pairs WHERE user_id = $1 AND other_user_id = listings.provider_id) AS is_blocked`;

export function findListing(
  database: Queryable,
  listingId: string,
): Promise<ListingRow | undefined> {
  return database.queryOptionalRow(
    `SELECT ${LISTING_COLUMNS}, user_summary(users) AS provider
     FROM ${LISTING_TABLES} WHERE listings.id = $1`,
    [listingId],
  );
}

export function findListingForViewer(
  database: Queryable,
  listingId: string,
  viewerId: string,
): Promise<(ListingRow & ListingViewer) | undefined> {
  return database.queryOptionalRow(
    `SELECT ${LISTING_COLUMNS}, ${ACCESS_COLUMNS}, has_signed_live_booking,
            user_summary(users, $1) AS provider, ${buildQuizColumns('listings', 'users', 'viewer')}
     FROM get_visible_listing((SELECT stored FROM listings stored WHERE id = $2), $1) AS ${LISTING_TABLES}
     ${JOIN_VIEWER_BOOKINGS}
     JOIN (SELECT id, quiz FROM users) viewer ON viewer.id = $1
     WHERE users.deleted_at IS NULL`,
    [viewerId, listingId],
  );
}

export function listProviderListings(
  database: Queryable,
  providerId: string,
  { statuses, before, limit }: { statuses: ListingStatus[]; before: TimeAndIdKey; limit: number },
): Promise<OwnListingRow[]> {
  return database.queryRows(
    `SELECT ${LISTING_COLUMNS}, request_count, live_booking_count, ${LISTING_STATS} AS stats,
            (SELECT user_summary(users) FROM users WHERE id = $1) AS provider
     FROM listings JOIN cities ON cities.id = city_id
     CROSS JOIN LATERAL (
       SELECT count(*) FILTER (WHERE state = 'requested' AND awaits_provider) AS request_count,
              count(*) AS live_booking_count
       FROM bookings WHERE listing_id = listings.id AND is_live
     ) AS booking_counts
     WHERE provider_id = $1 AND status = ANY ($2) AND (listings.created_at, listings.id) < ($3, $4)
     ORDER BY listings.created_at DESC, listings.id DESC
     LIMIT $5`,
    [providerId, statuses, ...before, limit],
  );
}

/** Whether two street addresses have the same numbers and differ by at most two letters. */
export async function isSpellingVariant(
  database: Queryable,
  firstAddress: string,
  secondAddress: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    `SELECT FROM to_address_key($1) AS first_key, to_address_key($2) AS second_key
     WHERE ARRAY(SELECT regexp_matches(first_key, '[0-9]+', 'g'))
         = ARRAY(SELECT regexp_matches(second_key, '[0-9]+', 'g'))
       AND least(levenshtein(first_key, second_key), levenshtein(left($1, 255), left($2, 255))) <= 2`,
    [firstAddress, secondAddress],
  );
  return rowCount > 0;
}

export function countProviderListings(
  database: Queryable,
  providerId: string,
): Promise<ListingCounts> {
  return database.queryRow(
    `SELECT count(*) FILTER (WHERE status IN ('active', 'filled')) AS published,
            count(*) FILTER (WHERE status = 'draft') AS draft,
            count(*) FILTER (WHERE status = 'archived') AS archived
     FROM listings WHERE provider_id = $1`,
    [providerId],
  );
}

export async function hasLiveBookings(database: Queryable, listingId: string): Promise<boolean> {
  const rowCount = await database.execute(
    'SELECT FROM bookings WHERE listing_id = $1 AND is_live LIMIT 1',
    [listingId],
  );
  return rowCount > 0;
}
