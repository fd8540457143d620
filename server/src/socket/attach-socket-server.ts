import type { Server } from 'node:http';
import { SOCKET_PROTOCOL, socketCloseCodes } from '@semestay/contract/chat';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../context';
import { authenticateTokenHash } from '../workflows/accounts/sessions/session-tokens';
import { Connection, type ConnectionOwner } from './connection';
import { ConnectionRegistry } from './connection-registry';
import { createFrameHandler } from './frame-handler';
import { authenticateUpgrade, refuseUpgrade } from './upgrade';
import { watchSessions } from './watch-sessions';

const HEARTBEAT_INTERVAL_MS = 30_000;

const serverOptions = {
  noServer: true,
  clientTracking: false,
  // An oversize frame up to this size gets a refusal. A larger one is not read: ws closes with 1009.
  maxPayload: 256 * 1024,
  closeTimeout: 2_000,
  handleProtocols: () => SOCKET_PROTOCOL,
};

export interface SocketServer {
  countConnections(): number;
  /** Answers the frames in progress, then tells each client to reconnect. */
  stop(): Promise<void>;
}

/** Must be called before `context.notificationListener` connects. */
export function attachSocketServer(context: Context, httpServer: Server): SocketServer {
  const webSocketServer = new WebSocketServer(serverOptions);
  const registry = new ConnectionRegistry();
  const handleFrame = createFrameHandler(context);

  function acceptConnection(webSocket: WebSocket, owner: ConnectionOwner): void {
    const connection = new Connection(webSocket, owner, handleFrame);
    registry.addConnection(connection);
    webSocket.on('error', (error) => context.logger.debug({ err: error }, 'Socket error'));
    webSocket.on('close', async () => {
      await connection.waitForFrames();
      registry.removeConnection(connection);
    });
    // A session that ended during the handshake was announced before this connection existed.
    authenticateTokenHash(context, owner.tokenHash).catch(() =>
      connection.close(socketCloseCodes.sessionEnded),
    );
  }

  httpServer.on('upgrade', async (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    try {
      const owner = await authenticateUpgrade(context, request);
      webSocketServer.handleUpgrade(request, socket, head, (webSocket) =>
        acceptConnection(webSocket, owner),
      );
    } catch (error) {
      refuseUpgrade(context, socket, error);
    }
  });
  context.userEventBus.on('events', (events) => registry.deliverEvents(events));
  watchSessions(context, registry);
  const heartbeatTimer = setInterval(() => {
    for (const connection of registry.listConnections()) connection.sendHeartbeat();
  }, HEARTBEAT_INTERVAL_MS).unref();

  return {
    countConnections: () => registry.listConnections().length,
    async stop() {
      clearInterval(heartbeatTimer);
      webSocketServer.close();
      const connections = registry.listConnections();
      await Promise.all(
        connections.map((connection) => connection.close(socketCloseCodes.serverRestart)),
      );
    },
  };
}
