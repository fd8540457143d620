import { coreRefusals } from '@semestay/contract/core';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Context } from '../../../context';
import { createSharedLimiter } from '../../../queries/rate-limits';
import { RefusalError } from '../../../refusal-error';
import { hashToken } from '../sessions/session-tokens';
import type { AttemptLimit } from './attempt-limits';

/** Keys are hashed so that the table holds no contact. */
function getStorageKey(limit: AttemptLimit): string {
  return hashToken(limit.key);
}

/**
 * Counts one attempt against every limit, or against none and throws a 429 refusal. Call it before
 * the guarded work, so that simultaneous attempts cannot all pass.
 */
export async function reserveAttempt(context: Context, limits: AttemptLimit[]): Promise<void> {
  for (const [index, limit] of limits.entries()) {
    const usage = await createSharedLimiter(context.database, limit).penalty(getStorageKey(limit));
    if (usage.consumedPoints > limit.maxAttempts) {
      await releaseAttempt(context, limits.slice(0, index + 1));
      const waitMinutes = Math.ceil(usage.msBeforeNext / millisecondsInMinute);
      throw new RefusalError(coreRefusals.rateLimited, {
        message: `Too many tries. Wait ${waitMinutes} min, then try again.`,
      });
    }
  }
}

/** Undoes `reserveAttempt` for an attempt that must not count. */
export async function releaseAttempt(context: Context, limits: AttemptLimit[]): Promise<void> {
  for (const limit of limits) {
    await createSharedLimiter(context.database, limit).reward(getStorageKey(limit));
  }
}

export async function clearAttempts(context: Context, limits: AttemptLimit[]): Promise<void> {
  for (const limit of limits) {
    await createSharedLimiter(context.database, limit).delete(getStorageKey(limit));
  }
}
