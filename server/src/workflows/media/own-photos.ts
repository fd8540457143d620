import { listingRefusals, type UploadedPhoto } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import { findOwnMedia, markMediaAttached } from '../../queries/media';
import { createFieldRefusal, requireFound } from '../../refusal-error';
import { buildSignedPhotoUrl } from './photo-urls';

const MEDIA_URL = /^https?:\/\/[^?#]+\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\?|$)/;

/**
 * Turns photo URLs from a client into media ids, in order, and marks those uploads as attached.
 * Throws a refusal for `field` unless `userId` uploaded every one of them.
 */
export async function resolveOwnPhotoIds(
  database: Queryable,
  userId: string,
  urls: string[],
  field = 'photos',
): Promise<string[]> {
  if (urls.length === 0) return [];
  const mediaIds = urls.flatMap((url) => MEDIA_URL.exec(url)?.[1] ?? []);
  const ownsAll =
    mediaIds.length === urls.length &&
    (await markMediaAttached(database, userId, mediaIds)) === new Set(mediaIds).size;
  if (!ownsAll) throw createFieldRefusal(listingRefusals.photoNotOwned, field);
  return mediaIds;
}

export async function getOwnPhotoUrl(
  context: Context,
  userId: string,
  mediaId: string,
): Promise<UploadedPhoto> {
  const { id } = requireFound(await findOwnMedia(context.database, userId, mediaId));
  return { id, url: buildSignedPhotoUrl(context, id) };
}
