import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClasses } from '@/theme/merge-classes';
import { motion } from '@/theme/tokens';
import { RowContent, rowClass, type RowContentProps } from './RowContent';
import { SpringPressable } from './SpringPressable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.selectionDurationMs }),
      },
    ],
  }));

  return (
    <SpringPressable
      role="switch"
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      className={mergeClasses(rowClass, isDisabled && 'opacity-40')}
    >
      <RowContent {...content} />
      <View
        className={mergeClasses(
          'w-[52px] items-start rounded-full p-1',
          value ? 'bg-accent' : 'bg-outline',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-page" />
        </Animated.View>
      </View>
    </SpringPressable>
  );
}
