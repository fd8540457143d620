import { hash } from 'node:crypto';
import { coreRefusals, limits } from '@semestay/contract/core';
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

/** Allows `limits[name]` uses in the 24 hours from the first one. */
interface DailyQuota {
  /** Part of the stored key, so renaming a limit restarts its counts. */
  name: Extract<keyof typeof limits, `${string}PerDay`>;
  /** Replaces `limits[name]` for this subject. */
  maxCount?: number | null;
  /** Whose uses are counted together: the ids of an account, a booking, or a pair of them. */
  subjectIds: string[];
}

export interface UserQuota extends DailyQuota {
  /** What is counted, in the plural and in users' words: "new chats". */
  noun: string;
}

function getQuotaKey({ name, subjectIds }: DailyQuota): string {
  return hash('sha256', [name, ...subjectIds].join(':'), 'base64url');
}

function getMaxCount({ name, maxCount }: DailyQuota): number {
  return maxCount ?? limits[name];
}

function recordUse(context: Context, database: Queryable, quota: DailyQuota): Promise<QuotaUsage> {
  return incrementQuotaUsage(database, getQuotaKey(quota), context.clock.now());
}

/** Counts one use, and throws a 429 refusal past the quota. A rollback returns the use. */
export async function consumeQuota(
  context: Context,
  database: Queryable,
  quota: UserQuota,
): Promise<void> {
  const { usedCount, resetsAt } = await recordUse(context, database, quota);
  if (usedCount <= getMaxCount(quota)) return;
  const wait = formatDistanceStrict(resetsAt, context.clock.now(), { roundingMethod: 'ceil' });
  throw new RefusalError(coreRefusals.quotaExceeded, {
    message: `You have reached the daily limit of ${getMaxCount(quota)} ${quota.noun}. Try again in ${wait}.`,
  });
}

/** Counts one use, and returns false past the quota. For work that is skipped, not refused. */
export async function tryConsumeQuota(
  context: Context,
  database: Queryable,
  quota: DailyQuota,
): Promise<boolean> {
  return (await recordUse(context, database, quota)).usedCount <= getMaxCount(quota);
}

/** Takes back a use whose work failed through no fault of the user. */
export function releaseQuota(database: Queryable, quota: DailyQuota): Promise<void> {
  return decrementQuotaUsage(database, getQuotaKey(quota));
}

export function purgeExpiredQuotaUsage({ database, clock }: Context): Promise<void> {
  return deleteExpiredQuotaUsage(database, clock.now());
}
