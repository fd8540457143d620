import { getDisplayName, type Thread } from '@semestay/contract/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { UserBadges } from '@/components/profile/UserBadges';
import { AppText, Avatar, SpringPressable } from '@/components/ui';

export function ChatHeading({ thread }: { thread: Thread }): ReactElement {
  const { id, name, photoUrl, badges } = thread.counterpart;
  return (
    <SpringPressable
      accessibilityHint="Opens their profile"
      isDisabled={!thread.canSend}
      onPress={() => router.navigate(`/person/${id}`)}
      className="min-h-12 flex-row items-center gap-2"
    >
      <Avatar name={name} photoUrl={photoUrl} size="small" />
      <AppText numberOfLines={1} className="shrink font-extrabold">
        {getDisplayName(name)}
      </AppText>
      <UserBadges badges={badges} variant="icons" />
    </SpringPressable>
  );
}
