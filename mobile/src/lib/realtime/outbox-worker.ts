import type { Swipe } from '@semestay/contract/discovery';
import { coreRefusals } from '@semestay/contract/schemaless';
import { settleOutboxItem, useOutboxStore, type OutboxItem } from '@/store/outbox';
import { ApiError, isRefusal, isTransientError } from '../api/errors';
import { getBackoffDelayMs } from '../backoff';

export interface OutboxTransport<Item extends OutboxItem> {
  /** The oldest item that this transport can send now. */
  findNextItem(items: OutboxItem[]): Item | undefined;
  /** Resolves once the server has stored `item`. Sending an item twice stores it once. */
  sendItem(item: Item): Promise<Swipe | undefined>;
}

/** After a 401 the item waits for its account's next sign-in. */
function isFinalRefusal(error: unknown): error is ApiError {
  const isRetryable = isTransientError(error) || isRefusal(error, coreRefusals.unauthorized);
  return error instanceof ApiError && !isRetryable;
}

/** Sends a transport's items one at a time, so that they arrive in order. */
export class OutboxWorker<Item extends OutboxItem> {
  private isSending = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly userId: string,
    private readonly transport: OutboxTransport<Item>,
  ) {}

  async flushItems(): Promise<void> {
    if (this.isSending) return;
    clearTimeout(this.retryTimer);
    this.isSending = true;
    try {
      for (let item = this.findNextItem(); item; item = this.findNextItem()) {
        await this.deliverItem(item);
        this.failureCount = 0;
      }
    } catch {
      this.retryTimer = setTimeout(() => this.flushItems(), getBackoffDelayMs(this.failureCount));
      this.failureCount += 1;
    } finally {
      this.isSending = false;
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private findNextItem(): Item | undefined {
    const { userId, isLoaded, items } = useOutboxStore.getState();
    if (this.isStopped || !isLoaded || userId !== this.userId) return undefined;
    return this.transport.findNextItem(items.filter((item) => !item.refusalMessage));
  }

  private async deliverItem(item: Item): Promise<void> {
    try {
      const swipe = await this.transport.sendItem(item);
      settleOutboxItem({ status: 'sent', item, swipe });
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      settleOutboxItem({ status: 'refused', item, error });
    }
  }
}
