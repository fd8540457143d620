import type { Transaction } from '../database/database';

const IS_OWN_BOOKING = 'booking_id IN (SELECT booking_id FROM booking_parties WHERE user_id = $1)';

/**
 * One statement per section; $1 is the user's id. What others decided about the user stays out:
 * their swipes, blocks, reports and reviews.
 */
const statementsBySection = {
  devices: 'SELECT device_name, created_at, last_used_at FROM sessions WHERE user_id = $1',
  messages: `
    SELECT id, thread_id, body, photo_id, sent_at FROM messages
    WHERE sender_id = $1 AND kind <> 'booking'
    ORDER BY sent_at, sequence`,
  photos: 'SELECT id, created_at FROM media WHERE owner_id = $1',
  listings: `
    SELECT listings.id, status, title, description, address_line, unit, zip, cities.label AS city,
           neighborhood, room_name, bedrooms, bathrooms, housemate_count, utilities_cents,
           listings.lat, listings.lng, room_type, price_cents, deposit_cents, available_from,
           available_to, spots_total, let_remaining_dates, photo_ids, furnished, utilities_included, pets_allowed,
           provider_lives_here, amenities, house_rules, landlord_consent, built_before_1978,
           restricted_to_gender, created_at
    FROM listings JOIN cities ON cities.id = city_id WHERE provider_id = $1`,
  openedListings: 'SELECT listing_id FROM listing_viewers WHERE user_id = $1',
  swipes: 'SELECT target_type, target_id, direction, created_at FROM swipes WHERE user_id = $1',
  undoneSwipes: `
    SELECT target_type, target_id, direction, created_at FROM retracted_swipes WHERE user_id = $1`,
  savedSearches: 'SELECT filters, created_at FROM saved_searches WHERE user_id = $1',
  searchEmailSettings: 'SELECT is_enabled FROM search_digests WHERE user_id = $1',
  matches: 'SELECT user_a, user_b, created_at FROM matches WHERE $1 IN (user_a, user_b)',
  teams: `
    SELECT inviter_id, invitee_id, accepted_at, created_at FROM teams
    WHERE $1 IN (inviter_id, invitee_id)`,
  alerts: `
    SELECT resolve_references(title, $1) AS title, resolve_references(body, $1) AS body, is_read,
           created_at
    FROM alerts WHERE user_id = $1`,
  notificationSettings: 'SELECT categories FROM notification_settings WHERE user_id = $1',
  bookings: `
    SELECT id, listing_id, tenant_id, provider_id, note, start_date, end_date, rent_cents,
           deposit_cents, state, move_in_confirmed_at, created_at
    FROM bookings WHERE $1 IN (tenant_id, provider_id)`,
  agreements: `
    SELECT booking_id, body_text, body_sha256, tenant_signed_name, tenant_signed_at,
           provider_signed_name, provider_signed_at
    FROM agreements WHERE locked AND ${IS_OWN_BOOKING}`,
  timeZone: 'SELECT time_zone FROM users WHERE id = $1 AND time_zone IS NOT NULL',
  viewings: `
    SELECT thread_id, proposer_id, kind, location, to_json(times) AS times, status, starts_at, created_at
    FROM viewings WHERE $1 IN (proposer_id, invitee_id)`,
  landlordRequests: `
    SELECT booking_id, email, sent_at, answer - 'tenantName' - 'address' AS answer
    FROM landlord_requests WHERE ${IS_OWN_BOOKING} ORDER BY id`,
  arrivalInstructions: `
    SELECT booking_id, instructions FROM arrival_instructions
    JOIN bookings ON bookings.id = booking_id WHERE provider_id = $1`,
  disputes: `
    SELECT booking_id, reason, details, opened_at, reply, outcome, ruling_note
    FROM disputes WHERE ${IS_OWN_BOOKING}`,
  depositReturns: `
    SELECT booking_id, status, deductions, return_cents, contest_details, ruling_note
    FROM deposit_returns WHERE ${IS_OWN_BOOKING}`,
  payments: `
    SELECT booking_id, purpose, amount_cents, status, instrument_label, created_at FROM payments
    WHERE user_id = $1 AND ${IS_OWN_BOOKING}`,
  proposals: `
    SELECT booking_id, kind, proposed_by, status, start_date, end_date, rent_cents, deposit_cents, created_at
    FROM booking_proposals WHERE ${IS_OWN_BOOKING}`,
  rentPeriods: `
    SELECT booking_id, due_date, end_date, amount_cents, status FROM rent_periods WHERE ${IS_OWN_BOOKING}`,
  receipts: `
    SELECT booking_id, title, receipts.purpose, lines, issued_at
    FROM receipts JOIN payments ON payments.id = payment_id WHERE user_id = $1 AND ${IS_OWN_BOOKING}`,
  payouts: `
    SELECT booking_id, amount_cents, due_date, state, paid_at FROM payouts WHERE provider_id = $1`,
  payers: `
    SELECT booking_id, name, covered_cents, created_at FROM payers
    WHERE booking_id IN (SELECT id FROM bookings WHERE tenant_id = $1)`,
  identityChecks: 'SELECT checked_name FROM identity_checks WHERE user_id = $1',
  identityConsents: 'SELECT id_consent_at FROM users WHERE id = $1 AND id_consent_at IS NOT NULL',
  reviews: 'SELECT subject_id, rating, body, created_at FROM reviews WHERE author_id = $1',
  blocks: 'SELECT blocked_id, created_at FROM blocks WHERE blocker_id = $1',
  reports: `
    SELECT target_type, target_id, reason, details, created_at FROM reports WHERE reporter_id = $1`,
};

/** Other requests wait while a batch is serialized. This many of the longest messages are 100 kB. */
const ROWS_PER_BATCH = 50;

export type ExportSection = keyof typeof statementsBySection;
export type ExportRow = Record<string, unknown>;

export const exportSections = Object.keys(statementsBySection) as ExportSection[];

/** Reads through a cursor, so that one batch is in memory at a time. No batch is empty. */
export async function* readSectionBatches(
  transaction: Transaction,
  section: ExportSection,
  userId: string,
): AsyncGenerator<ExportRow[]> {
  await transaction.execute(
    `DECLARE "${section}" NO SCROLL CURSOR FOR ${statementsBySection[section]}`,
    [userId],
  );
  while (true) {
    const rows = await transaction.queryRows<ExportRow>(
      `FETCH ${ROWS_PER_BATCH} FROM "${section}"`,
    );
    if (rows.length > 0) yield rows;
    if (rows.length < ROWS_PER_BATCH) return;
  }
}
