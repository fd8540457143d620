import type { SwipeDirection } from '@semestay/contract/discovery';
import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface CardMotion {
  offsetX: SharedValue<number>;
  /** False while the finger is still down, once its card has left by other means. */
  isDragging: SharedValue<boolean>;
  isExiting: SharedValue<boolean>;
  /** Turns false as the card above is released, before React has rendered the swipe. */
  isBehind: SharedValue<boolean>;
  /** Moves the card off the screen, unless it is already leaving. */
  startExit: (direction: SwipeDirection, timing: WithTimingConfig) => void;
  /** Centres the card, and ends its exit or drag. */
  resetMotion: () => void;
}

/** The movement of the view that shows the card with `cardId`. */
export function useCardMotion(
  cardId: string | undefined,
  onExitEnd: (cardId: string) => void,
): CardMotion {
  const exitDistance = useWindowDimensions().width * 1.2;
  const offsetX = useSharedValue(0);
  const isDragging = useSharedValue(false);
  const isExiting = useSharedValue(false);
  const isBehind = useSharedValue(false);

  const startExit = useCallback(
    (direction: SwipeDirection, timing: WithTimingConfig) => {
      'worklet';
      if (!cardId || isExiting.get()) return;
      isExiting.set(true);
      isDragging.set(false);
      const exitX = direction === 'like' ? exitDistance : -exitDistance;
      offsetX.set(withTiming(exitX, timing, () => scheduleOnRN(onExitEnd, cardId)));
    },
    [cardId, exitDistance, isDragging, isExiting, offsetX, onExitEnd],
  );

  const resetMotion = useCallback(() => {
    isDragging.set(false);
    isExiting.set(false);
    offsetX.set(0);
  }, [isDragging, isExiting, offsetX]);

  return useMemo(
    () => ({ offsetX, isDragging, isExiting, isBehind, startExit, resetMotion }),
    [offsetX, isDragging, isExiting, isBehind, startExit, resetMotion],
  );
}
