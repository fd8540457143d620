import type { Match } from '@semestay/contract/discovery';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import type { UserSummaryRow } from './user-summary-row';

export interface MatchRow extends Omit<Match, 'counterpart' | 'listingId'> {
  counterpart: UserSummaryRow;
}

const SELECT_MATCHES = `
  SELECT matches.id, user_a, user_b, thread_id, matches.created_at,
    user_summary(counterpart) AS counterpart
  FROM matches
  JOIN users counterpart ON counterpart.id = CASE WHEN user_a = $1 THEN user_b ELSE user_a END
  WHERE (user_a = $1 OR user_b = $1) AND counterpart.suspended_at IS NULL
    AND counterpart.id <> ALL (ARRAY(SELECT other_user_id FROM blocked_pairs WHERE user_id = $1))`;

export function selectMatches(
  database: Queryable,
  userId: string,
  beforeKey: TimeAndIdKey,
  rowLimit: number,
): Promise<MatchRow[]> {
  return database.queryRows(
    `${SELECT_MATCHES} AND (matches.created_at, matches.id) < ($2, $3)
     ORDER BY matches.created_at DESC, matches.id DESC
     LIMIT $4`,
    [userId, ...beforeKey, rowLimit],
  );
}

export function selectMatch(
  database: Queryable,
  userId: string,
  counterpartId: string,
): Promise<MatchRow | undefined> {
  return database.queryOptionalRow(
    `${SELECT_MATCHES} AND user_a = least($1, $2) AND user_b = greatest($1, $2)`,
    [userId, counterpartId],
  );
}

/** Unlike `selectMatch`, it also finds a match that a block or a suspension hides. */
export function findStoredMatch(
  database: Queryable,
  memberIds: [string, string],
): Promise<Pick<MatchRow, 'id' | 'threadId'> | undefined> {
  return database.queryOptionalRow(
    'SELECT id, thread_id FROM matches WHERE user_a = $1 AND user_b = $2',
    memberIds.toSorted(),
  );
}

/** Does nothing when the two already have a match. */
export async function insertMatch(
  database: Queryable,
  memberIds: [string, string],
  threadId: string,
  now: Date,
): Promise<void> {
  await database.execute(
    `INSERT INTO matches (user_a, user_b, thread_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [...memberIds.toSorted(), threadId, now],
  );
}

export async function deleteMatch(database: Queryable, matchId: string): Promise<void> {
  await database.execute('DELETE FROM matches WHERE id = $1', [matchId]);
}
