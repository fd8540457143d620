import { coreRefusals } from '@semestay/contract/core';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Context } from '../../context';
import { touchSession, type Session } from '../../queries/sessions';
import { RefusalError } from '../../refusal-error';
import { getIdleCutoff } from './get-idle-cutoff';
import { hashToken } from './hash-token';

const TOUCH_INTERVAL_MS = 10 * millisecondsInMinute;

/** Returns the session of `token`, or throws a 401 refusal. */
export async function authenticateToken(
  context: Context,
  token: string | undefined,
): Promise<Session> {
  if (!token) throw new RefusalError(coreRefusals.unauthorized);
  const tokenHash = hashToken(token);
  const now = context.clock.now();

  const cachedSession = context.sessionCache.get(tokenHash);
  if (cachedSession && now.getTime() - Date.parse(cachedSession.lastUsedAt) < TOUCH_INTERVAL_MS) {
    return cachedSession;
  }

  const session = await context.sessionCache.load(() =>
    touchSession(context.database, tokenHash, now, getIdleCutoff(now)),
  );
  if (!session) throw new RefusalError(coreRefusals.unauthorized);
  return session;
}
