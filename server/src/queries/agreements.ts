import type { Agreement, AgreementTerms, BookingRole } from '@semestay/contract/bookings';
import type { LandlordConsent, RoomType } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

/** What the agreement's text takes from the parties and the listing. */
export interface AgreementSource {
  tenantName: string;
  providerName: string;
  address: string;
  countryCode: string;
  roomType: RoomType;
  utilitiesIncluded: boolean;
  houseRules: string;
  landlordConsent: LandlordConsent;
  builtBefore1978: boolean | null;
}

export function selectAgreementSource(
  transaction: Queryable,
  bookingId: string,
): Promise<AgreementSource> {
  return transaction.queryRow(
    `SELECT tenant.name AS tenant_name, provider.name AS provider_name,
            concat_ws(', ', listing.address_line, nullif(listing.unit, ''),
                      concat_ws(' ', city.label, nullif(listing.zip, ''))) AS address,
            city.country_code, listing.room_type, listing.utilities_included, listing.house_rules,
            listing.landlord_consent, listing.built_before_1978
     FROM bookings booking
     JOIN users tenant ON tenant.id = booking.tenant_id
     JOIN users provider ON provider.id = booking.provider_id
     JOIN listings listing ON listing.id = booking.listing_id
     JOIN cities city ON city.id = listing.city_id
     WHERE booking.id = $1`,
    [bookingId],
  );
}

export async function insertAgreement(
  transaction: Queryable,
  bookingId: string,
  terms: AgreementTerms,
  bodyText: string,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO agreements (booking_id, terms, body_text, body_sha256)
     VALUES ($1, $2, $3, encode(sha256(convert_to($3, 'UTF8')), 'hex'))`,
    [bookingId, terms, bodyText],
  );
}

export async function saveSignature(
  transaction: Queryable,
  bookingId: string,
  signature: { role: BookingRole; typedName: string },
  now: Date,
): Promise<void> {
  await transaction.execute(
    signature.role === 'tenant'
      ? 'UPDATE agreements SET tenant_signed_name = $2, tenant_signed_at = $3 WHERE booking_id = $1'
      : 'UPDATE agreements SET provider_signed_name = $2, provider_signed_at = $3 WHERE booking_id = $1',
    [bookingId, signature.typedName, now],
  );
}

export function findAgreement(
  database: Queryable,
  userId: string,
  bookingId: string,
): Promise<Agreement | undefined> {
  return database.queryOptionalRow(
    `SELECT agreement.id, booking_id, tenant_id, provider_id, terms, body_text, body_sha256,
            tenant_signed_name, tenant_signed_at, provider_signed_name, provider_signed_at, locked
     FROM agreements agreement JOIN bookings booking ON booking.id = agreement.booking_id
     WHERE booking_id = $2 AND $1 IN (tenant_id, provider_id)`,
    [userId, bookingId],
  );
}
