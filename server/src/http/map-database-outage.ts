import { operationsRefusals } from '@semestay/contract/operations';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseOutage } from '../database/is-database-outage';
import { RefusalError } from '../refusal-error';

const RETRY_AFTER_SECONDS = 2;

/** Turns a PostgreSQL connection error into a 503 refusal. */
export const mapDatabaseOutage: ErrorRequestHandler = (error, request, response, next) => {
  if (response.headersSent || !isDatabaseOutage(error)) return next(error);
  request.log.warn({ reason: String(error) }, 'PostgreSQL is unavailable');
  response.setHeader('Retry-After', RETRY_AFTER_SECONDS);
  next(new RefusalError(operationsRefusals.databaseUnavailable));
};
