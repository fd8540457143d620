import type { Queryable } from '../database/queryable';

/** $1 is the user's id. Triggers on `deleted_at` erase discovery data, teams and reviews. */
const erasureStatements = [
  `DELETE FROM challenges USING users
   WHERE users.id = $1 AND (user_id = $1 OR contact IN (email, phone))`,
  'DELETE FROM blocks WHERE $1 IN (blocker_id, blocked_id)',
  'DELETE FROM identity_checks WHERE user_id = $1',
  `DELETE FROM agreements USING booking_parties AS party
   WHERE party.user_id = $1 AND agreements.booking_id = party.booking_id AND NOT locked`,
  `UPDATE reports SET content = '' WHERE reported_user_id = $1 AND closed_at IS NOT NULL`,
];

/** Waits for every transaction that is inserting a row for this user, and makes later ones wait. */
export async function lockUserForDeletion(database: Queryable, userId: string): Promise<void> {
  await database.execute('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
}

/** The emptied users row stays, because the other party's bookings and threads refer to it. */
export async function eraseUser(database: Queryable, userId: string, now: Date): Promise<void> {
  for (const statement of erasureStatements) await database.execute(statement, [userId]);
  await database.execute(
    `UPDATE users
     SET deleted_at = $2, name = 'Deleted account', email = NULL, phone = NULL,
         password_hash = NULL, photo_id = NULL, school = NULL, school_email = NULL,
         confirmed_school = NULL, bio = '', quiz = DEFAULT, looking_for_roommates = false,
         roommate_city_id = NULL, roommate_from = NULL, roommate_to = NULL,
         roommate_budget_cents = NULL, id_status = 'none', payout_account_id = NULL, push_id = NULL
     WHERE id = $1`,
    [userId, now],
  );
}
