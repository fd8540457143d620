import { LRUCache } from 'lru-cache';
import type { NotificationListener } from '../../../database/notification-listener';
import type { Session } from '../../../queries/sessions';

/** A trigger sends the token hash on this channel whenever a session row is deleted. */
export const SESSION_ENDED_CHANNEL = 'session_ended';

/** Saves one query per request. It holds entries only while it can receive invalidations. */
export class SessionCache {
  private readonly sessions = new LRUCache<string, Session>({ max: 20_000 });
  private invalidationCount = 0;

  constructor(private readonly listener: NotificationListener) {
    listener.subscribe(SESSION_ENDED_CHANNEL, (tokenHash) => this.evict(tokenHash));
    listener.on('disconnected', () => this.clear());
    listener.on('reconnected', () => this.clear());
  }

  get(tokenHash: string): Session | undefined {
    return this.sessions.get(tokenHash);
  }

  /** Caches the result of `fetchSession`, unless an invalidation arrived while it ran. */
  async load(fetchSession: () => Promise<Session | undefined>): Promise<Session | undefined> {
    const initialInvalidationCount = this.invalidationCount;
    const session = await fetchSession();
    if (
      session &&
      this.listener.isConnected &&
      initialInvalidationCount === this.invalidationCount
    ) {
      this.sessions.set(session.tokenHash, session);
    }
    return session;
  }

  evict(tokenHash: string): void {
    this.invalidationCount += 1;
    this.sessions.delete(tokenHash);
  }

  private clear(): void {
    this.invalidationCount += 1;
    this.sessions.clear();
  }
}
