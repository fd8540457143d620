import { randomUUID } from 'node:crypto';
import type { ApiClient } from './api-client';
import { createListing } from './listings';
import { createUser } from './users';

type Direction = 'like' | 'pass';

export async function publishAsNewProvider(server, overrides = {}, providerOptions = {}) {
  const provider = await createUser(server, providerOptions);
  return { provider, listing: await createListing(provider, overrides) };
}

export function buildSwipe(
  targetType: 'listing' | 'user',
  target: { id: string },
  direction: Direction = 'like',
) {
  return { clientId: randomUUID(), targetType, targetId: target.id, direction };
}

export function swipeListing(user: ApiClient, listing: { id: string }, direction?: Direction) {
  return user.post('/swipes', buildSwipe('listing', listing, direction));
}

export function swipePerson(user: ApiClient, person: { id: string }, direction?: Direction) {
  return user.post('/swipes', buildSwipe('user', person, direction));
}

/** A quiz with the same answer on every topic. */
export function buildQuiz(answer: number): number[] {
  return Array(8).fill(answer);
}

export function buildPath(path: string, query: Record<string, unknown>) {
  const entries = Object.entries(query).map(([name, value]) => [name, String(value ?? '')]);
  return `${path}?${new URLSearchParams(entries)}`;
}

/** The items of every page of a list. */
export async function listAllItems(
  user: ApiClient,
  path: string,
  query: Record<string, unknown> = {},
) {
  const items = [];
  let cursor = null;
  do {
    const page = await user.get(buildPath(path, { ...query, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function toIds(records: { id: string }[]) {
  return records.map(({ id }) => id);
}

export async function listDeckIds(user: ApiClient, query?: Record<string, unknown>) {
  return toIds(await listAllItems(user, '/listings', query));
}

export async function findDeckCard(
  user: ApiClient,
  listing: { id: string },
  query?: Record<string, unknown>,
) {
  const cards = await listAllItems(user, '/listings', query);
  return cards.find(({ id }) => id === listing.id);
}
