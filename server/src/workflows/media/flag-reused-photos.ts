import type { Context } from '../../context';
import type { JobType } from '../../database/job-queue';
import { insertPhotoReuseFlags } from '../../queries/media';

/** The index finds every pair of hashes up to this Hamming distance. */
const MAX_DIFFERING_BITS = 7;

export const flagReusedPhotosJob: JobType<{ listingId: string }> = { name: 'flag_reused_photos' };

export function flagReusedPhotos(context: Context, listingId: string): Promise<void> {
  return insertPhotoReuseFlags(
    context.database,
    listingId,
    MAX_DIFFERING_BITS,
    context.clock.now(),
  );
}
