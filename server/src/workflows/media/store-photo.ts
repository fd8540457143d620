import { photoSizeSchema, type UploadedPhoto } from '@semestay/contract/listings';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { insertMedia } from '../../queries/media';
import { decodePhoto, type PhotoSource } from './decode-photo';
import { encodePhoto } from './encode-photo';
import { getPhotoFileKey } from './photo-files';
import { buildSignedPhotoUrl } from './photo-urls';

// A progressive 50-megapixel JPEG takes 150 MB or more to decode. Other uploads wait on disk.
const limitProcessing = pLimit(1);

export async function storePhoto(
  context: Context,
  userId: string,
  source: PhotoSource,
): Promise<UploadedPhoto> {
  const { files, placeholder, perceptualHash } = await limitProcessing(async () =>
    encodePhoto(await decodePhoto(source)),
  );
  // The row comes first: after a crash, the sweep of unattached uploads finds the files by it.
  const id = await insertMedia(context.database, {
    ownerId: userId,
    placeholder,
    perceptualHash,
    now: context.clock.now(),
  });
  await Promise.all(
    photoSizeSchema.options.map((size) =>
      context.fileStore.writeFile(getPhotoFileKey(id, size), files[size]),
    ),
  );
  return { id, url: buildSignedPhotoUrl(context, id) };
}
