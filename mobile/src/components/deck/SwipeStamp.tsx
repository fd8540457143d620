import type { SwipeDirection } from '@semestay/contract/discovery';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/ui';
import { compositorLayerStyle } from '@/lib/compositor-layer';
import { SWIPE_THRESHOLD } from './useCardDrag';

const styles = StyleSheet.create({
  stamp: { position: 'absolute', top: 72, pointerEvents: 'none', ...compositorLayerStyle },
  like: { left: 24, transform: [{ rotate: '-12deg' }] },
  pass: { right: 24, transform: [{ rotate: '12deg' }] },
});

interface SwipeStampProps {
  direction: SwipeDirection;
  label: string;
  offsetX: SharedValue<number>;
}

/** Fades in as the card moves in `direction`. */
export const SwipeStamp = memo(function SwipeStamp({
  direction,
  label,
  offsetX,
}: SwipeStampProps): ReactElement {
  const isLike = direction === 'like';
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp(offsetX.get() / (isLike ? SWIPE_THRESHOLD : -SWIPE_THRESHOLD), 0, 1),
  }));

  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[direction], opacityStyle]}>
      <AppText
        variant="heading"
        color="page"
        isFixedSize
        className={`overflow-hidden rounded-control px-5 py-2 uppercase ${isLike ? 'bg-good' : 'bg-foreground'}`}
      >
        {label}
      </AppText>
    </Animated.View>
  );
});
