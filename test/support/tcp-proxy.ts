import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { findFreePort } from './ports';

/** A loopback proxy to `target`. Stopping it looks to its clients like an outage of the target. */
export async function startTcpProxy(target: NetConnectOpts) {
  const port = await findFreePort();
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target).setNoDelay(), socket, () => sockets.delete(socket));
  });
  const start = () => once(server.listen(port, '127.0.0.1'), 'listening');
  await start();
  return {
    port,
    start,
    async stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
  };
}
