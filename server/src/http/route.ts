import {
  coreRefusals,
  idSchema,
  type Endpoint,
  type EndpointBody,
  type EndpointParams,
  type EndpointQuery,
  type EndpointResponse,
} from '@semestay/contract/core';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { parseInput, RefusalError } from '../refusal-error';

export interface Caller {
  userId: string;
  sessionId: string;
}

type RouteInput<E extends Endpoint> = (E['access'] extends 'user' ? Caller : unknown) & {
  params: EndpointParams<E>;
  query: EndpointQuery<E>;
  body: EndpointBody<E>;
  request: Request;
  /** For routes that answer with something other than JSON. */
  response: Response;
};

export interface Route {
  endpoint: Endpoint;
  handleRequest(
    context: Context,
    caller: Caller | undefined,
    request: Request,
    response: Response,
  ): unknown;
}

function parsePathIds(params: Request['params']): Record<string, string> {
  const ids: Record<string, string> = {};
  for (const [name, value] of Object.entries(params)) {
    const result = idSchema.safeParse(value);
    if (!result.success) throw new RefusalError(coreRefusals.notFound);
    ids[name] = result.data;
  }
  return ids;
}

/**
 * Binds `endpoint` to a handler that receives validated input. It returns the record, or `response`
 * if it has streamed the record itself.
 */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleInput: (
    context: Context,
    input: RouteInput<E>,
  ) => EndpointResponse<E> | Promise<EndpointResponse<E> | Response>,
): Route {
  const querySchema = endpoint.query && z.compile(endpoint.query);
  return {
    endpoint,
    handleRequest(context, caller, request, response) {
      const input: unknown = {
        userId: caller?.userId,
        sessionId: caller?.sessionId,
        params: parsePathIds(request.params),
        query: querySchema && parseInput(querySchema, request.query),
        body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
        request,
        response,
      };
      return handleInput(context, input as RouteInput<E>);
    },
  };
}
