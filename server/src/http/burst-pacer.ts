import { setImmediate } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import { KeyedQueue } from '../keyed-queue';

const REQUESTS_PER_ITERATION = 3;

/**
 * Spreads a caller's simultaneous requests over iterations of the event loop. Otherwise all of them
 * are routed, parsed and authenticated in one iteration, for which every other caller waits.
 */
export function createBurstPacer(): RequestHandler {
  const arrivals = new KeyedQueue(REQUESTS_PER_ITERATION);
  return (request, _response, next) =>
    arrivals.runTask(request.headers.authorization ?? String(request.ip), () => {
      // The body parser would take a request whose client has left for one without a body.
      if (request.socket.readable) next();
      return setImmediate();
    });
}
