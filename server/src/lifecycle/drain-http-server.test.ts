import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { expect, test, vi } from 'vitest';
import { drainHttpServer, trackOpenSockets } from './drain-http-server';

test('closes a connection that sent nothing without waiting for the drain timeout', async () => {
  const server = createServer();
  const openSockets = trackOpenSockets(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  connect(server.address().port, '127.0.0.1').resume();
  await once(server, 'connection');

  const closeAllConnections = vi.spyOn(server, 'closeAllConnections');
  await drainHttpServer(server, openSockets);
  expect(closeAllConnections).not.toHaveBeenCalled();
});
