import type { DeviceSession } from '@semestay/contract/accounts';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';

export interface Session {
  id: string;
  userId: string;
  tokenHash: string;
  lastUsedAt: string;
}

export async function insertSession(
  database: Queryable,
  session: { userId: string; tokenHash: string; deviceName: string | null; now: Date },
): Promise<void> {
  await database.execute(
    `INSERT INTO sessions (user_id, token_hash, device_name, created_at, last_used_at)
     VALUES ($1, $2, $3, $4, $4)`,
    [session.userId, session.tokenHash, session.deviceName, session.now],
  );
}

/** Records a use at `now` and returns the session, unless it was last used before `idleCutoff`. */
export function touchSession(
  database: Queryable,
  tokenHash: string,
  now: Date,
  idleCutoff: Date,
): Promise<Session | undefined> {
  return database.queryOptionalRow(
    `UPDATE sessions SET last_used_at = $2
     WHERE token_hash = $1 AND last_used_at > $3
     RETURNING id, user_id, token_hash, last_used_at`,
    [tokenHash, now, idleCutoff],
  );
}

export type DeviceSessionRow = Omit<DeviceSession, 'isCurrent'>;

export function listSessionRows(
  database: Queryable,
  userId: string,
  page: { beforeKey: TimeAndIdKey; rowLimit: number },
): Promise<DeviceSessionRow[]> {
  return database.queryRows(
    `SELECT id, device_name, created_at, last_used_at FROM sessions
     WHERE user_id = $1 AND (created_at, id) < ($2, $3)
     ORDER BY created_at DESC, id DESC LIMIT $4`,
    [userId, ...page.beforeKey, page.rowLimit],
  );
}

/** Selects all of a user's sessions unless one of the optional ids narrows it. */
export interface SessionFilter {
  userId: string;
  onlySessionId?: string;
  exceptSessionId?: string;
}

export function deleteSessions(
  database: Queryable,
  filter: SessionFilter,
): Promise<{ tokenHash: string }[]> {
  return database.queryRows(
    `DELETE FROM sessions
     WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2) AND id IS DISTINCT FROM $3
     RETURNING token_hash`,
    [filter.userId, filter.onlySessionId, filter.exceptSessionId],
  );
}

export async function deleteIdleSessions(database: Queryable, idleCutoff: Date): Promise<void> {
  await database.execute('DELETE FROM sessions WHERE last_used_at <= $1', [idleCutoff]);
}
