/* eslint-disable @typescript-eslint/no-explicit-any -- tests read responses without types */

export interface ApiResponse {
  status: number;
  body: any;
  headers: Headers;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/**
 * `request` returns any response. `get`, `post`, `put`, `patch` and `delete` return the body, and
 * throw on a refusal so that a broken setup step fails where it happens.
 */
export function createApiClient(baseUrl: string, token?: string, headers = {}) {
  async function request(method: string, path: string, body?: unknown): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method: method.toUpperCase(),
      headers: {
        ...headers,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const hasJsonBody = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      body: hasJsonBody ? await response.json() : await response.text(),
      headers: response.headers,
    };
  }

  const createMethod =
    (method: string) =>
    async (path: string, body?: unknown): Promise<any> => {
      const response = await request(method, path, body);
      if (response.status >= 400) {
        throw new Error(
          `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
        );
      }
      return response.body;
    };

  return {
    baseUrl,
    request,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
