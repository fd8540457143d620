import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Omit for a chip that acts as a button. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps): ReactElement {
  const color = isSelected ? 'accent' : 'foreground';
  const shownIcon = isSelected ? 'checkmark' : icon;
  return (
    <SpringPressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={mergeClasses(
        'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-card border px-4 py-1',
        isSelected ? 'border-accent bg-accent-wash' : 'border-hairline bg-raised',
      )}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
      <AppText variant="label" color={color} className="shrink">
        {label}
      </AppText>
    </SpringPressable>
  );
}

/** A wrapping row of chips or badges. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
