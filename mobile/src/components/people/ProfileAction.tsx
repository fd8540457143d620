import type { PublicProfile } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useIsLiked } from '@/lib/api/swipes';
import { queueSwipe, queueSwipeUndo } from '@/store/swipes';

/** "Message" for a match, and otherwise the same like as on the deck. */
export function ProfileAction({ profile }: { profile: PublicProfile }): ReactElement {
  const { id, matchThreadId } = profile;
  const isLiked = useIsLiked(id);

  if (matchThreadId) {
    return (
      <Button
        label="Message"
        icon="chatbubble"
        onPress={() => router.push(`/chat/${matchThreadId}`)}
      />
    );
  }
  if (isLiked) {
    return (
      <Button
        label="Undo like"
        icon="heart-dislike"
        variant="soft"
        onPress={() => queueSwipeUndo(id)}
      />
    );
  }
  return (
    <Button
      label="Like"
      icon="heart"
      onPress={() => queueSwipe({ targetType: 'user', targetId: id, direction: 'like' })}
    />
  );
}
