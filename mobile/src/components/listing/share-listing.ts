import type { Listing } from '@semestay/contract/listings';
import { showErrorToast, showToast } from '@/components/ui';
import { shareLink } from '@/lib/share-link';

export async function shareListing({ title, shareUrl }: Listing): Promise<void> {
  const result = await shareLink(title, shareUrl).catch(showErrorToast);
  if (result === 'copied') showToast('Link copied');
}
