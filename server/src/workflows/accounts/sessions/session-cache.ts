import { LRUCache } from 'lru-cache';
import type { NotificationListener } from '../../../database/notification-listener';
import type { Session } from '../../../queries/sessions';

/** A trigger sends the token hash on this channel whenever a session row is deleted. */
export const SESSION_ENDED_CHANNEL = 'session_ended';

/** Saves one query per request. It holds entries only while it can receive invalidations. */
export class SessionCache {
  private readonly sessions = new LRUCache<string, Session>({ max: 20_000 });
  private readonly lookups = new Map<string, Promise<Session | undefined>>();

  constructor(private readonly listener: NotificationListener) {
    listener.subscribe(SESSION_ENDED_CHANNEL, (tokenHash) => this.evict(tokenHash));
    listener.on('disconnected', () => this.clear());
    listener.on('reconnected', () => this.clear());
  }

  get(tokenHash: string): Session | undefined {
    return this.sessions.get(tokenHash);
  }

  /**
   * Caches the result of `fetchSession`, unless `tokenHash` is evicted while it runs. Simultaneous
   * calls share one lookup, so a burst of requests with one token takes one pool connection.
   */
  async load(
    tokenHash: string,
    fetchSession: () => Promise<Session | undefined>,
  ): Promise<Session | undefined> {
    if (this.lookups.has(tokenHash)) return this.lookups.get(tokenHash);
    const lookup = fetchSession();
    if (this.listener.isConnected) this.lookups.set(tokenHash, lookup);
    try {
      const session = await lookup;
      if (session && this.lookups.get(tokenHash) === lookup) this.sessions.set(tokenHash, session);
      return session;
    } finally {
      this.lookups.delete(tokenHash);
    }
  }

  evict(tokenHash: string): void {
    this.lookups.delete(tokenHash);
    this.sessions.delete(tokenHash);
  }

  private clear(): void {
    this.lookups.clear();
    this.sessions.clear();
  }
}
