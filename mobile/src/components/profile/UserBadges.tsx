import type { UserBadges as Badges } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Icon } from '@/components/ui';
import { mergeClasses } from '@/theme/merge-classes';

export const badgeStyles = {
  identity: { icon: 'shield-checkmark', tone: 'good' },
  school: { icon: 'school', tone: 'note' },
  contact: { icon: 'checkmark-circle', tone: 'neutral' },
} as const;

interface UserBadgesProps {
  badges: Badges;
  /** `onPhoto` is for a deck card. `icons` fits beside a name and omits the contact badge. */
  variant?: 'regular' | 'onPhoto' | 'icons';
  className?: string;
}

export function UserBadges({
  badges,
  variant = 'regular',
  className,
}: UserBadgesProps): ReactElement {
  const earnedBadges = [
    { ...badgeStyles.identity, label: badges.idVerified ? 'ID verified' : null },
    { ...badgeStyles.school, label: badges.confirmedSchool },
    { ...badgeStyles.contact, label: badges.contactConfirmed ? 'Contact confirmed' : null },
  ].flatMap(({ label, ...style }) => (label ? [{ label, ...style }] : []));

  if (variant === 'icons') {
    return (
      <View className={mergeClasses('flex-row items-center gap-1', className)}>
        {earnedBadges.map(({ label, icon, tone }) =>
          tone === 'neutral' ? null : (
            <View key={icon} accessible role="img" aria-label={label}>
              <Icon name={icon} size={16} color={tone} />
            </View>
          ),
        )}
      </View>
    );
  }

  return (
    <View className={mergeClasses('max-w-full flex-row flex-wrap gap-1.5', className)}>
      {earnedBadges.map(({ label, icon, tone }) => (
        <Badge key={icon} label={label} icon={icon} tone={variant === 'onPhoto' ? variant : tone} />
      ))}
    </View>
  );
}
