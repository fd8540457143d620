import type { Queryable } from '../database/queryable';

export interface QuotaUsage {
  usedCount: number;
  resetsAt: string;
}

/** Adds one use to the 24-hour window of `key`, and starts a window at `now` if none is open. */
export function incrementQuotaUsage(
  database: Queryable,
  key: string,
  now: Date,
): Promise<QuotaUsage> {
  return database.queryRow(
    `INSERT INTO quota_usage AS stored (key, used_count, resets_at)
     VALUES ($1, 1, $2::timestamptz + interval '24 hours')
     ON CONFLICT (key) DO UPDATE SET
       used_count = CASE WHEN stored.resets_at > $2 THEN stored.used_count + 1 ELSE 1 END,
       resets_at = CASE WHEN stored.resets_at > $2 THEN stored.resets_at ELSE excluded.resets_at END
     RETURNING used_count, resets_at`,
    [key, now],
  );
}

export async function decrementQuotaUsage(database: Queryable, key: string): Promise<void> {
  await database.execute('UPDATE quota_usage SET used_count = used_count - 1 WHERE key = $1', [
    key,
  ]);
}

export async function deleteExpiredQuotaUsage(database: Queryable, now: Date): Promise<void> {
  await database.execute(
    `DELETE FROM quota_usage
     WHERE key IN (SELECT key FROM quota_usage WHERE resets_at <= $1 FOR UPDATE SKIP LOCKED)`,
    [now],
  );
}

/** What support has set for the account. Null stands for the default. */
interface ListingQuotaOverrides {
  dailyListingQuota: number | null;
  activeListingQuota: number | null;
}

/** Serializes the quota checks of one provider until `transaction` ends. */
export function lockListingQuotas(
  transaction: Queryable,
  providerId: string,
): Promise<ListingQuotaOverrides> {
  return transaction.queryRow(
    `SELECT daily_listing_quota, active_listing_quota
     FROM users, pg_advisory_xact_lock(hashtextextended('listing_quota:' || id, 0))
     WHERE id = $1`,
    [providerId],
  );
}

export async function countPublishedListings(
  database: Queryable,
  providerId: string,
): Promise<number> {
  const { count } = await database.queryRow<{ count: number }>(
    "SELECT count(*) FROM listings WHERE provider_id = $1 AND status IN ('active', 'filled')",
    [providerId],
  );
  return count;
}
