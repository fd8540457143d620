import type { UserEvent } from '../workflows/alerts/events/user-event-bus';
import type { Connection } from './connection';

type ConnectionIndex = Map<string, Set<Connection>>;

function addToIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  index.set(key, (index.get(key) ?? new Set<Connection>()).add(connection));
}

function removeFromIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  const connections = index.get(key);
  connections?.delete(connection);
  if (connections?.size === 0) index.delete(key);
}

/** The open connections of this process. */
export class ConnectionRegistry {
  private readonly connectionsByUserId: ConnectionIndex = new Map();
  private readonly connectionsByTokenHash: ConnectionIndex = new Map();

  addConnection(connection: Connection): void {
    addToIndex(this.connectionsByUserId, connection.owner.userId, connection);
    addToIndex(this.connectionsByTokenHash, connection.owner.tokenHash, connection);
  }

  removeConnection(connection: Connection): void {
    removeFromIndex(this.connectionsByUserId, connection.owner.userId, connection);
    removeFromIndex(this.connectionsByTokenHash, connection.owner.tokenHash, connection);
  }

  listConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flatMap((connections) => [...connections]);
  }

  listSessionConnections(tokenHash: string): Connection[] {
    return [...(this.connectionsByTokenHash.get(tokenHash) ?? [])];
  }

  deliverEvents(events: UserEvent[]): void {
    for (const { userIds, frame } of events) {
      let text: string | undefined;
      for (const userId of userIds) {
        for (const connection of this.connectionsByUserId.get(userId) ?? []) {
          text ??= JSON.stringify(frame);
          connection.sendText(text);
        }
      }
    }
  }
}
