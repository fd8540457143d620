import { coreRefusals } from '@semestay/contract/core';
import type { ErrorRequestHandler } from 'express';
import { RefusalError } from '../refusal-error';

function toRefusalError(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;
  // Express and its middleware mark client errors with an HTTP status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new RefusalError(coreRefusals.notFound);
  if (status === 413) return new RefusalError(coreRefusals.bodyTooLarge);
  if (status < 500) return new RefusalError(coreRefusals.malformedRequest);
  return new RefusalError(coreRefusals.internalError);
}

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const { status, refusal } = toRefusalError(error);
  if (status === 500) request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) response.destroy();
  else response.status(status).json(refusal);
};
