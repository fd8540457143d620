import type { Queryable } from '../database/queryable';

/** Waits for every transaction that is inserting a row for this user, and makes later ones wait. */
export async function lockUserForDeletion(database: Queryable, userId: string): Promise<void> {
  await database.execute('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
}

/** Resolves once every transaction that is writing to a thread of `userId` has ended. */
export async function waitForThreadWriters(database: Queryable, userId: string): Promise<void> {
  await database.execute('SELECT FROM threads WHERE $1 IN (user_a, user_b) ORDER BY id FOR SHARE', [
    userId,
  ]);
}

/** Booking cards stay, as the other party's record. */
export async function eraseMessages(database: Queryable, userId: string): Promise<void> {
  await database.execute(
    `UPDATE messages
     SET kind = 'erased', body = '', photo_id = NULL, listing_id = NULL, safety_notice = NULL,
         card_bodies = NULL
     WHERE sender_id = $1 AND kind <> 'booking'`,
    [userId],
  );
}

/** The rows stay, so that a coming viewing can be cancelled for the other member. */
export async function eraseViewingLocations(database: Queryable, userId: string): Promise<void> {
  await database.execute(
    "UPDATE viewings SET location = '' WHERE $1 IN (proposer_id, invitee_id)",
    [userId],
  );
}

export async function eraseAlerts(database: Queryable, userId: string): Promise<void> {
  await database.execute('DELETE FROM alerts WHERE user_id = $1', [userId]);
  await database.execute('DELETE FROM notification_settings WHERE user_id = $1', [userId]);
}

/** A request's note is a message to the provider, so it is erased with the tenant's account. */
export async function eraseBookingNotes(transaction: Queryable, tenantId: string): Promise<void> {
  await transaction.execute("UPDATE bookings SET note = '' WHERE tenant_id = $1", [tenantId]);
}

export async function eraseUnsignedAgreements(database: Queryable, userId: string): Promise<void> {
  await database.execute(
    `DELETE FROM agreements USING booking_parties AS party
     WHERE party.user_id = $1 AND agreements.booking_id = party.booking_id AND NOT locked`,
    [userId],
  );
}

/** A landlord's answer stays where it belongs to a signed agreement. */
export async function eraseMoveInRecords(database: Queryable, userId: string): Promise<void> {
  await database.execute(
    `WITH own AS (SELECT booking_id FROM booking_parties WHERE user_id = $1), instructions AS (
       DELETE FROM arrival_instructions WHERE booking_id IN (SELECT booking_id FROM own)
     )
     DELETE FROM landlord_requests request
     WHERE booking_id IN (SELECT booking_id FROM own) AND (
       answer IS NULL
       OR NOT EXISTS (SELECT FROM agreements WHERE booking_id = request.booking_id AND locked)
     )`,
    [userId],
  );
}

/** The ratings stay, and still count for the people who were rated. */
export async function eraseReviewTexts(database: Queryable, userId: string): Promise<void> {
  await database.execute("UPDATE reviews SET body = '' WHERE author_id = $1", [userId]);
}

/** Empties a provider's listings. The rows stay, because past bookings refer to them. */
export async function eraseProviderListings(
  database: Queryable,
  providerId: string,
): Promise<void> {
  await database.execute(
    `UPDATE listings
     SET status = 'archived', title = 'Deleted listing', description = '', address_line = '',
         unit = NULL, zip = NULL, house_rules = '', photo_ids = '{}', amenities = '{}',
         neighborhood = NULL, room_name = NULL, bedrooms = NULL, bathrooms = NULL,
         housemate_count = NULL, utilities_cents = NULL, area_radius_miles = NULL, restricted_to_gender = NULL,
         position_source = 'city', lat = cities.lat, lng = cities.lng,
         coarse_lat = cities.lat, coarse_lng = cities.lng
     FROM cities
     WHERE provider_id = $1 AND cities.id = city_id`,
    [providerId],
  );
  await database.execute(
    `UPDATE bookings SET home_terms = get_home_terms(listings)
     FROM listings WHERE listings.id = listing_id AND bookings.provider_id = $1`,
    [providerId],
  );
}

export async function eraseSwipes(database: Queryable, userId: string): Promise<void> {
  await database.execute('DELETE FROM swipes WHERE user_id = $1', [userId]);
  await database.execute('DELETE FROM retracted_swipes WHERE user_id = $1', [userId]);
  await database.execute('DELETE FROM listing_viewers WHERE user_id = $1', [userId]);
}

export async function eraseSavedSearches(database: Queryable, userId: string): Promise<void> {
  await database.execute('DELETE FROM saved_searches WHERE user_id = $1', [userId]);
  await database.execute('DELETE FROM search_digests WHERE user_id = $1', [userId]);
}

export async function eraseMatchesAndTeams(database: Queryable, userId: string): Promise<void> {
  await database.execute('DELETE FROM matches WHERE $1 IN (user_a, user_b)', [userId]);
  await database.execute('DELETE FROM teams WHERE $1 IN (inviter_id, invitee_id)', [userId]);
}

export async function eraseBlocks(database: Queryable, userId: string): Promise<void> {
  await database.execute('DELETE FROM blocks WHERE $1 IN (blocker_id, blocked_id)', [userId]);
}

/** An open report keeps its copy of the content, which support needs to decide it. */
export async function eraseReportedContent(database: Queryable, userId: string): Promise<void> {
  await database.execute(
    `UPDATE reports SET content = '' WHERE reported_user_id = $1 AND closed_at IS NOT NULL`,
    [userId],
  );
}

export async function eraseIdentityChecks(database: Queryable, userId: string): Promise<void> {
  await database.execute('DELETE FROM identity_checks WHERE user_id = $1', [userId]);
}

export async function erasePaymentSettings(database: Queryable, userId: string): Promise<void> {
  await database.execute('DELETE FROM missing_payout_accounts WHERE user_id = $1', [userId]);
}

/** The rows stay, because the tenant's payments refer to them. */
export async function erasePayers(database: Queryable, tenantId: string): Promise<void> {
  await database.execute(
    `WITH erased AS (
       UPDATE payers SET name = 'A payer', email = NULL, payment_customer_id = NULL, covered_cents = 0
       WHERE booking_id IN (SELECT id FROM bookings WHERE tenant_id = $1) RETURNING id, booking_id, name
     )
     UPDATE receipts SET payer = CASE payment.kind WHEN 'charge' THEN erased.name ELSE payer END,
                         recipient = CASE payment.kind WHEN 'refund' THEN erased.name ELSE recipient END
     FROM erased JOIN payments payment ON payment.booking_id = erased.booking_id AND payment.payer_id = erased.id
     WHERE payment_id = payment.id`,
    [tenantId],
  );
}

/** Reads the user's contacts, so it must run before `eraseProfile`. */
export async function eraseChallenges(database: Queryable, userId: string): Promise<void> {
  await database.execute(
    `DELETE FROM challenges USING users
     WHERE users.id = $1 AND (user_id = $1 OR contact IN (email, phone))`,
    [userId],
  );
}

/** The emptied users row stays, because the other party's bookings and threads refer to it. */
export async function eraseProfile(database: Queryable, userId: string, now: Date): Promise<void> {
  await database.execute(
    `UPDATE users
     SET deleted_at = $2, name = 'Deleted account', email = NULL, phone = NULL,
         password_hash = NULL, photo_id = NULL, school = NULL, school_email = NULL,
         confirmed_school = NULL, bio = '', quiz = DEFAULT, looking_for_roommates = false,
         show_quiz_answers = false, quiz_change_times = NULL, gender = NULL,
         roommate_city_id = NULL, roommate_from = NULL, roommate_to = NULL,
         roommate_budget_cents = NULL, id_status = 'none', id_consent_at = NULL,
         payment_customer_id = NULL, payout_account_id = NULL, push_id = NULL, time_zone = NULL
     WHERE id = $1`,
    [userId, now],
  );
}
