import { coreRefusals } from '@semestay/contract/core';
import type { PhotoQuery, PhotoSize } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { isMediaPublic } from '../../queries/media';
import { isPhotoInOpenReport } from '../../queries/reports';
import { RefusalError } from '../../refusal-error';
import { hasValidSignature } from './photo-urls';

const FILE_SUFFIXES: Record<PhotoSize, string> = { full: '.jpg', card: '.card.webp' };

export function getPhotoFileKey(mediaId: string, size: PhotoSize): string {
  return mediaId + FILE_SUFFIXES[size];
}

/** The file to serve for a photo URL. A private photo without a valid signature is not found. */
export async function getPhotoPath(
  context: Context,
  mediaId: string,
  query: PhotoQuery,
): Promise<string> {
  const { database } = context;
  const isAllowed =
    hasValidSignature(context, mediaId, query) ||
    (await isMediaPublic(database, mediaId)) ||
    (query.reportToken && (await isPhotoInOpenReport(database, mediaId, query.reportToken)));
  if (!isAllowed) throw new RefusalError(coreRefusals.notFound);
  return context.fileStore.getFilePath(getPhotoFileKey(mediaId, query.size));
}
