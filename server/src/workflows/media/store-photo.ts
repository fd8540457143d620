import { coreRefusals } from '@semestay/contract/core';
import { listingRefusals, photoSizeSchema, type UploadedPhoto } from '@semestay/contract/listings';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { findOwnMedia, insertMedia } from '../../queries/media';
import { RefusalError } from '../../refusal-error';
import { consumeQuota, releaseQuota, type UserQuota } from '../operations/quotas';
import { encodePhoto, type EncodedPhoto } from './encode-photo';
import { deletePhotoFiles, erasePhoto } from './erase-photos';
import { normalizePhoto, type PhotoSource } from './normalize-photo';
import { getPhotoFileKey } from './photo-files';
import { buildSignedPhotoUrl } from './photo-urls';

// A progressive 50-megapixel JPEG takes 150 MB or more to decode. Other uploads wait on disk.
const limitProcessing = pLimit(2);

function getPhotoQuota(userId: string): UserQuota {
  return { name: 'photosPerDay', noun: 'photos', subjectIds: [userId] };
}

async function writePhotoFiles(
  context: Context,
  userId: string,
  mediaId: string,
  files: EncodedPhoto['files'],
): Promise<void> {
  try {
    for (const size of photoSizeSchema.options) {
      await context.fileStore.writeFile(getPhotoFileKey(mediaId, size), files[size]);
    }
  } catch (error) {
    context.logger.warn({ reason: String(error) }, 'Could not write a photo to MEDIA_DIR');
    await context.database.runTransaction(async (transaction) => {
      await erasePhoto(transaction, mediaId);
      // The app retries a 503 by itself, which would use up the day's quota.
      await releaseQuota(transaction, getPhotoQuota(userId));
    });
    throw new RefusalError(listingRefusals.photoStorageUnavailable);
  }
}

/** Stores nothing if `signal` aborts while the upload waits or is being encoded. */
export async function storePhoto(
  context: Context,
  userId: string,
  source: PhotoSource,
  signal?: AbortSignal,
): Promise<UploadedPhoto> {
  const { database, clock } = context;
  signal?.throwIfAborted();
  await consumeQuota(context, database, getPhotoQuota(userId));
  const { files, placeholder, perceptualHash } = await limitProcessing(async () =>
    encodePhoto(await normalizePhoto(source)),
  );
  signal?.throwIfAborted();

  // The row comes first: after a crash, the sweep of unattached uploads finds the files by it.
  const id = await insertMedia(database, {
    ownerId: userId,
    placeholder,
    perceptualHash,
    now: clock.now(),
  });
  await writePhotoFiles(context, userId, id, files);
  // A deletion of the account since the insert may have looked for the files too early.
  if (!(await findOwnMedia(database, userId, id))) {
    await deletePhotoFiles(context, [id]);
    throw new RefusalError(coreRefusals.notFound);
  }
  return { id, url: buildSignedPhotoUrl(context, id) };
}
