import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { getSpaceKeyProps } from '@/lib/browser';
import { motion } from '@/theme/tokens';

// NativeWind resolves className where Pressable appears in JSX, so Reanimated wraps this component.
function StyledPressable(props: PressableProps): ReactElement {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks while pressed and springs back. */
export function SpringPressable({
  role = 'button',
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      style={[style, scaleStyle]}
      {...getSpaceKeyProps(role, isDisabled ? undefined : onPress)}
      {...pressableProps}
    />
  );
}
