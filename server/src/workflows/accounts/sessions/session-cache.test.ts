import { expect, test, vi } from 'vitest';
import type { NotificationListener } from '../../../database/notification-listener';
import type { Session } from '../../../queries/sessions';
import { SessionCache } from './session-cache';

const session = { id: 'session', tokenHash: 'hash' } as Session;
const fetchSession = async (): Promise<Session> => session;

function createCache(isConnected = true): SessionCache {
  const listener = { isConnected, subscribe: vi.fn(), on: vi.fn() };
  return new SessionCache(listener as unknown as NotificationListener);
}

test('simultaneous loads of one token share a lookup', async () => {
  const cache = createCache();
  const fetchSpy = vi.fn(fetchSession);
  await Promise.all([cache.load('hash', fetchSpy), cache.load('hash', fetchSpy)]);
  expect(fetchSpy).toHaveBeenCalledOnce();
});

test('a session that is evicted during its lookup is not cached', async () => {
  const cache = createCache();
  const load = cache.load('hash', fetchSession);
  cache.evict('hash');
  await load;
  expect(cache.get('hash')).toBeUndefined();
});

test('a load after an eviction does not share the lookup before it', async () => {
  const cache = createCache();
  const earlierLoad = cache.load('hash', fetchSession);
  cache.evict('hash');
  const laterLoad = cache.load('hash', async () => undefined);
  expect(await Promise.all([earlierLoad, laterLoad])).toEqual([session, undefined]);
});

test('nothing is cached while notifications are off', async () => {
  const cache = createCache(false);
  await cache.load('hash', fetchSession);
  expect(cache.get('hash')).toBeUndefined();
});
