import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';

interface ProgressBarProps {
  /** The accessible name, such as "Step 2 of 5". */
  label: string;
  value: number;
  max?: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  max = 1,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const percent = Math.round((value / max) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.selectionDurationMs }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="overflow-hidden rounded-full bg-hairline"
    >
      <Animated.View style={fillStyle}>
        <View className={`h-1.5 rounded-full ${tones[tone].solidClass}`} />
      </Animated.View>
    </View>
  );
}
