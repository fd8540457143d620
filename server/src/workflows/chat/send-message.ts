import { chatRefusals, type InboundEventData, type Message } from '@semestay/contract/chat';
import type { Context } from '../../context';
import { selectMessagesByClientId } from '../../queries/messages';
import { selectListingContact } from '../../queries/threads';
import { RefusalError } from '../../refusal-error';
import { attachOwnPhotos } from '../media/own-photos';
import type { MessageBatcher } from './message-batcher';

/**
 * Stores a message, which both members then receive as an event.
 * A repeated `clientId` stores nothing and returns the earlier message instead.
 */
export async function sendMessage(
  context: Context,
  batcher: MessageBatcher,
  senderId: string,
  { clientId, threadId, body, photoUrl, listingId }: InboundEventData<'message:send'>,
): Promise<Message | undefined> {
  const [photoId] = photoUrl
    ? await attachOwnPhotos(context, context.database, {
        ownerId: senderId,
        urls: [photoUrl],
        field: 'photoUrl',
      })
    : [];
  if (listingId) await assertShareable(context, listingId, { senderId, clientId });

  const outcome = await batcher.storeDraft({
    senderId,
    clientId,
    threadId,
    body,
    photoId,
    listingId: listingId ?? undefined,
  });
  if (photoId && outcome.status !== 'stored') {
    // The sweep erases only a detached photo, and keeps one that an earlier message holds.
    const replacedIds = [photoId];
    await attachOwnPhotos(context, context.database, { ownerId: senderId, urls: [], replacedIds });
  }
  if (outcome.status === 'refused') throw new RefusalError(outcome.refusal);
  return outcome.status === 'duplicate' ? outcome.message : undefined;
}

/** A message holds only the listing's id, so its recipient learns nothing that is not public. */
async function assertShareable(
  context: Context,
  listingId: string,
  messageKey: { senderId: string; clientId: string },
): Promise<void> {
  const listing = await selectListingContact(context.database, listingId);
  if (listing?.wasPublished) return;
  // A resent message may have been stored before its listing was deleted.
  const duplicates = await selectMessagesByClientId(context.database, [messageKey]);
  if (duplicates.length === 0) throw new RefusalError(chatRefusals.listingNotShareable);
}
