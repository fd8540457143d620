import { accountRefusals } from '@semestay/contract/accounts/core';
import {
  refusalSchema,
  type Endpoint,
  type EndpointBodyInput,
  type EndpointParams,
  type EndpointQueryInput,
  type EndpointResponse,
} from '@semestay/contract/core';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { eraseAccountData } from '@/store/erase-account-data';
import { endSession, useSessionStore } from '@/store/session';
import { useSignInHintsStore } from '@/store/sign-in-hints';
import { recheckConnectivity } from '../connectivity';
import { ApiError, unreachableRefusal } from './errors';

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

async function throwApiError(error: AxiosError): Promise<never> {
  const { code, config, response } = error;
  if (code === 'ERR_CANCELED') throw error;

  const refusal = refusalSchema.safeParse(response?.data);
  if (!response || !refusal.success) {
    if (onlineManager.isOnline()) recheckConnectivity();
    throw new ApiError(unreachableRefusal, null);
  }
  // A late 401 for an earlier token must not end the current session.
  const currentHeader = getAuthorizationHeader();
  if (response.status === 401 && currentHeader && config?.headers.Authorization === currentHeader) {
    useSignInHintsStore.setState({ signOutReason: refusal.data.message });
    const isDeleted = refusal.data.reason === accountRefusals.accountDeleted.reason;
    await (isDeleted ? eraseAccountData() : endSession());
  }
  throw new ApiError(refusal.data, response.status);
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

interface EndpointRequest<E extends Endpoint> {
  params?: EndpointParams<E>;
  query?: EndpointQueryInput<E>;
  body?: EndpointBodyInput<E>;
  signal?: AbortSignal;
}

function buildPath(template: string, params: Record<string, string> = {}): string {
  return template.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is required for ${template}.`);
    return encodeURIComponent(value);
  });
}

export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  { params, query, body, signal }: EndpointRequest<E> = {},
): Promise<EndpointResponse<E>> {
  const response = await httpClient.request<EndpointResponse<E>>({
    method: endpoint.method,
    url: buildPath(endpoint.path, params),
    params: query,
    data: body,
    signal,
  });
  return response.data;
}
