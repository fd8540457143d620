import type { UserSummary } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UserBadges } from '@/components/profile/UserBadges';
import { AppText, Avatar, Icon, SpringPressable } from '@/components/ui';

interface PersonRowProps {
  person: UserSummary;
  description: string;
  /** False where the caller lists the badges in full. */
  hasBadgeIcons?: boolean;
  onPress?: () => void;
}

export function PersonRow({
  person,
  description,
  hasBadgeIcons = true,
  onPress,
}: PersonRowProps): ReactElement {
  const rowClass = 'flex-row items-center gap-3';
  const content = (
    <>
      <Avatar name={person.name} photoUrl={person.photoUrl} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <AppText className="shrink font-bold">{person.name || 'Semestay member'}</AppText>
          {hasBadgeIcons && <UserBadges badges={person.badges} variant="icons" />}
        </View>
        <AppText variant="label" color="muted" className="font-regular">
          {description}
        </AppText>
      </View>
    </>
  );

  if (!onPress) return <View className={rowClass}>{content}</View>;
  return (
    <SpringPressable onPress={onPress} className={rowClass}>
      {content}
      <Icon name="chevron-forward" size={18} color="outline" />
    </SpringPressable>
  );
}
