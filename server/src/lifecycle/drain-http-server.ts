import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { Server as TcpServer, type Socket } from 'node:net';

const IDLE_CONNECTION_GRACE_MS = 250;
const DRAIN_TIMEOUT_MS = 15_000;

/** Returns a set that always holds the open sockets of `server`. */
export function trackOpenSockets(server: HttpServer): Set<Socket> {
  const openSockets = new Set<Socket>();
  server.on('connection', (socket) => {
    openSockets.add(socket);
    socket.once('close', () => openSockets.delete(socket));
  });
  return openSockets;
}

function closeIdleSockets(server: HttpServer, openSockets: Set<Socket>): void {
  server.closeIdleConnections();
  // Browsers open spare connections, which Node does not count as idle before a first request.
  for (const socket of openSockets) {
    if (socket.bytesRead === 0) socket.destroy();
  }
}

/** Stops accepting connections, and resolves once the requests in progress are answered. */
export async function drainHttpServer(server: HttpServer, openSockets: Set<Socket>): Promise<void> {
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  // HttpServer.close() also destroys idle connections at once. That resets a request which a proxy
  // has just written to one, and a proxy does not retry a POST.
  TcpServer.prototype.close.call(server);
  const idleTimer = setInterval(
    () => closeIdleSockets(server, openSockets),
    IDLE_CONNECTION_GRACE_MS,
  );
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server, 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
