import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { OutboundFrame } from '@semestay/contract/chat';
import type { Logger } from 'pino';
import type { Transaction } from '../../../database/database';
import type { NotificationListener } from '../../../database/notification-listener';
import { sendNotifications } from '../../../queries/notifications';
import { createPayloadCipher, type PayloadCipher } from './payload-cipher';

const CHANNEL = 'user_events';
/** A NOTIFY payload holds under 8,000 bytes, including the chunk's header. */
const CHUNK_LENGTH = 7900;

export interface UserEvent {
  userIds: string[];
  frame: OutboundFrame;
}

/** Carries events to every server process, if and only if their transaction commits. */
export class UserEventBus extends EventEmitter<{ events: [UserEvent[]] }> {
  private readonly processId = randomUUID();
  private readonly cipher: PayloadCipher;
  private sentChunkCount = 0;
  private receivedChunks: string[] = [];

  constructor(
    listener: NotificationListener,
    appSecret: string,
    private readonly logger: Logger,
  ) {
    super();
    this.cipher = createPayloadCipher(appSecret);
    listener.subscribe(CHANNEL, (notification) => this.receiveNotification(notification));
    listener.on('disconnected', () => {
      this.receivedChunks = [];
    });
  }

  async publishEvents(transaction: Transaction, events: UserEvent[]): Promise<void> {
    const payload = this.cipher.encryptText(JSON.stringify(events));
    await sendNotifications(transaction, CHANNEL, this.buildNotifications(payload));
    transaction.afterCommit(() => this.emit('events', events));
  }

  private buildNotifications(payload: string): string[] {
    const notifications = [];
    for (let start = 0; start < payload.length; start += CHUNK_LENGTH) {
      const end = start + CHUNK_LENGTH;
      const marker = end < payload.length ? 'more' : 'last';
      // The counter keeps payloads distinct: PostgreSQL drops equal ones within a transaction.
      this.sentChunkCount += 1;
      notifications.push(
        `${this.processId} ${marker} ${payload.slice(start, end)} ${this.sentChunkCount}`,
      );
    }
    return notifications;
  }

  private receiveNotification(notification: string): void {
    const [processId, marker, chunk = ''] = notification.split(' ');
    if (processId === this.processId) return;
    this.receivedChunks.push(chunk);
    if (marker === 'more') return;

    const payload = this.receivedChunks.join('');
    this.receivedChunks = [];
    try {
      this.emit('events', JSON.parse(this.cipher.decryptText(payload)));
    } catch (error) {
      this.logger.error({ err: error }, 'Unreadable event: all processes need one APP_SECRET');
    }
  }
}
