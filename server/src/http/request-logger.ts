import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger';

const REQUEST_ID_PATTERN = /^[\w-]{1,64}$/;

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId(request, response) {
      // A proxy's id is kept, so that its log lines match ours.
      const proxyId = String(request.headers['x-request-id'] ?? '');
      const requestId = REQUEST_ID_PATTERN.test(proxyId) ? proxyId : randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    wrapSerializers: false,
    // Headers and query strings hold tokens and signatures, so neither is logged.
    serializers: {
      req: (request: Request) => ({
        id: request.id,
        method: request.method,
        path: request.originalUrl.split('?')[0],
      }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}
