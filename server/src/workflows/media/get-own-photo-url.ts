import type { UploadedPhoto } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { findOwnMedia } from '../../queries/media';
import { requireFound } from '../../refusal-error';
import { buildSignedPhotoUrl } from './photo-urls';

export async function getOwnPhotoUrl(
  context: Context,
  userId: string,
  mediaId: string,
): Promise<UploadedPhoto> {
  const { id } = requireFound(await findOwnMedia(context.database, userId, mediaId));
  return { id, url: buildSignedPhotoUrl(context, id) };
}
