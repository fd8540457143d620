import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = 500;

interface ConnectionEvents {
  /** Notifications sent between `disconnected` and `reconnected` are lost. */
  disconnected: [];
  reconnected: [];
}

/** One LISTEN connection for the whole process. Subscribe first, then call `connect`. */
export class NotificationListener extends EventEmitter<ConnectionEvents> {
  isConnected = false;
  private isClosed = false;
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private readonly channels = new EventEmitter();

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  subscribe(channel: string, handlePayload: (payload: string) => void): void {
    this.channels.on(channel, handlePayload);
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    this.client = client;
    client.on('notification', ({ channel, payload }) => this.channels.emit(channel, payload));
    client.on('error', (error) =>
      this.logger.warn({ reason: error.message }, 'LISTEN connection lost'),
    );
    client.once('end', () => this.scheduleReconnect());
    await client.connect();
    for (const channel of this.channels.eventNames()) {
      await client.query(`LISTEN ${client.escapeIdentifier(String(channel))}`);
    }
    this.isConnected = true;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.isConnected = false;
    this.emit('disconnected');
    this.reconnectTimer = setTimeout(() => {
      // A failed attempt ends its client, which schedules the next attempt.
      this.connect().then(
        () => this.emit('reconnected'),
        () => this.client?.end(),
      );
    }, RECONNECT_DELAY_MS);
  }
}
