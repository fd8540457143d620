import { subHours } from 'date-fns/subHours';
import type { Context } from '../../../context';
import { deleteChallengesBefore } from '../../../queries/challenges';
import { deleteExpiredRateLimits } from '../../../queries/rate-limits';
import { deleteIdleSessions, deleteSessionEnds } from '../../../queries/sessions';
import { getIdleCutoff } from '../sessions/session-tokens';

/** Longer than a code's lifetime, so that an expired code can still be resent. */
const CHALLENGE_RETENTION_HOURS = 24;

/** Counted from a session's last use. */
const SESSION_END_RETENTION_HOURS = 180 * 24;

export async function purgeExpiredAuthRecords({ database, clock }: Context): Promise<void> {
  const now = clock.now();
  await deleteChallengesBefore(database, subHours(now, CHALLENGE_RETENTION_HOURS));
  await deleteIdleSessions(database, getIdleCutoff(now));
  await deleteSessionEnds(database, subHours(now, SESSION_END_RETENTION_HOURS));
  await deleteExpiredRateLimits(database);
}
