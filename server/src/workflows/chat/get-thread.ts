import type { Thread } from '@semestay/contract/chat';
import type { Context } from '../../context';
import { selectThread, type ThreadRow } from '../../queries/threads';
import { requireFound } from '../../refusal-error';
import { toUserSummary } from '../accounts/to-user-summary';
import { buildCoverPhotoUrl } from '../media/photo-urls';

export async function getThread(
  context: Context,
  userId: string,
  threadId: string,
): Promise<Thread> {
  const row = requireFound(await selectThread(context.database, userId, threadId));
  return {
    memberIds: [userId, row.counterpart.id].toSorted(),
    ...row,
    counterpart: toUserSummary(context, row.counterpart),
    listing: row.listing && toThreadListing(context, row.listing),
  };
}

function toThreadListing(
  context: Context,
  { coverId, ...listing }: NonNullable<ThreadRow['listing']>,
): Thread['listing'] {
  // The photos of an unpublished listing are private to its provider.
  const photoUrl = listing.isPublished ? buildCoverPhotoUrl(context, coverId, 'active') : null;
  return { photoUrl, ...listing };
}
