import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { tones } from '@/theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const badgeTones = { ...tones, onPhoto: { color: 'on-photo', washClass: 'bg-scrim' } } as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof badgeTones;
  icon?: IconName;
  className?: string;
}

/** A status or fact that cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { color, washClass } = badgeTones[tone];
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 self-start rounded-tile px-2.5 py-1',
        washClass,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color} className="shrink font-bold">
        {label}
      </AppText>
    </View>
  );
}
