import type { Socket } from 'node:net';
import { limits } from '@semestay/contract/core';
import type { RequestHandler } from 'express';

const pipelinedCountsBySocket = new WeakMap<Socket, number>();

function addToPipelinedCount(socket: Socket, change: number): number {
  const count = (pipelinedCountsBySocket.get(socket) ?? 0) + change;
  pipelinedCountsBySocket.set(socket, count);
  return count;
}

/** Node starts every pipelined request at once, and a refusal would wait behind them, so this disconnects. */
export const limitPipelining: RequestHandler = (request, response, next) => {
  // A response has no socket until the earlier ones on its connection are sent.
  if (response.socket) return next();

  const { socket } = request;
  if (addToPipelinedCount(socket, 1) > limits.pipelinedRequests) return socket.destroy();
  response.once('finish', () => addToPipelinedCount(socket, -1));
  return next();
};
