import type { Context } from '../../context';
import { enqueueJob, type JobType } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import type { Holder } from '../../ports/payment-processor';
import { listCardHolders } from '../../queries/instruments';

export const removeSavedCardsJob: JobType<Holder> = { name: 'remove_saved_cards' };

/** Reads the processor's ids, so it must run before they are erased. */
export async function queueCardRemovals(transaction: Queryable, userId: string): Promise<void> {
  for (const holder of await listCardHolders(transaction, userId)) {
    await enqueueJob(transaction, removeSavedCardsJob, holder);
  }
}

export async function removeSavedCards(context: Context, holder: Holder): Promise<void> {
  await context.paymentProcessor?.removePaymentMethods(holder);
}
