import type { CodeDelivery } from '@semestay/contract/accounts';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import type { Queryable } from '../database/queryable';

export type ChallengePurpose = 'sign_up' | 'password_reset' | 'contact_change' | 'school_email';

export interface ChallengeRow {
  id: string;
  purpose: ChallengePurpose;
  contact: string;
  userId: string | null;
  passwordHash: string | null;
  codeHash: string | null;
  attemptCount: number;
  createdAt: string;
}

type ChallengeScope = Pick<ChallengeRow, 'contact' | 'purpose'>;

const CHALLENGE_COLUMNS =
  'id, purpose, contact, user_id, password_hash, code_hash, attempt_count, created_at';

/** Serializes the transactions that issue a challenge for `contact`. */
export async function lockContact(database: Queryable, contact: string): Promise<void> {
  await acquireAdvisoryLock(database, `contact:${contact}`);
}

export async function findLatestChallengeTime(
  database: Queryable,
  scope: ChallengeScope,
): Promise<string | null> {
  const row = await database.queryRow<{ createdAt: string | null }>(
    'SELECT max(created_at) AS created_at FROM challenges WHERE contact = $1 AND purpose = $2',
    [scope.contact, scope.purpose],
  );
  return row.createdAt;
}

export async function insertChallenge(
  database: Queryable,
  challenge: Omit<ChallengeRow, 'attemptCount'>,
): Promise<void> {
  const { id, purpose, contact, userId, passwordHash, codeHash, createdAt } = challenge;
  await database.execute(
    `INSERT INTO challenges (id, purpose, contact, user_id, password_hash, code_hash, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, purpose, contact, userId, passwordHash, codeHash, createdAt],
  );
}

export function findOpenChallenge(
  database: Queryable,
  challengeId: string,
): Promise<ChallengeRow | undefined> {
  return database.queryOptionalRow(
    `SELECT ${CHALLENGE_COLUMNS} FROM challenges WHERE id = $1 AND is_open`,
    [challengeId],
  );
}

export function findChallengeDelivery(
  database: Queryable,
  challengeId: string,
): Promise<(CodeDelivery & Pick<ChallengeRow, 'purpose'>) | undefined> {
  return database.queryOptionalRow(
    'SELECT delivery_status AS status, purpose FROM challenges WHERE id = $1',
    [challengeId],
  );
}

export async function updateDeliveryStatus(
  database: Queryable,
  challengeId: string,
  status: CodeDelivery['status'],
): Promise<void> {
  await database.execute('UPDATE challenges SET delivery_status = $2 WHERE id = $1', [
    challengeId,
    status,
  ]);
}

/** Counts one attempt atomically and returns the challenge with its new `attemptCount`. */
export function incrementAttemptCount(
  database: Queryable,
  challenge: { id: string; purpose: ChallengePurpose; userId?: string },
): Promise<ChallengeRow | undefined> {
  return database.queryOptionalRow(
    `UPDATE challenges SET attempt_count = attempt_count + 1
     WHERE id = $1 AND purpose = $2 AND is_open AND ($3::uuid IS NULL OR user_id = $3)
     RETURNING ${CHALLENGE_COLUMNS}`,
    [challenge.id, challenge.purpose, challenge.userId],
  );
}

/** Returns undefined when the challenge was already closed. */
export function closeChallenge(
  database: Queryable,
  challengeId: string,
): Promise<Pick<ChallengeRow, 'codeHash'> | undefined> {
  return database.queryOptionalRow(
    `UPDATE challenges SET is_open = false, password_hash = NULL WHERE id = $1 AND is_open
     RETURNING code_hash`,
    [challengeId],
  );
}

/**
 * Invalidates the user's outstanding codes. Anyone can request a reset, so those challenges stay
 * open, as they would for a contact with no account.
 */
export async function revokeCodes(database: Queryable, userId: string): Promise<void> {
  await database.execute(
    `UPDATE challenges SET code_hash = NULL, is_open = is_open AND purpose = 'password_reset'
     WHERE user_id = $1`,
    [userId],
  );
}

export async function deleteChallengesBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.execute('DELETE FROM challenges WHERE created_at < $1', [cutoff]);
}
