import { coreRefusals, limits, type Endpoint } from '@semestay/contract/core';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { KeyedQueue } from '../keyed-queue';
import { RefusalError } from '../refusal-error';

/** The most pool connections that one caller's reads can hold. Its other reads wait. */
const CONCURRENT_READS_PER_CALLER = 3;

/** Limits what one account, or one address without an account, can ask of this process. */
export class CallerLimits {
  private readonly reads = new KeyedQueue(CONCURRENT_READS_PER_CALLER);
  private readonly writes = new RateLimiterMemory({
    points: limits.writesPerAccountPerMinute,
    duration: 60,
  });

  /** Runs `handleRequest` in the caller's turn, or throws a 429 refusal. */
  admitRequest(endpoint: Endpoint, callerKey: string, handleRequest: () => unknown): unknown {
    const isSignedIn = endpoint.access === 'user';
    if (endpoint.method !== 'get') {
      return isSignedIn ? this.countWrite(callerKey).then(handleRequest) : handleRequest();
    }
    if (endpoint.isExemptFromReadLimit) return handleRequest();

    const maxOpenReads = isSignedIn ? limits.openReadsPerAccount : limits.openReadsPerAddress;
    if (this.reads.countTasks(callerKey) >= maxOpenReads)
      throw new RefusalError(coreRefusals.rateLimited);
    return this.reads.runTask(callerKey, handleRequest);
  }

  private async countWrite(userId: string): Promise<void> {
    await this.writes.consume(userId).catch(() => {
      throw new RefusalError(coreRefusals.rateLimited);
    });
  }
}
