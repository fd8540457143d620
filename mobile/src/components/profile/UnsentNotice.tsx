import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { chatDrafts } from '@/store/chat-drafts';
import { listingDrafts } from '@/store/listing-draft';
import { useOutboxStore } from '@/store/outbox';
import { photoDrafts } from '@/store/photo-drafts';
import { getSwipeTargetId } from '@/store/swipes';

/** Warns of whatever exists only on this device. It renders nothing when all has been sent. */
export function UnsentNotice(): ReactElement | null {
  const items = useOutboxStore((state) => state.items);
  const photos = photoDrafts.useDrafts().flat();
  const countsByNoun = {
    'unfinished listing': listingDrafts.useDrafts().length,
    message: items.filter(({ kind }) => kind === 'message').length + chatDrafts.useDrafts().length,
    photo: photos.length,
    swipe: items.filter(getSwipeTargetId).length,
  };
  const phrases = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => `${count} ${noun}${count === 1 ? '' : 's'}`);
  if (phrases.length === 0) return null;

  const sentences = [`${phrases.join(', ')}. Kept on this device until you sign in here again.`];
  if (photos.some(({ status }) => status !== 'uploaded')) {
    sentences.push('Photos that haven’t uploaded will need adding again.');
  }
  return <Notice tone="caution" title="Not sent yet" message={sentences.join(' ')} />;
}
