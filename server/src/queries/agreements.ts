import type { Agreement, AgreementDraft, BookingRole } from '@semestay/contract/bookings';
import type { LandlordConsent, RoomType } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

/** The listing's terms at the time of the request. */
interface HomeTerms {
  roomType: RoomType;
  roomName?: string | null;
  utilitiesIncluded: boolean;
  houseRules: string;
  landlordConsent: LandlordConsent;
  builtBefore1978: boolean | null;
}

/** What the agreement's text takes from the parties, the listing and the request. */
export interface AgreementSource {
  tenantName: string;
  providerName: string;
  listingTitle: string;
  address: string;
  countryCode: string;
  homeTerms: HomeTerms;
}

export function getAgreementSource(
  transaction: Queryable,
  bookingId: string,
): Promise<AgreementSource> {
  return transaction.queryRow(
    `SELECT tenant.name AS tenant_name, provider.name AS provider_name,
            listing_summary(listing, tenant.id) ->> 'title' AS listing_title,
            concat_ws(', ', listing.address_line, nullif(listing.unit, ''),
                      concat_ws(' ', city.label, nullif(listing.zip, ''))) AS address,
            city.country_code, booking.home_terms
     FROM bookings booking
     JOIN users tenant ON tenant.id = booking.tenant_id
     JOIN users provider ON provider.id = booking.provider_id
     JOIN listings listing ON listing.id = booking.listing_id
     JOIN cities city ON city.id = listing.city_id
     WHERE booking.id = $1`,
    [bookingId],
  );
}

/** Adds the booking's next version, which becomes its current one. */
export async function insertAgreement(
  transaction: Queryable,
  bookingId: string,
  { terms, bodyText, bodySha256 }: AgreementDraft,
  sentAt: Date,
): Promise<void> {
  await transaction.submitStatement(
    `WITH agreement AS (
       INSERT INTO agreements (booking_id, version, terms, body_text, body_sha256, sent_at)
       SELECT $1, count(*) + 1, $2, $3, $4, $5 FROM agreements WHERE booking_id = $1
       RETURNING version
     )
     UPDATE bookings SET agreement_version = agreement.version FROM agreement WHERE id = $1`,
    [bookingId, terms, bodyText, bodySha256, sentAt],
  );
}

export async function deleteUnlockedAgreement(
  transaction: Queryable,
  bookingId: string,
): Promise<void> {
  await transaction.submitStatement('DELETE FROM agreements WHERE booking_id = $1 AND NOT locked', [
    bookingId,
  ]);
}

/** The bookings of `userId` with an agreement, or a proposed one, that may be open for signing. */
export function listBookingsToSign(database: Queryable, userId: string): Promise<{ id: string }[]> {
  return database.queryRows(
    `SELECT booking_id AS id FROM booking_parties party
     WHERE user_id = $1 AND (state = 'accepted' OR EXISTS (
       SELECT FROM booking_proposals WHERE booking_id = party.booking_id AND status = 'open'))`,
    [userId],
  );
}

export async function saveSignature(
  transaction: Queryable,
  bookingId: string,
  signature: { role: BookingRole; typedName: string },
  now: Date,
): Promise<void> {
  await transaction.submitStatement(
    signature.role === 'tenant'
      ? 'UPDATE agreements SET tenant_signed_name = $2, tenant_signed_at = $3 WHERE booking_id = $1 AND NOT locked'
      : 'UPDATE agreements SET provider_signed_name = $2, provider_signed_at = $3 WHERE booking_id = $1 AND NOT locked',
    [bookingId, signature.typedName, now],
  );
}

export function findAgreement(
  database: Queryable,
  userId: string,
  bookingId: string,
  version?: number,
): Promise<Agreement | undefined> {
  return database.queryOptionalRow(
    `SELECT agreement.id, booking_id, tenant_id, provider_id, terms, body_text, body_sha256,
            tenant_signed_name, tenant_signed_at, provider_signed_name, provider_signed_at, locked, version,
            (SELECT sent_at FROM agreements next
             WHERE next.booking_id = booking.id AND next.version = agreement.version + 1) AS replaced_at
     FROM agreements agreement JOIN bookings booking ON booking.id = agreement.booking_id
     WHERE booking_id = $2 AND $1 IN (tenant_id, provider_id) AND version = coalesce($3, agreement_version)`,
    [userId, bookingId, version],
  );
}
