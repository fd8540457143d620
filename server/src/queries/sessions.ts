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
