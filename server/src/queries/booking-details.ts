import type {
  ArrivalInstructions,
  Booking,
  BookingMoney,
  BookingRole,
  DepositReturn,
  Dispute,
  LatestCharge,
  Receipt,
  TimelineEntry,
} from '@semestay/contract/bookings';
import type { Queryable } from '../database/queryable';
import { ARRIVAL_COLUMN } from './arrival-instructions';
import { MONEY_COLUMN } from './booking-facts';
import type { PhotoPurpose } from './booking-photos';
import {
  IS_READER_BLOCKED,
  SUMMARY_COLUMNS,
  SUMMARY_JOINS,
  type BookingSummaryRow,
} from './booking-reads';
import { CONSENT_COLUMNS, type ConsentColumns } from './landlord-requests';
import { HAS_PAYER_LINK_COLUMN, RENT_COVER_COLUMN, type RentCover } from './payers';
import { LATEST_CHARGE_COLUMN } from './payment-progress';
import { RECEIPTS_COLUMN } from './receipts';
import { RENT_PERIODS_COLUMN } from './rent-periods';
import { OTHER_STAY_COLUMN, type OtherStayRow } from './split-stays';

interface BookingPhotoRow {
  id: number;
  purpose: PhotoPurpose;
  addedBy: BookingRole;
  mediaId: string;
  at: string;
}

interface DisputeRow extends Omit<Dispute, 'photos' | 'reply'> {
  reply: { details: string; at: string } | null;
}

/** The part of a booking that a payer's page needs too. */
export interface BookingTermsRow extends BookingSummaryRow, ConsentColumns {
  address: string | null;
  rentCover: RentCover | null;
}

export interface BookingDetailRow extends BookingTermsRow {
  arrivalInstructions: ArrivalInstructions | null;
  chatStatus: Booking['chatStatus'];
  overlappingStay: Booking['overlappingStay'];
  money: BookingMoney;
  timeline: TimelineEntry[];
  receipts: Receipt[];
  latestCharge: LatestCharge | null;
  reversedCents: number;
  hasPayerLink: boolean;
  photos: BookingPhotoRow[];
  otherStay: OtherStayRow | null;
  dispute: DisputeRow | null;
  depositReturn: DepositReturn | null;
}

const TERMS_COLUMNS = `${SUMMARY_COLUMNS}, ${RENT_PERIODS_COLUMN}, ${CONSENT_COLUMNS}, ${RENT_COVER_COLUMN},
  CASE WHEN agreement.locked THEN agreement.terms ->> 'address' END AS address`;

const FROM_OWN_BOOKING = `
  FROM bookings booking ${SUMMARY_JOINS}
  WHERE booking.id = $2 AND $1 IN (booking.tenant_id, booking.provider_id)`;

const SELECT_BOOKING_TERMS = `SELECT ${TERMS_COLUMNS} ${FROM_OWN_BOOKING}`;

export function getBookingTerms(
  database: Queryable,
  userId: string,
  bookingId: string,
): Promise<BookingTermsRow> {
  return database.queryRow(SELECT_BOOKING_TERMS, [userId, bookingId]);
}

const SELECT_BOOKING_DETAIL = `
  SELECT ${TERMS_COLUMNS}, ${MONEY_COLUMN}, ${RECEIPTS_COLUMN}, ${LATEST_CHARGE_COLUMN},
    (SELECT coalesce(sum(amount_cents), 0) FROM payment_reversals
     WHERE booking_id = booking.id AND resolved_at IS NULL) AS reversed_cents,
    ${HAS_PAYER_LINK_COLUMN}, ${ARRIVAL_COLUMN},
    CASE
      WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = counterpart.id) THEN 'blocked'
      WHEN ${IS_READER_BLOCKED}
        OR counterpart.deleted_at IS NOT NULL OR counterpart.suspended_at IS NOT NULL THEN 'closed'
      ELSE 'open'
    END AS chat_status,
    (SELECT json_build_object(
       'id', stay.id, 'listingTitle', listing_summary(listings, $1) ->> 'title',
       'startDate', start_date, 'endDate', end_date)
     FROM bookings stay JOIN listings ON listings.id = stay.listing_id
     WHERE booking.tenant_id = $1 AND booking.spots_reserved > 0
       AND stay.tenant_id = $1 AND stay.spots_filled > 0
       AND stay.start_date <= booking.end_date AND booking.start_date <= stay.end_date
     ORDER BY start_date LIMIT 1) AS overlapping_stay,
    (SELECT coalesce(json_agg(json_build_object(
       'id', id, 'title', resolve_references(title, $1), 'text', resolve_references(text, $1),
       'at', format_instant(created_at)) ORDER BY id), '[]')
     FROM booking_events, LATERAL (
       VALUES (booking.tenant_id, tenant_title, tenant_text),
              (booking.provider_id, provider_title, provider_text)
     ) wording (reader_id, title, text)
     WHERE booking_id = booking.id AND reader_id = $1 AND title IS NOT NULL) AS timeline,
    (SELECT coalesce(json_agg(json_build_object(
       'id', photo.id, 'purpose', purpose, 'addedBy', added_by, 'mediaId', media_id,
       'at', format_instant(photo.created_at)) ORDER BY photo.id), '[]')
     FROM booking_photos photo JOIN media ON media.id = photo.media_id
     WHERE booking_id = booking.id) AS photos,
    ${OTHER_STAY_COLUMN},
    (SELECT json_build_object(
       'reason', reason, 'details', details, 'openedAt', format_instant(opened_at),
       'reply', CASE WHEN reply IS NOT NULL THEN json_build_object(
         'details', reply, 'at', format_instant(replied_at)) END,
       'ruling', CASE WHEN outcome IS NOT NULL THEN json_build_object(
         'outcome', outcome, 'note', ruling_note, 'at', format_instant(ruled_at)) END)
     FROM disputes WHERE booking_id = booking.id) AS dispute,
    CASE WHEN deposit.status IS NOT NULL THEN json_build_object(
      'status', deposit.status, 'deductions', deposit.deductions,
      'returnCents', deposit.return_cents, 'contestDetails', deposit.contest_details,
      'chargedCents', (SELECT coalesce(sum(amount_cents), 0) FROM payments
                       WHERE booking_id = booking.id AND purpose = 'deposit_charge' AND status = 'succeeded'),
      'rulingNote', deposit.ruling_note, 'hasChargeFailed', deposit.has_charge_failed)
    END AS deposit_return
  ${FROM_OWN_BOOKING}`;

export function findBookingDetail(
  database: Queryable,
  userId: string,
  bookingId: string,
): Promise<BookingDetailRow | undefined> {
  return database.queryOptionalRow(SELECT_BOOKING_DETAIL, [userId, bookingId]);
}
