import type { UserEvent } from '../workflows/events/user-event-bus';
import type { Connection } from './connection';

/** The open connections of this process, by user. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, Connection[]>();

  addConnection(connection: Connection): void {
    const { userId } = connection.owner;
    this.connectionsByUserId.set(userId, [...this.listUserConnections(userId), connection]);
  }

  removeConnection(connection: Connection): void {
    const { userId } = connection.owner;
    const remaining = this.listUserConnections(userId).filter((other) => other !== connection);
    if (remaining.length > 0) this.connectionsByUserId.set(userId, remaining);
    else this.connectionsByUserId.delete(userId);
  }

  listConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flat();
  }

  deliverEvents(events: UserEvent[]): void {
    for (const { userIds, frame } of events) {
      let text: string | undefined;
      for (const userId of userIds) {
        for (const connection of this.listUserConnections(userId)) {
          connection.sendText((text ??= JSON.stringify(frame)));
        }
      }
    }
  }

  private listUserConnections(userId: string): Connection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }
}
