import type { ApiClient } from '../../support/api-client';
import type { TestServer } from '../../support/test-server';

/** A valid request, with the records that it needs already created. */
export interface PreparedRequest {
  /** A caller for whom the request succeeds. */
  caller: ApiClient;
  /** Someone involved with the record, such as the other party of a booking. */
  otherParty?: ApiClient;
  /** The values of the path's parameters. */
  id?: string;
  secondId?: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown> | FormData;
}

export interface RouteCase {
  /** `own` means that the route succeeds, but only on the caller's own or public data. */
  expected: { signedOut: number | 'own'; stranger: number | 'own'; otherParty?: number };
  prepareRequest: (server: TestServer) => Promise<PreparedRequest>;
}

/** Keyed by "METHOD /path". */
export type RouteCases = Record<string, RouteCase>;

export const PUBLIC = { signedOut: 'own', stranger: 'own' } as const;
export const ANY_USER = { signedOut: 401, stranger: 'own' } as const;
export const OWNER_ONLY = { signedOut: 401, stranger: 404 } as const;
export const BOTH_PARTIES = { ...OWNER_ONLY, otherParty: 200 } as const;
export const ONE_PARTY = { ...OWNER_ONLY, otherParty: 403 } as const;

export function defineCase(
  expected: RouteCase['expected'],
  prepareRequest: RouteCase['prepareRequest'],
): RouteCase {
  return { expected, prepareRequest };
}

export function sendRequest(
  client: ApiClient,
  routeName: string,
  { id = '', secondId, query = {}, body }: PreparedRequest,
) {
  const [method, pathTemplate] = routeName.split(' ');
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    for (const item of [value].flat())
      search.append(name, typeof item === 'string' ? item : JSON.stringify(item));
  }
  const ids = [id, secondId];
  return client.request(
    method,
    `${pathTemplate.replace(/:\w+/g, () => ids.shift())}?${search}`,
    body,
  );
}
