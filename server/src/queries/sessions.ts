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

export type SessionEndCause =
  | 'password_changed'
  | 'contact_changed'
  | 'signed_out_remotely'
  | 'account_deleted'
  | 'suspended'
  | 'idle';

/** Selects all of a user's sessions unless one of the optional ids narrows it. */
export interface SessionEnding {
  userId: string;
  onlySessionId?: string;
  exceptSessionId?: string;
  /** Null when a device signs itself out. */
  cause: SessionEndCause | null;
}

export function deleteSessions(
  database: Queryable,
  { userId, onlySessionId, exceptSessionId, cause }: SessionEnding,
): Promise<{ tokenHash: string }[]> {
  return database.queryRows(
    `WITH deleted AS (
       DELETE FROM sessions
       WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2) AND id IS DISTINCT FROM $3
       RETURNING token_hash, last_used_at
     ), recorded AS (
       INSERT INTO ended_sessions (token_hash, cause, last_used_at)
       SELECT token_hash, $4, last_used_at FROM deleted WHERE $4::text IS NOT NULL
     )
     SELECT token_hash FROM deleted`,
    [userId, onlySessionId, exceptSessionId, cause],
  );
}

export async function deleteIdleSessions(database: Queryable, idleCutoff: Date): Promise<void> {
  await database.execute(
    `WITH deleted AS (
       DELETE FROM sessions WHERE last_used_at <= $1 RETURNING token_hash, last_used_at
     )
     INSERT INTO ended_sessions (token_hash, cause, last_used_at)
     SELECT token_hash, 'idle', last_used_at FROM deleted`,
    [idleCutoff],
  );
}

/** For a token that `touchSession` refused. If its session is still stored, it was idle. */
export function findSessionEnd(
  database: Queryable,
  tokenHash: string,
): Promise<{ cause: SessionEndCause } | undefined> {
  return database.queryOptionalRow(
    `SELECT cause FROM ended_sessions WHERE token_hash = $1
     UNION ALL
     SELECT 'idle' FROM sessions WHERE token_hash = $1`,
    [tokenHash],
  );
}

export async function deleteSessionEnds(database: Queryable, lastUseCutoff: Date): Promise<void> {
  await database.execute('DELETE FROM ended_sessions WHERE last_used_at < $1', [lastUseCutoff]);
}

export async function recordPasswordChange(
  database: Queryable,
  sessionId: string,
  now: Date,
): Promise<void> {
  await database.execute('UPDATE sessions SET password_changed_at = $2 WHERE id = $1', [
    sessionId,
    now,
  ]);
}

/** The password that the session set after `since`. Any later change would have ended the session. */
export function findPasswordChange(
  database: Queryable,
  sessionId: string,
  since: Date,
): Promise<{ passwordHash: string | null } | undefined> {
  return database.queryOptionalRow(
    `SELECT password_hash FROM sessions JOIN users ON users.id = user_id
     WHERE sessions.id = $1 AND password_changed_at > $2`,
    [sessionId, since],
  );
}
