import type { SwipeDirection } from '@semestay/contract/discovery';
import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const EXIT_DURATION_MS = 260;

export interface CardMotion {
  offsetX: SharedValue<number>;
  /** False while the finger is still down, once its card has left by other means. */
  isDragging: SharedValue<boolean>;
  isExiting: SharedValue<boolean>;
  /** Moves the card off the screen, unless it is already leaving. */
  startExit: (direction: SwipeDirection) => void;
  /** Centres the card, and ends its exit or drag. */
  resetMotion: () => void;
}

/** The horizontal movement of the view that shows the card with `cardId`. */
export function useCardMotion(
  cardId: string | undefined,
  onExitEnd: (cardId: string) => void,
): CardMotion {
  const exitDistance = useWindowDimensions().width * 1.2;
  const offsetX = useSharedValue(0);
  const isDragging = useSharedValue(false);
  const isExiting = useSharedValue(false);

  const startExit = useCallback(
    (direction: SwipeDirection) => {
      'worklet';
      if (!cardId || isExiting.get()) return;
      isExiting.set(true);
      isDragging.set(false);
      const exitX = direction === 'like' ? exitDistance : -exitDistance;
      offsetX.set(
        withTiming(exitX, { duration: EXIT_DURATION_MS }, () => scheduleOnRN(onExitEnd, cardId)),
      );
    },
    [cardId, exitDistance, isDragging, isExiting, offsetX, onExitEnd],
  );

  const resetMotion = useCallback(() => {
    isDragging.set(false);
    isExiting.set(false);
    offsetX.set(0);
  }, [isDragging, isExiting, offsetX]);

  return useMemo(
    () => ({ offsetX, isDragging, isExiting, startExit, resetMotion }),
    [offsetX, isDragging, isExiting, startExit, resetMotion],
  );
}
