import { coreRefusals, limits, type Endpoint } from '@semestay/contract/core';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { KeyedQueue } from '../keyed-queue';
import { RefusalError } from '../refusal-error';

/** The most pool connections that one caller's reads, or its writes, can hold. The others wait. */
const CONCURRENCY_PER_CALLER = 3;

/** Limits what one account, or one address without an account, can ask of this process. */
export class CallerLimits {
  private readonly reads = new KeyedQueue(CONCURRENCY_PER_CALLER);
  private readonly writes = new KeyedQueue(CONCURRENCY_PER_CALLER);
  private readonly writeRates = new RateLimiterMemory({
    points: limits.writesPerAccountPerMinute,
    duration: 60,
  });

  /** Runs `handleRequest` in the caller's turn, or throws a 429 refusal. */
  admitRequest(endpoint: Endpoint, callerKey: string, handleRequest: () => unknown): unknown {
    const isSignedIn = endpoint.access === 'user';
    if (endpoint.method !== 'get') {
      return isSignedIn ? this.admitWrite(endpoint, callerKey, handleRequest) : handleRequest();
    }
    if (endpoint.skipsCallerQueue) return handleRequest();

    const maxOpenReads = isSignedIn ? limits.openReadsPerAccount : limits.openReadsPerAddress;
    if (this.reads.countTasks(callerKey) >= maxOpenReads)
      throw new RefusalError(coreRefusals.rateLimited);
    return this.reads.runTask(callerKey, handleRequest);
  }

  private async admitWrite(
    endpoint: Endpoint,
    userId: string,
    handleRequest: () => unknown,
  ): Promise<unknown> {
    await this.writeRates.consume(userId).catch(() => {
      throw new RefusalError(coreRefusals.rateLimited);
    });
    return endpoint.skipsCallerQueue ? handleRequest() : this.writes.runTask(userId, handleRequest);
  }
}
