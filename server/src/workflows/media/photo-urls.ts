import {
  isPublishedStatus,
  toCardPhotoUrl,
  type ListingStatus,
  type PhotoQuery,
} from '@semestay/contract/listings';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Context } from '../../context';
import { computeSignature, isSignatureValid } from '../../signatures';

/** A signed URL stays the same throughout one window, so that it caches, and lasts one more. */
const SIGNATURE_WINDOW_SECONDS = 6 * 60 * 60;

function buildSignedMessage(mediaId: string, expires: string): string {
  return `photo:${mediaId}:${expires}`;
}

export function hasValidSignature(
  context: Context,
  mediaId: string,
  { expires, signature }: PhotoQuery,
): boolean {
  if (!expires || !signature) return false;
  const isAuthentic = isSignatureValid(context, buildSignedMessage(mediaId, expires), signature);
  return isAuthentic && Number(expires) > getUnixTime(context.clock.now());
}

/** The URL of a photo that is on a published listing or a profile. */
export function buildPublicPhotoUrl(context: Context, mediaId: string): string {
  return `${context.settings.PUBLIC_URL}/media/${mediaId}`;
}

/** An expiring URL of a private photo. Give it only to a caller who may see that photo. */
export function buildSignedPhotoUrl(context: Context, mediaId: string): string {
  const windowIndex = Math.floor(getUnixTime(context.clock.now()) / SIGNATURE_WINDOW_SECONDS);
  const expires = String((windowIndex + 2) * SIGNATURE_WINDOW_SECONDS);
  const signature = computeSignature(context, buildSignedMessage(mediaId, expires));
  return `${buildPublicPhotoUrl(context, mediaId)}?expires=${expires}&signature=${signature}`;
}

export function buildListingPhotoUrl(
  context: Context,
  mediaId: string,
  listingStatus: ListingStatus,
): string {
  return isPublishedStatus(listingStatus)
    ? buildPublicPhotoUrl(context, mediaId)
    : buildSignedPhotoUrl(context, mediaId);
}

/** The card-size URL of a listing's first photo, `photo_ids[1]`. */
export function buildCoverPhotoUrl(
  context: Context,
  coverId: string | null,
  listingStatus: ListingStatus,
): string | null {
  return coverId && toCardPhotoUrl(buildListingPhotoUrl(context, coverId, listingStatus));
}
