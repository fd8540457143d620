import type { User } from '@semestay/contract/accounts';
import type { Queryable } from '../database/queryable';

export interface UserRow extends Omit<
  User,
  'photoUrl' | 'authSubject' | 'quizChangesLeft' | 'nextQuizChangeAt'
> {
  /** Oldest first. Null until a completed quiz is first replaced. */
  quizChangeTimes: string[] | null;
  photoId: string | null;
  roommateCityId: number | null;
}

export function findUser(database: Queryable, userId: string): Promise<UserRow | undefined> {
  return database.queryOptionalRow(
    `SELECT users.id, email, phone, users.name, photo_id, school, school_email, bio, quiz,
            user_badges(users) AS badges, looking_for_roommates, roommate_city_id,
            cities.label AS roommate_city, roommate_from, roommate_to, roommate_budget_cents,
            id_status, payout_account_id, push_id, onboarded_at, created_at,
            gender, show_quiz_answers, to_json(quiz_change_times) AS quiz_change_times
     FROM users LEFT JOIN cities ON cities.id = roommate_city_id
     WHERE users.id = $1 AND deleted_at IS NULL`,
    [userId],
  );
}

/** Returns the new id, or undefined when the contact already has an account. */
export async function insertUser(
  database: Queryable,
  user: { email?: string; phone?: string; passwordHash: string | null; now: Date },
): Promise<string | undefined> {
  const row = await database.queryOptionalRow<{ id: string }>(
    `INSERT INTO users (email, phone, password_hash, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING id`,
    [user.email, user.phone, user.passwordHash, user.now],
  );
  return row?.id;
}

export async function updateUserProfile(database: Queryable, user: UserRow): Promise<void> {
  await database.execute(
    `UPDATE users
     SET name = $2, photo_id = $3, school = nullif($4, ''), bio = $5, quiz = $6,
         looking_for_roommates = $7, roommate_city_id = $8, roommate_from = $9, roommate_to = $10,
         roommate_budget_cents = $11, id_status = $12,
         show_quiz_answers = $13, quiz_change_times = $14, gender = $15
     WHERE id = $1`,
    [
      user.id,
      user.name,
      user.photoId,
      user.school,
      user.bio,
      user.quiz,
      user.lookingForRoommates,
      user.roommateCityId,
      user.roommateFrom,
      user.roommateTo,
      user.roommateBudgetCents,
      user.idStatus,
      user.showQuizAnswers,
      user.quizChangeTimes,
      user.gender,
    ],
  );
}

export async function recordOnboarding(
  database: Queryable,
  userId: string,
  onboardedAt: string,
): Promise<void> {
  await database.execute(
    'UPDATE users SET onboarded_at = $2 WHERE id = $1 AND onboarded_at IS NULL',
    [userId, onboardedAt],
  );
}

export async function updateSchoolEmail(
  database: Queryable,
  userId: string,
  school: { email: string; name: string } | null,
): Promise<void> {
  await database.execute(
    `UPDATE users SET school_email = $2, confirmed_school = $3, school = coalesce(school, left($3, 120))
     WHERE id = $1`,
    [userId, school?.email, school?.name],
  );
}

/** Locks the undeleted users among `userIds` against deletion and returns their count. */
export function lockUsersAgainstDeletion(database: Queryable, userIds: string[]): Promise<number> {
  return database.execute(
    'SELECT FROM users WHERE id = ANY($1) AND deleted_at IS NULL ORDER BY id FOR KEY SHARE',
    [userIds],
  );
}
