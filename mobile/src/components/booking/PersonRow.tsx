import type { UserSummary } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UserBadges } from '@/components/profile/UserBadges';
import { AppText, Avatar, Decoration, Icon, SpringPressable } from '@/components/ui';
import { maxTitleFontScale } from '@/theme/tokens';

interface PersonRowProps {
  person: UserSummary;
  description?: string;
  /** `small` lines up with the icon tiles of a ListGroup. */
  size?: 'small' | 'regular';
  /** False where the caller lists the badges in full. */
  hasBadgeIcons?: boolean;
  onPress?: () => void;
}

export function PersonRow({
  person,
  description,
  size = 'regular',
  hasBadgeIcons = true,
  onPress,
}: PersonRowProps): ReactElement {
  const rowClass = 'min-h-11 flex-row items-center gap-3';
  const content = (
    <>
      <Decoration>
        <Avatar name={person.name} photoUrl={person.photoUrl} size={size} />
      </Decoration>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <AppText maxFontSizeMultiplier={maxTitleFontScale} className="shrink font-bold">
            {person.name || 'Semestay member'}
          </AppText>
          {hasBadgeIcons && <UserBadges badges={person.badges} variant="icons" />}
        </View>
        {description ? (
          <AppText
            variant="label"
            color="muted"
            maxFontSizeMultiplier={maxTitleFontScale}
            className="font-regular"
          >
            {description}
          </AppText>
        ) : null}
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
