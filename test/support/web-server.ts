import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Socket } from 'node:net';
import { startTestServer } from './test-server';

/** A test server that also serves the web export. */
export async function startWebServer(port: number) {
  const server = await startTestServer({
    environment: { PORT: String(port), WEB_DIR: String(process.env.WEB_BUILD_DIR) },
  });

  const sockets: Socket[] = [];
  function recordSocket(message: unknown) {
    const { socket } = message as { socket: Socket };
    if (socket.localPort === port) sockets.push(socket);
  }
  subscribe('net.server.socket', recordSocket);

  return {
    ...server,
    async stop() {
      unsubscribe('net.server.socket', recordSocket);
      // Chromium keeps spare connections open, and a draining server waits for their first request.
      for (const socket of sockets) {
        if (socket.bytesRead === 0) socket.destroy();
      }
      await server.stop();
    },
  };
}
