import { listingRefusals, type UploadedPhoto } from '@semestay/contract/listings';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import { findOwnMedia, updateMediaAttachment } from '../../queries/media';
import { createFieldRefusal, requireFound } from '../../refusal-error';
import { buildSignedPhotoUrl } from './photo-urls';

const MEDIA_URL = /^https?:\/\/[^?#]+\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\?|$)/;

interface PhotoSelection {
  ownerId: string;
  urls: string[];
  /** The record's photos so far. The retention period starts for those that `urls` leaves out. */
  replacedIds?: string[];
  field?: string;
}

/**
 * Turns photo URLs from a client into media ids, in order, and marks those uploads as attached.
 * Throws a refusal for `field` unless `ownerId` uploaded every one of them.
 * Lock order: call it once in a transaction, after locking the record that gets the photos.
 */
export async function attachOwnPhotos(
  context: Context,
  database: Queryable,
  { ownerId, urls, replacedIds = [], field = 'photos' }: PhotoSelection,
): Promise<string[]> {
  if (urls.length + replacedIds.length === 0) return [];
  const attachedIds = urls.flatMap((url) => MEDIA_URL.exec(url)?.[1] ?? []);
  const change = { ownerId, attachedIds, replacedIds, now: context.clock.now() };
  const ownsAll =
    attachedIds.length === urls.length &&
    (await updateMediaAttachment(database, change)) === new Set(attachedIds).size;
  if (!ownsAll) throw createFieldRefusal(listingRefusals.photoNotOwned, field);
  return attachedIds;
}

export async function getOwnPhotoUrl(
  context: Context,
  userId: string,
  mediaId: string,
): Promise<UploadedPhoto> {
  const { id } = requireFound(await findOwnMedia(context.database, userId, mediaId));
  return { id, url: buildSignedPhotoUrl(context, id) };
}
