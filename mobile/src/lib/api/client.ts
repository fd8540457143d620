import type {
  EndpointBodyInput,
  EndpointParams,
  EndpointQueryInput,
  EndpointResponse,
  Refusal,
} from '@semestay/contract/core';
import type { ApiRoute, EndpointsByRoute } from '@semestay/contract/endpoints';
import { accountRefusals } from '@semestay/contract/schemaless';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { eraseAccountData } from '@/store/erase-account-data';
import { endSession, useSessionStore } from '@/store/session';
import { useSignInHintsStore } from '@/store/sign-in-hints';
import { recheckConnectivity } from '../connectivity';
import { ApiError, unreachableRefusal } from './errors';
import { getReadPause } from './read-pause';

const REQUEST_TIMEOUT_MS = 20_000;

/** Sends the bearer token and rejects with an ApiError. JSON routes go through callEndpoint. */
export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // A list repeats its name, without brackets.
  paramsSerializer: { indexes: null },
});

function getAuthorizationHeader(): string | null {
  const { token } = useSessionStore.getState();
  return token && `Bearer ${token}`;
}

/** Keeps a late response to an earlier session out of the current account's cache. */
function assertCurrentSession(response: AxiosResponse): AxiosResponse {
  const sentHeader = response.config.headers.Authorization;
  const currentHeader = getAuthorizationHeader();
  if (sentHeader && currentHeader && sentHeader !== currentHeader) throw new axios.CanceledError();
  return response;
}

async function throwApiError(error: AxiosError<Partial<Refusal> | null>): Promise<never> {
  const { code, config, response } = error;
  if (code === 'ERR_CANCELED') throw error;

  // The error body of a proxy lacks these fields.
  const { reason, message, fields } = response?.data ?? {};
  if (!response || typeof reason !== 'string' || typeof message !== 'string') {
    if (onlineManager.isOnline()) recheckConnectivity();
    throw new ApiError(unreachableRefusal, null);
  }
  // A late 401 for an earlier token must not end the current session.
  const currentHeader = getAuthorizationHeader();
  if (response.status === 401 && currentHeader && config?.headers.Authorization === currentHeader) {
    useSignInHintsStore.setState({ signOutReason: message });
    const isDeleted = reason === accountRefusals.accountDeleted.reason;
    await (isDeleted ? eraseAccountData() : endSession());
  }
  throw new ApiError({ reason, message, fields }, response.status);
}

httpClient.interceptors.request.use(
  (config) => {
    config.headers.Authorization = getAuthorizationHeader();
    return config;
  },
  null,
  // Reads the token in the caller's tick, so a request never leaves as a later account.
  { synchronous: true },
);
httpClient.interceptors.response.use(assertCurrentSession, throwApiError);

export type RouteParams<Route extends ApiRoute> = EndpointParams<EndpointsByRoute[Route]>;
export type RouteBody<Route extends ApiRoute> = EndpointBodyInput<EndpointsByRoute[Route]>;
export type RouteResponse<Route extends ApiRoute> = EndpointResponse<EndpointsByRoute[Route]>;

interface RouteRequest<Route extends ApiRoute> {
  params?: RouteParams<Route>;
  query?: EndpointQueryInput<EndpointsByRoute[Route]>;
  body?: RouteBody<Route>;
  signal?: AbortSignal;
  /** For a read that is not repeated when the socket connects, and so need not wait for it. */
  skipsReadPause?: boolean;
}

function buildPath(template: string, params: Record<string, string> = {}): string {
  return template.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is required for ${template}.`);
    return encodeURIComponent(value);
  });
}

/** The compiler checks `route` and its request against the contract, so a call loads no schema. */
export async function callEndpoint<Route extends ApiRoute>(
  route: Route,
  { params, query, body, signal, skipsReadPause = false }: RouteRequest<Route> = {},
): Promise<RouteResponse<Route>> {
  const [method, pathTemplate = ''] = route.split(' ');
  if (method === 'GET' && !skipsReadPause && getReadPause()) await getReadPause();
  const response = await httpClient.request<RouteResponse<Route>>({
    method,
    url: buildPath(pathTemplate, params),
    params: query,
    data: body,
    signal,
  });
  return response.data;
}
