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
  return (request, response, next) => {
    // A pipelined request's response has no socket yet. Node stops reading such requests only when
    // their responses pile up, so queueing them would fill the heap.
    if (!response.socket) return next();

    // The header is unverified, so without the address it could name another caller's queue.
    const callerKey = `${request.ip} ${request.headers.authorization}`;
    return arrivals.runTask(callerKey, () => {
      // The body parser would take a request whose client has left for one without a body.
      if (request.socket.readable) next();
      return setImmediate();
    });
  };
}
