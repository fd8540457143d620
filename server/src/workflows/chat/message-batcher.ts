import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/constraint-violation';
import { storeMessageBatch, type DraftOutcome, type MessageDraft } from './store-message-batch';

const MAX_BATCH_SIZE = 250;
/** With two, this process prepares one batch while PostgreSQL writes the other. */
const MAX_CONCURRENT_BATCHES = 2;
const FIRST_RETRY_DELAY_MS = 5;
const MAX_RETRY_DELAY_MS = 1_000;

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
  async storeDraft(draft: MessageDraft): Promise<DraftOutcome> {
    for (let delayMs = FIRST_RETRY_DELAY_MS; ; delayMs *= 2) {
      const outcome = await this.enqueueDraft(draft);
      if (outcome.status !== 'deferred') return outcome;
      await sleep(Math.min(delayMs, MAX_RETRY_DELAY_MS));
    }
  }

  private enqueueDraft(draft: MessageDraft): Promise<DraftOutcome> {
    return new Promise((resolve, reject) => {
      this.queue.push({ draft, resolve, reject });
      if (this.workerCount < MAX_CONCURRENT_BATCHES) void this.runWorker();
    });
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
      outcomes.forEach((outcome, index) => batch[index]?.resolve(outcome));
    } catch (error) {
      // One client id was sent to two threads at once. The retry finds it as a duplicate.
      const isDuplicate = isConstraintViolation(error, 'messages_sender_id_client_id_key');
      for (const entry of batch) {
        if (isDuplicate) entry.resolve({ status: 'deferred' });
        else entry.reject(error);
      }
    }
  }
}
