import type { z } from 'zod';

/** One REST route. The server validates with it, the app calls through it, OpenAPI is built from it. */
export interface Endpoint {
  readonly method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express path. Every `:parameter` is a UUID. */
  readonly path: string;
  readonly summary: string;
  /** `user` requires a bearer token. */
  readonly access: 'public' | 'user';
  /** For the health check, and for a photo transfer, whose duration the client's connection decides. */
  readonly skipsCallerQueue?: boolean;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  /** Whether `body` may also arrive URL-encoded, as a page's form posts it. */
  readonly acceptsForm?: boolean;
  /** Without a response schema the route answers 204. */
  readonly response?: z.ZodType;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type ParameterNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParameterNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type InputOf<Schema> = Schema extends z.ZodType ? z.input<Schema> : undefined;
type OutputOf<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export type EndpointParams<E extends Endpoint> = Record<ParameterNames<E['path']>, string>;
export type EndpointQueryInput<E extends Endpoint> = InputOf<E['query']>;
export type EndpointQuery<E extends Endpoint> = OutputOf<E['query']>;
export type EndpointBodyInput<E extends Endpoint> = InputOf<E['body']>;
export type EndpointBody<E extends Endpoint> = OutputOf<E['body']>;
export type EndpointResponse<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : void;
