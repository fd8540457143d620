import { chatRefusals, type Thread } from '@semestay/contract/chat';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../context';
import { isConstraintViolation } from '../../database/constraint-violation';
import type { Queryable } from '../../database/queryable';
import { selectThreadId, upsertThread, type ThreadKey } from '../../queries/thread-writes';
import { selectListingContact } from '../../queries/threads';
import { RefusalError, requireFound } from '../../refusal-error';
import { assertNotBlocked } from '../accounts/assert-not-blocked';
import { consumeQuota } from '../operations/quotas';
import { getThread } from './get-thread';

/** Returns the id of the one thread with this key, also when several callers race to create it. */
export async function ensureThread(
  context: Context,
  database: Queryable,
  key: ThreadKey,
): Promise<string> {
  const thread = await upsertThread(database, key, context.clock.now());
  return thread.id;
}

export async function openThread(
  context: Context,
  userId: string,
  listingId: string,
): Promise<Thread> {
  const { database } = context;
  const listing = requireFound(await selectListingContact(database, listingId));
  if (listing.providerId === userId) throw new RefusalError(chatRefusals.ownListing);

  // An existing thread stays reachable after a block or an archive: it may hold a live booking.
  const key: ThreadKey = { memberIds: [userId, listing.providerId], listingId };
  const existingThread = await selectThreadId(database, key);
  if (existingThread) return getThread(context, userId, existingThread.id);

  if (!listing.isPublished) throw new RefusalError(coreRefusals.notFound);
  await assertNotBlocked(database, userId, listing.providerId);
  await consumeQuota(context, database, {
    name: 'newChatsPerDay',
    noun: 'new chats',
    subjectIds: [userId],
  });
  const threadId = await ensureThread(context, database, key).catch((error: unknown) => {
    const isListingDeleted = isConstraintViolation(error, 'threads_listing_id_fkey');
    throw isListingDeleted ? new RefusalError(coreRefusals.notFound) : error;
  });
  return getThread(context, userId, threadId);
}
