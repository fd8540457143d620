import type { Queryable } from '../database/queryable';
import type { ListingValues } from './listings';

// The coarse position lies on a grid of 0.01 degrees, about one kilometre.
const VALUE_COLUMNS = `
  status, title, description, address_line, unit, zip, city_id, position_source, lat, lng,
  room_type, price_cents, deposit_cents, available_from, available_to, spots_total, photo_ids,
  furnished, utilities_included, pets_allowed, provider_lives_here, amenities, house_rules,
  landlord_consent, built_before_1978, let_remaining_dates, coarse_lat, coarse_lng`;

const VALUE_PARAMETERS = `
  $1::listing_status, $2, $3, $4, $5, $6, $7, $8, $9::float8, $10::float8, $11, $12, $13, $14, $15,
  $16, $17, $18, $19, $20, $21, $22, $23, $24, $25, $26,
  round($9::float8 * 100) / 100, round($10::float8 * 100) / 100`;

function toParameters(values: ListingValues): unknown[] {
  return [
    values.status,
    values.title,
    values.description,
    values.addressLine,
    values.unit,
    values.zip,
    values.cityId,
    values.positionSource,
    values.lat,
    values.lng,
    values.roomType,
    values.priceCents,
    values.depositCents,
    values.availableFrom,
    values.availableTo,
    values.spotsTotal,
    values.photoIds,
    values.furnished,
    values.utilitiesIncluded,
    values.petsAllowed,
    values.providerLivesHere,
    values.amenities,
    values.houseRules,
    values.landlordConsent,
    values.builtBefore1978,
    values.letRemainingDates,
  ];
}

/** Returns undefined when the provider already has a listing with this `clientId`. */
export function insertListing(
  database: Queryable,
  values: ListingValues,
  { providerId, clientId, now }: { providerId: string; clientId?: string; now: Date },
): Promise<{ id: string } | undefined> {
  return database.queryOptionalRow(
    `INSERT INTO listings (${VALUE_COLUMNS}, provider_id, client_id, created_at, updated_at,
                           published_at)
     VALUES (${VALUE_PARAMETERS}, $27, $28, $29, $29,
             CASE WHEN $1::listing_status = 'active' THEN $29::timestamptz END)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [...toParameters(values), providerId, clientId, now],
  );
}

export function getListingByClientId(
  database: Queryable,
  providerId: string,
  clientId?: string,
): Promise<{ id: string }> {
  return database.queryRow('SELECT id FROM listings WHERE provider_id = $1 AND client_id = $2', [
    providerId,
    clientId,
  ]);
}

export async function lockOwnListing(
  transaction: Queryable,
  providerId: string,
  listingId: string,
): Promise<void> {
  await transaction.execute(
    'SELECT FROM listings WHERE id = $2 AND provider_id = $1 FOR NO KEY UPDATE',
    [providerId, listingId],
  );
}

/** Writes nothing when no value differs. `published_at` records the first publication only. */
export async function updateListingValues(
  database: Queryable,
  listingId: string,
  values: ListingValues,
  now: Date,
): Promise<void> {
  await database.execute(
    `UPDATE listings
     SET (${VALUE_COLUMNS}) = (${VALUE_PARAMETERS}),
         updated_at = $28,
         published_at = coalesce(
           published_at, CASE WHEN $1::listing_status = 'active' THEN $28::timestamptz END)
     WHERE id = $27 AND (${VALUE_COLUMNS}) IS DISTINCT FROM (${VALUE_PARAMETERS})`,
    [...toParameters(values), listingId, now],
  );
}
