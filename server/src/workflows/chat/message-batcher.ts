import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/constraint-violation';
import { storeMessageBatch, type DraftOutcome, type MessageDraft } from './store-message-batch';

const MAX_BATCH_SIZE = 250;
/** With two, this process prepares one batch while PostgreSQL writes the other. */
const MAX_CONCURRENT_BATCHES = 2;
const LOCK_RETRY_DELAY_MS = 5;

interface QueuedDraft {
  draft: MessageDraft;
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
      this.queue.push({ draft, resolve, reject });
      if (this.workerCount < MAX_CONCURRENT_BATCHES) void this.runWorker();
    });
  }

  private async runWorker(): Promise<void> {
    this.workerCount += 1;
    await yieldToEventLoop();
    while (this.queue.length > 0) {
      const batch = this.queue.splice(0, MAX_BATCH_SIZE);
      const deferred = await this.settleBatch(batch);
      this.queue.unshift(...deferred);
      if (deferred.length === batch.length) await sleep(LOCK_RETRY_DELAY_MS);
    }
    this.workerCount -= 1;
  }

  /** Returns the entries that must be tried again. */
  private async settleBatch(batch: QueuedDraft[]): Promise<QueuedDraft[]> {
    try {
      const drafts = batch.map(({ draft }) => draft);
      const outcomes = await storeMessageBatch(this.context, drafts);
      outcomes.forEach((outcome, index) => {
        if (outcome.status !== 'deferred') batch[index]?.resolve(outcome);
      });
      return batch.filter((_entry, index) => outcomes[index]?.status === 'deferred');
    } catch (error) {
      // One client id was sent to two threads at once. The retry finds it as a duplicate.
      if (isConstraintViolation(error, 'messages_sender_id_client_id_key')) return batch;
      for (const entry of batch) entry.reject(error);
      return [];
    }
  }
}
