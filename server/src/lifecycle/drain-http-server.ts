import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { Server as TcpServer } from 'node:net';

const IDLE_CONNECTION_GRACE_MS = 250;
const DRAIN_TIMEOUT_MS = 15_000;

/** Stops accepting connections, and resolves once the requests in progress are answered. */
export async function drainHttpServer(server: HttpServer): Promise<void> {
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  // HttpServer.close() also destroys idle connections at once. That resets a request which a proxy
  // has just written to one, and a proxy does not retry a POST.
  TcpServer.prototype.close.call(server);
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_GRACE_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server, 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
