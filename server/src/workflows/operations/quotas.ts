import { hash } from 'node:crypto';
import { coreRefusals } from '@semestay/contract/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import {
  decrementQuotaUsage,
  deleteExpiredQuotaUsage,
  incrementQuotaUsage,
  type QuotaUsage,
} from '../../queries/quotas';
import { RefusalError } from '../../refusal-error';

/** Allows `maxCount` uses in the 24 hours from the first one. */
export interface DailyQuota {
  /** What is counted, in the plural and in users' words: "new chats". */
  noun: string;
  maxCount: number;
  /** Whose uses are counted together: the ids of an account, a booking, or a pair of them. */
  subjectIds: string[];
}

function getQuotaKey({ noun, subjectIds }: DailyQuota): string {
  return hash('sha256', [noun, ...subjectIds].join(':'), 'base64url');
}

function recordUse(context: Context, database: Queryable, quota: DailyQuota): Promise<QuotaUsage> {
  return incrementQuotaUsage(database, getQuotaKey(quota), context.clock.now());
}

/** Counts one use, and throws a 429 refusal past the quota. A rollback returns the use. */
export async function consumeQuota(
  context: Context,
  database: Queryable,
  quota: DailyQuota,
): Promise<void> {
  const { usedCount, resetsAt } = await recordUse(context, database, quota);
  if (usedCount <= quota.maxCount) return;
  const wait = formatDistanceStrict(resetsAt, context.clock.now(), { roundingMethod: 'ceil' });
  throw new RefusalError(coreRefusals.quotaExceeded, {
    message: `You have reached the daily limit of ${quota.maxCount} ${quota.noun}. Try again in ${wait}.`,
  });
}

/** Counts one use, and returns false past the quota. For work that is skipped, not refused. */
export async function tryConsumeQuota(
  context: Context,
  database: Queryable,
  quota: DailyQuota,
): Promise<boolean> {
  return (await recordUse(context, database, quota)).usedCount <= quota.maxCount;
}

/** Takes back a use whose work failed through no fault of the user. */
export function releaseQuota(database: Queryable, quota: DailyQuota): Promise<void> {
  return decrementQuotaUsage(database, getQuotaKey(quota));
}

export function purgeExpiredQuotaUsage({ database, clock }: Context): Promise<void> {
  return deleteExpiredQuotaUsage(database, clock.now());
}
