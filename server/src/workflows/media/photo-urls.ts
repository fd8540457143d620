import type { Context } from '../../context';

/** The URL of a photo that is on a published listing or a profile. */
export function buildPublicPhotoUrl(context: Context, mediaId: string): string {
  return `${context.settings.PUBLIC_URL}/media/${mediaId}`;
}
