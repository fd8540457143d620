import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui';
import { useIsLiked } from '@/lib/api/swipes';
import { queueSwipe, queueSwipeUndo } from '@/store/swipes';

export function SaveListingButton({ listingId }: { listingId: string }): ReactElement {
  const isSaved = useIsLiked(listingId);

  function toggleSaved(): void {
    if (isSaved) queueSwipeUndo(listingId);
    else queueSwipe({ targetType: 'listing', targetId: listingId, direction: 'like' });
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      label={isSaved ? 'Remove from Saved' : 'Save this place'}
      tone={isSaved ? 'accent' : 'neutral'}
      onPress={toggleSaved}
    />
  );
}
