import { photoSizeSchema } from '@semestay/contract/listings';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../context';
import { enqueueJob, type JobType } from '../../database/job-queue';
import type { Queryable } from '../../database/queryable';
import { deleteMedia, deleteOwnerMedia, deleteUnattachedMedia } from '../../queries/media';
import { getPhotoFileKey } from './photo-files';

/** Long enough for a draft in the editor or a queued message to be taken up again. */
const UNATTACHED_RETENTION_HOURS = 30 * 24;

export const deletePhotoFilesJob: JobType<{ mediaIds: string[] }> = { name: 'delete_photo_files' };

async function queueFileDeletion(transaction: Queryable, mediaIds: string[]): Promise<void> {
  if (mediaIds.length > 0) await enqueueJob(transaction, deletePhotoFilesJob, { mediaIds });
}

export async function erasePhoto(transaction: Queryable, mediaId: string): Promise<void> {
  await deleteMedia(transaction, mediaId);
  await queueFileDeletion(transaction, [mediaId]);
}

/** Deletes all of a user's photos. Their files go once `transaction` has committed. */
export async function eraseUserPhotos(transaction: Queryable, userId: string): Promise<void> {
  await queueFileDeletion(transaction, await deleteOwnerMedia(transaction, userId));
}

export function eraseUnattachedPhotos(context: Context): Promise<void> {
  const cutoff = subHours(context.clock.now(), UNATTACHED_RETENTION_HOURS);
  return context.database.runTransaction(async (transaction) => {
    await queueFileDeletion(transaction, await deleteUnattachedMedia(transaction, cutoff));
  });
}

export async function deletePhotoFiles(context: Context, mediaIds: string[]): Promise<void> {
  for (const mediaId of mediaIds) {
    for (const size of photoSizeSchema.options) {
      await context.fileStore.deleteFile(getPhotoFileKey(mediaId, size));
    }
  }
}
