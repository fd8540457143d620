import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/constraint-violation';
import { storeMessageBatch, type DraftOutcome, type MessageDraft } from './store-message-batch';

/** A larger batch holds more threads' locks for longer, so other batches defer more drafts. */
const MAX_BATCH_SIZE = 125;
/** With two, this process prepares one batch while PostgreSQL writes the other. */
const MAX_CONCURRENT_BATCHES = 2;
const FIRST_RETRY_DELAY_MS = 5;
const MAX_RETRY_DELAY_MS = 1_000;

interface QueuedDraft {
  draft: MessageDraft;
  retryDelayMs: number;
  resolve(outcome: DraftOutcome): void;
  reject(error: unknown): void;
}

/** Group commit: the drafts that arrive while a batch is being stored form the next batch. */
export class MessageBatcher {
  private readonly queue: QueuedDraft[] = [];
  private workerCount = 0;

  constructor(private readonly context: Context) {}

  /** Concurrent calls have no order. A caller that needs one awaits each call. */
  storeDraft(draft: MessageDraft): Promise<DraftOutcome> {
    return new Promise((resolve, reject) => {
      this.enqueueEntry({ draft, retryDelayMs: FIRST_RETRY_DELAY_MS, resolve, reject });
    });
  }

  private enqueueEntry(entry: QueuedDraft): void {
    this.queue.push(entry);
    if (this.workerCount < MAX_CONCURRENT_BATCHES) void this.runWorker();
  }

  private deferEntry(entry: QueuedDraft): void {
    setTimeout(() => this.enqueueEntry(entry), entry.retryDelayMs);
    entry.retryDelayMs = Math.min(2 * entry.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  private async runWorker(): Promise<void> {
    this.workerCount += 1;
    await yieldToEventLoop();
    while (this.queue.length > 0) await this.settleBatch(this.queue.splice(0, MAX_BATCH_SIZE));
    this.workerCount -= 1;
  }

  private async settleBatch(batch: QueuedDraft[]): Promise<void> {
    try {
      const drafts = batch.map(({ draft }) => draft);
      const outcomes = await storeMessageBatch(this.context, drafts);
      outcomes.forEach((outcome, index) => {
        const entry = batch[index] as QueuedDraft;
        if (outcome.status === 'deferred') this.deferEntry(entry);
        else entry.resolve(outcome);
      });
    } catch (error) {
      // One client id was sent to two threads at once. The retry finds it as a duplicate.
      const isDuplicate = isConstraintViolation(error, 'messages_sender_id_client_id_key');
      for (const entry of batch) {
        if (isDuplicate) this.deferEntry(entry);
        else entry.reject(error);
      }
    }
  }
}
