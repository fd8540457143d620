import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, SpringPressable, type IconName } from '@/components/ui';
import { mergeClasses } from '@/theme/merge-classes';

interface PhotoButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  className?: string;
}

/** A small round button on top of a photo, inside a full-size touch target. */
export function PhotoButton({ icon, label, onPress, className }: PhotoButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      onPress={onPress}
      className={mergeClasses('h-11 w-11 items-center justify-center', className)}
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-scrim">
        <Icon name={icon} size={18} color="on-photo" />
      </View>
    </SpringPressable>
  );
}
