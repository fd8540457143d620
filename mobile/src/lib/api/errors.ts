import type { Refusal } from '@semestay/contract/core';
import { coreRefusals } from '@semestay/contract/schemaless';

/** No refusal arrived: the device is offline, the request timed out, or a proxy answered. */
export const unreachableRefusal = {
  reason: 'unreachable',
  message: 'We can’t reach Semestay right now. Try again.',
};

export class ApiError extends Error {
  readonly reason: string;
  readonly fields: Record<string, string>;
  /** The HTTP status; null when the server was unreachable. */
  readonly status: number | null;

  constructor(refusal: Refusal, status: number | null) {
    super(refusal.message);
    this.name = 'ApiError';
    this.reason = refusal.reason;
    this.fields = refusal.fields ?? {};
    this.status = status;
  }
}

/** Whether `error` is the given refusal, such as `coreRefusals.notFound`. */
export function isRefusal(error: unknown, refusal: { reason: string }): boolean {
  return error instanceof ApiError && error.reason === refusal.reason;
}

/** Whether the same request may succeed when repeated. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError) || isRefusal(error, coreRefusals.quotaExceeded)) return false;
  return error.status === null || error.status === 429 || error.status >= 500;
}

/** Whether the server refused the request's content, so that repeating it cannot succeed. */
export function isInvalidRequestError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 400 || error.status === 413);
}

/** Whether the record is gone or closed to this account, so that a cached copy must not show. */
export function isUnavailableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** For a DELETE, whose retry after a lost response finds the record gone. */
export function rethrowUnlessDeleted(error: unknown): void {
  if (!isUnavailableError(error)) throw error;
}

/** A sentence fit to show for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';
  return Object.values(error.fields)[0] ?? error.message;
}
