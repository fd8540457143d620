import { randomBytes } from 'node:crypto';
import type { Queryable } from '../../database/queryable';
import { insertSession } from '../../queries/sessions';
import { hashToken } from './hash-token';

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: Queryable,
  session: { userId: string; deviceName: string | null; now: Date },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, { ...session, tokenHash: hashToken(token) });
  return token;
}
