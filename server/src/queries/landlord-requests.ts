import type { LandlordAnswer } from '@semestay/contract/bookings';
import type { CalendarDate } from '@semestay/contract/core';
import type { LandlordConsent } from '@semestay/contract/listings';
import type { Queryable } from '../database/queryable';

export interface ConsentColumns {
  consentStatement: LandlordConsent;
  /** Oldest first. */
  landlordRequests: {
    email: string;
    sentAt: string;
    expiresAt: string;
    answer: LandlordAnswer | null;
  }[];
}

/** The columns of `ConsentColumns`. They need `bookings booking`. */
export const CONSENT_COLUMNS = `
  booking.home_terms ->> 'landlordConsent' AS consent_statement,
  (SELECT coalesce(json_agg(json_build_object(
     'email', email, 'sentAt', format_instant(sent_at), 'expiresAt', format_instant(expires_at),
     'answer', answer) ORDER BY id), '[]')
   FROM landlord_requests WHERE booking_id = booking.id) AS landlord_requests`;

export function getConsentColumns(database: Queryable, bookingId: string): Promise<ConsentColumns> {
  return database.queryRow(`SELECT ${CONSENT_COLUMNS} FROM bookings booking WHERE id = $1`, [
    bookingId,
  ]);
}

export interface LandlordRequestRow {
  id: number;
  bookingId: string;
  email: string;
  answer: LandlordAnswer | null;
  /** As the provider may see it, since the provider chooses who gets the link. */
  tenantName: string;
  /** The booking's present dates. */
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Finds only a request whose link still works. */
export function findLandlordRequest(
  database: Queryable,
  tokenHash: string,
  now: Date,
): Promise<LandlordRequestRow | undefined> {
  return database.queryOptionalRow(
    `SELECT request.id, booking_id, request.email, answer, start_date, end_date,
            (SELECT user_summary(users, provider_id) ->> 'name' FROM users WHERE id = tenant_id) AS tenant_name
     FROM landlord_requests request
     JOIN bookings booking ON booking.id = booking_id
     JOIN users provider ON provider.id = provider_id
     WHERE token_hash = $1 AND request.expires_at > $2 AND is_live AND provider.suspended_at IS NULL`,
    [tokenHash, now],
  );
}

/** Also revokes the unanswered links that went to other addresses, as after a typing slip. */
export async function insertLandlordRequest(
  transaction: Queryable,
  request: { bookingId: string; email: string; tokenHash: string; sentAt: Date; expiresAt: Date },
): Promise<void> {
  await transaction.execute(
    `WITH revoked AS (
       DELETE FROM landlord_requests WHERE booking_id = $1 AND email <> $2 AND answer IS NULL
     )
     INSERT INTO landlord_requests (booking_id, email, token_hash, sent_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [request.bookingId, request.email, request.tokenHash, request.sentAt, request.expiresAt],
  );
}

/** Also revokes the booking's other unanswered links. */
export async function saveLandlordAnswer(
  transaction: Queryable,
  { id, bookingId }: LandlordRequestRow,
  answer: LandlordAnswer,
): Promise<void> {
  await transaction.execute(
    `WITH revoked AS (
       DELETE FROM landlord_requests WHERE booking_id = $2 AND id <> $1 AND answer IS NULL
     )
     UPDATE landlord_requests SET answer = $3 WHERE id = $1`,
    [id, bookingId, answer],
  );
}

export async function listOwnEmails(database: Queryable, userId: string): Promise<string[]> {
  const { emails } = await database.queryRow<{ emails: string[] }>(
    'SELECT array_remove(ARRAY[email, school_email], NULL) AS emails FROM users WHERE id = $1',
    [userId],
  );
  return emails;
}
