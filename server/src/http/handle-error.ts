import { coreRefusals } from '@semestay/contract/core';
import type { ErrorRequestHandler, Request } from 'express';
import { isConstraintViolation } from '../database/constraint-violation';
import { RefusalError } from '../refusal-error';
import { buildErrorPage } from './pages/error-page';
import { sendPage } from './pages/layout';

function toRefusalError(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;
  if (isConstraintViolation(error, 'user_is_not_deleted'))
    return new RefusalError(coreRefusals.notFound);
  // Express and its middleware mark client errors with an HTTP status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new RefusalError(coreRefusals.notFound);
  if (status === 413) return new RefusalError(coreRefusals.bodyTooLarge);
  if (status < 500) return new RefusalError(coreRefusals.malformedRequest);
  return new RefusalError(coreRefusals.internalError);
}

/** Only a browser that is opening a page ranks HTML above JSON. A share link is a page for any client. */
function expectsPage(request: Request): boolean {
  return request.path.startsWith('/l/') || request.accepts('json', 'html') === 'html';
}

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const refusalError = toRefusalError(error);
  const { status, refusal } = refusalError;
  if (status === 500) request.log.error({ err: error }, 'Request failed');
  response.locals.refusalReason = refusal.reason;
  if (response.headersSent) response.destroy();
  else if (expectsPage(request)) sendPage(response, buildErrorPage(refusalError));
  else response.status(status).json(refusal);
};
