import { hash, randomBytes } from 'node:crypto';
import { accountRefusals } from '@semestay/contract/accounts';
import { coreRefusals } from '@semestay/contract/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../../context';
import type { Queryable } from '../../../database/queryable';
import {
  findSessionEnd,
  insertSession,
  touchSession,
  type Session,
  type SessionEndCause,
} from '../../../queries/sessions';
import { selectStoredTokenHashes } from '../../../queries/socket-sessions';
import { RefusalError } from '../../../refusal-error';

export function hashToken(token: string): string {
  return hash('sha256', token);
}

const IDLE_TIMEOUT_HOURS = 30 * 24;

/** A session last used at or before the returned time has ended. */
export function getIdleCutoff(now: Date): Date {
  return subHours(now, IDLE_TIMEOUT_HOURS);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: Queryable,
  session: { userId: string; deviceName: string | null; now: Date },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, { ...session, tokenHash: hashToken(token) });
  return token;
}

const TOUCH_INTERVAL_MS = 10 * millisecondsInMinute;

const messagesByEndCause: Record<Exclude<SessionEndCause, 'account_deleted'>, string> = {
  password_changed:
    'Your password was changed. Sign in with the new one, or reset it if that wasn’t you.',
  contact_changed:
    'Support changed this account’s email or phone number. Sign in with the new one.',
  signed_out_remotely: 'Another of your devices signed this one out.',
  suspended: 'This account is suspended.',
  idle: 'You haven’t used Semestay on this device for 30 days. Please sign in again.',
};

/** Returns the session of `token`, or throws a 401 refusal that says why it ended. */
export async function authenticateToken(
  context: Context,
  token: string | undefined,
): Promise<Session> {
  if (!token) throw new RefusalError(coreRefusals.unauthorized);
  return authenticateTokenHash(context, hashToken(token));
}

export async function authenticateTokenHash(context: Context, tokenHash: string): Promise<Session> {
  const now = context.clock.now();

  const cachedSession = context.sessionCache.get(tokenHash);
  if (cachedSession && now.getTime() - Date.parse(cachedSession.lastUsedAt) < TOUCH_INTERVAL_MS) {
    return cachedSession;
  }

  const session = await context.sessionCache.load(tokenHash, () =>
    touchSession(context.database, tokenHash, now, getIdleCutoff(now)),
  );
  if (session) return session;

  const end = await findSessionEnd(context.database, tokenHash);
  if (end?.cause === 'account_deleted') throw new RefusalError(accountRefusals.accountDeleted);
  throw new RefusalError(coreRefusals.unauthorized, {
    message: end && messagesByEndCause[end.cause],
  });
}

/** Those of `tokenHashes` whose session has not been ended. */
export async function listLiveTokenHashes(
  context: Context,
  tokenHashes: string[],
): Promise<Set<string>> {
  const rows = await selectStoredTokenHashes(context.database, tokenHashes);
  return new Set(rows.map((row) => row.tokenHash));
}
