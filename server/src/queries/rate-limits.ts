import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../database/database';

/** A fixed-window counter that every server process shares. It runs on real time. */
export function createSharedLimiter(
  database: Database,
  limit: { maxAttempts: number; windowSeconds: number },
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.execute('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
