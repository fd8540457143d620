import type { Context } from '../../context';
import type { CardViewer } from '../../queries/listing-cards';
import { buildCoverPhotoUrl } from '../media/photo-urls';

export function createCardViewer(context: Context, userId: string): CardViewer {
  const coverUrlTemplate = JSON.stringify(buildCoverPhotoUrl(context, '{id}', 'active'));
  return { userId, now: context.clock.now(), coverUrlTemplate };
}
