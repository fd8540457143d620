import { socketCloseCodes } from '@semestay/contract/chat';
import type { Context } from '../context';
import { SESSION_ENDED_CHANNEL } from '../workflows/accounts/sessions/session-cache';
import { listLiveTokenHashes } from '../workflows/accounts/sessions/session-tokens';
import type { Connection } from './connection';
import type { ConnectionRegistry } from './connection-registry';

/** Closes the connections of ended sessions, and recovers from an outage of LISTEN. */
export function watchSessions(context: Context, registry: ConnectionRegistry): void {
  context.notificationListener.subscribe(SESSION_ENDED_CHANNEL, (tokenHash) => {
    for (const connection of registry.listSessionConnections(tokenHash)) {
      void connection.close(socketCloseCodes.sessionEnded);
    }
  });

  context.notificationListener.on('reconnected', () => {
    const connections = registry.listConnections();
    resyncConnections(context, connections).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Could not check the sessions of open sockets');
      for (const connection of connections) void connection.close(socketCloseCodes.internalError);
    });
  });
}

/** While LISTEN was down, sessions may have ended and other processes' events were lost. */
async function resyncConnections(context: Context, connections: Connection[]): Promise<void> {
  const tokenHashes = connections.map(({ owner }) => owner.tokenHash);
  const liveTokenHashes = await listLiveTokenHashes(context, tokenHashes);
  for (const connection of connections) {
    if (liveTokenHashes.has(connection.owner.tokenHash)) {
      connection.sendFrame({ event: 'connection:resync', data: {} });
    } else {
      void connection.close(socketCloseCodes.sessionEnded);
    }
  }
}
