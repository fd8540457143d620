import type { Queryable } from '../database/queryable';
import type { ListingValues } from './listings';

const COLUMNS_BY_FIELD: Record<keyof ListingValues, string> = {
  status: 'status',
  title: 'title',
  description: 'description',
  addressLine: 'address_line',
  unit: 'unit',
  zip: 'zip',
  cityId: 'city_id',
  positionSource: 'position_source',
  lat: 'lat',
  lng: 'lng',
  roomType: 'room_type',
  priceCents: 'price_cents',
  depositCents: 'deposit_cents',
  availableFrom: 'available_from',
  availableTo: 'available_to',
  spotsTotal: 'spots_total',
  photoIds: 'photo_ids',
  furnished: 'furnished',
  utilitiesIncluded: 'utilities_included',
  petsAllowed: 'pets_allowed',
  restrictedToGender: 'restricted_to_gender',
  providerLivesHere: 'provider_lives_here',
  amenities: 'amenities',
  houseRules: 'house_rules',
  landlordConsent: 'landlord_consent',
  builtBefore1978: 'built_before_1978',
  letRemainingDates: 'let_remaining_dates',
  neighborhood: 'neighborhood',
  areaRadiusMiles: 'area_radius_miles',
  roomName: 'room_name',
  bedrooms: 'bedrooms',
  bathrooms: 'bathrooms',
  housemateCount: 'housemate_count',
  utilitiesCents: 'utilities_cents',
};

const VALUE_COLUMNS = [...Object.values(COLUMNS_BY_FIELD), 'coarse_lat', 'coarse_lng'];
/** The result of `toRecord` in $1, as a typed row. */
const INPUT_ROW = 'json_populate_record(NULL::listings, $1) AS input';

function qualifyColumns(table: string): string {
  return VALUE_COLUMNS.map((column) => `${table}.${column}`).join(', ');
}

/** The coarse position lies on a grid of 0.01 degrees, about one kilometre. */
function roundToGrid(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

function toRecord(values: ListingValues): Record<string, unknown> {
  const entries = Object.entries(COLUMNS_BY_FIELD).map(([field, column]) => [
    column,
    values[field as keyof ListingValues],
  ]);
  return {
    ...Object.fromEntries(entries),
    coarse_lat: roundToGrid(values.lat),
    coarse_lng: roundToGrid(values.lng),
  };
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
     SELECT ${VALUE_COLUMNS}, $2, $3, $4, $4, CASE WHEN status = 'active' THEN $4::timestamptz END
     FROM ${INPUT_ROW}
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [toRecord(values), providerId, clientId, now],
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
  await transaction.submitStatement(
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
  await database.submitStatement(
    `UPDATE listings
     SET (${VALUE_COLUMNS}) = (${qualifyColumns('input')}),
         updated_at = $3,
         published_at = coalesce(
           listings.published_at, CASE WHEN input.status = 'active' THEN $3::timestamptz END)
     FROM ${INPUT_ROW}
     WHERE listings.id = $2
       AND (${qualifyColumns('listings')}) IS DISTINCT FROM (${qualifyColumns('input')})`,
    [toRecord(values), listingId, now],
  );
}

/** Also waits for, and then keeps out, new requests, threads and messages about the listing. */
export async function lockListingForDeletion(
  transaction: Queryable,
  providerId: string,
  listingId: string,
): Promise<void> {
  const values = [providerId, listingId];
  await transaction.execute(
    'SELECT FROM listings WHERE id = $2 AND provider_id = $1 FOR UPDATE',
    values,
  );
  await transaction.execute(
    'SELECT FROM threads WHERE listing_id = $2 AND $1 IN (user_a, user_b) ORDER BY id FOR UPDATE',
    values,
  );
}

/** The listing must have no bookings, and its threads no messages. */
export async function deleteUnusedListing(
  transaction: Queryable,
  listingId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM threads WHERE listing_id = $1', [listingId]);
  await transaction.execute(
    "DELETE FROM swipes WHERE target_id = $1 AND target_type = 'listing' AND direction = 'like'",
    [listingId],
  );
  await transaction.execute('DELETE FROM listings WHERE id = $1', [listingId]);
}
