import { limits, type CalendarDate } from '@semestay/contract/core';
import type { Amenity, RoomType } from '@semestay/contract/listings';

export interface SearchArea {
  /** Every listing of this city is in the area, however far from the origin. */
  cityId?: number;
  lat?: number;
  lng?: number;
  radiusMiles?: number;
}

/** One viewer's search. An undefined filter is off. */
export interface ListingSearch extends SearchArea {
  viewerId: string;
  now: Date;
  /** Each date that may be today in some time zone. */
  localDates: CalendarDate[];
  /** For each of `localDates`, the last day of the shortest stay that starts then. */
  earliestEndDates: CalendarDate[];
  /** A PostgreSQL daterange that must be free throughout. */
  dates?: string;
  /** For near fits: a daterange that must not be free throughout. */
  uncoveredDates?: string;
  maxPrice?: number;
  roomTypes: RoomType[];
  minSpots?: number;
  furnished?: boolean;
  utilitiesIncluded?: boolean;
  petsAllowed?: boolean;
  verifiedOnly?: boolean;
  sameGender?: boolean;
  amenities?: Amenity[];
  q?: string;
}

const SEARCH_FIELD_TYPES: Record<keyof ListingSearch, string> = {
  viewerId: 'uuid',
  now: 'timestamptz',
  localDates: 'date[]',
  earliestEndDates: 'date[]',
  cityId: 'integer',
  lat: 'float8',
  lng: 'float8',
  radiusMiles: 'float8',
  dates: 'daterange',
  uncoveredDates: 'daterange',
  maxPrice: 'integer',
  roomTypes: 'room_type[]',
  minSpots: 'integer',
  furnished: 'boolean',
  utilitiesIncluded: 'boolean',
  petsAllowed: 'boolean',
  verifiedOnly: 'boolean',
  sameGender: 'boolean',
  amenities: 'text[]',
  q: 'text',
};

/** A FROM item that reads the JSON object in the SQL expression `json` as one typed row. */
export function declareRecord(name: string, json: string, types: Record<string, string>): string {
  const columns = Object.entries(types).map(([field, type]) => `"${field}" ${type}`);
  return `json_to_record(${json}) AS ${name} (${columns.join(', ')})`;
}

/** The FROM items that the conditions below refer to. `json` is the SQL of a ListingSearch. */
export function declareSearch(json: string): string {
  return `${declareRecord('search', json, SEARCH_FIELD_TYPES)}
    JOIN users viewer ON viewer.id = search."viewerId"
    CROSS JOIN to_earth_point(search.lat, search.lng) AS origin
    CROSS JOIN to_listing_query(search.q) AS searched_words`;
}

/** In the form that `listings_by_room` can test. */
export const FITS_ROOM = `
  listing.room_type = ANY (search."roomTypes")
  AND listing.price_cents <= coalesce(search."maxPrice", ${limits.amountCents})
  AND greatest(listing.spots_total - listing.spots_filled - listing.spots_reserved, 0)
    >= coalesce(search."minSpots", 0)
  AND listing.furnished >= coalesce(search.furnished, false)
  AND listing.utilities_included >= coalesce(search."utilitiesIncluded", false)
  AND listing.pets_allowed >= coalesce(search."petsAllowed", false)
  AND (listing.restricted_to_gender IS NOT NULL) >= coalesce(search."sameGender", false)`;

// A filter that is off is NULL, so its comparison is NULL and coalesce passes it.
export const FITS_FILTERS = `coalesce(
  ${FITS_ROOM}
  AND listing.restricted_to_gender = nullif(viewer.gender, 'nonbinary')
  AND ((listing.restricted_to_gender = viewer.gender) IS TRUE OR NOT search."sameGender")
  AND listing.free_dates @> search.dates
  AND ((listing.city_id = search."cityId") IS TRUE
    OR (listing.earth_point <-> origin) <= search."radiusMiles"),
  true
)`;

/** FITS_FILTERS implies it, but an index tests these bounds sooner. */
const SPANS_DATES = `
  upper(listing.free_dates) >= coalesce(upper(search.dates), '-infinity')
  AND lower(listing.free_dates) <= coalesce(lower(search.dates), 'infinity')`;

/** FITS_FILTERS implies it too, but this reads no listing, so it skips the whole scan. */
const CAN_MATCH_GENDER = `(search."sameGender" IS NOT TRUE OR viewer.gender <> 'nonbinary')`;

// Only a listing in its last bookable days needs its time zone looked up.
const HAS_BOOKABLE_DATES = `(
  upper(listing.free_dates) > ALL (search."earliestEndDates") OR upper(listing.free_dates) > (
    SELECT search."earliestEndDates"[array_position(search."localDates", (search.now AT TIME ZONE time_zone)::date)]
    FROM cities WHERE id = listing.city_id
  )
)`;

const HAS_VISIBLE_PROVIDER = `
  listing.provider_id <> viewer.id
  AND listing.provider_id <> ALL (ARRAY(SELECT other_user_id FROM blocked_pairs WHERE user_id = viewer.id))
  AND (
    SELECT true FROM users WHERE id = listing.provider_id AND (suspended_at IS NOT NULL OR deleted_at IS NOT NULL)
  ) IS NOT TRUE
  AND (search."verifiedOnly" IS NOT TRUE OR (SELECT is_verified FROM users WHERE id = listing.provider_id))`;

/** All of MATCHES_SEARCH that the deck's indexes cover. */
export const MATCHES_INDEXED_FILTERS = `
  listing.status = 'active' AND ${SPANS_DATES} AND ${CAN_MATCH_GENDER} AND ${FITS_FILTERS}
  AND ${HAS_VISIBLE_PROVIDER} AND ${HAS_BOOKABLE_DATES}`;

/** A search's terms are its words and amenities. */
export function buildTermCondition(listing: string): string {
  return `coalesce(${listing}.amenities @> search.amenities AND ${listing}.words @@ searched_words, true)`;
}

/** Whether `listing` is a result of `search`. */
export const MATCHES_SEARCH = `${MATCHES_INDEXED_FILTERS} AND ${buildTermCondition('listing')}`;

export const IS_UNSWIPED = `(
  SELECT true FROM swipes WHERE user_id = viewer.id AND target_id = listing.id
) IS NOT TRUE`;
