import type { SwipeDirection } from '@semestay/contract/discovery';
import { useCallback, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playThresholdHaptic } from '@/lib/haptics';
import { motion } from '@/theme/tokens';

/** The horizontal distance, in points, past which a released card is swiped. */
export const SWIPE_THRESHOLD = 110;
const EXIT_DURATION_MS = 260;
const ACTIVATION_DISTANCE = 8;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;

interface CardDrag {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
  /** Whether the current touch became a drag, and so is not a press. */
  hasDragged: SharedValue<boolean>;
  /** Moves the card off the screen, unless it is already leaving. */
  startExit: (direction: SwipeDirection) => void;
  /** Centres the card, and ends its exit or drag. */
  resetDrag: () => void;
}

export function useCardDrag(
  onSwipe: (direction: SwipeDirection) => void,
  onExitEnd: () => void,
  exitDistance: number,
): CardDrag {
  const offsetX = useSharedValue(0);
  const hasDragged = useSharedValue(false);
  // False while the finger is still down, once its card has left by other means.
  const isDragging = useSharedValue(false);
  const isExiting = useSharedValue(false);

  const startExit = useCallback(
    (direction: SwipeDirection) => {
      'worklet';
      if (isExiting.get()) return;
      isExiting.set(true);
      isDragging.set(false);
      const exitX = direction === 'like' ? exitDistance : -exitDistance;
      offsetX.set(withTiming(exitX, { duration: EXIT_DURATION_MS }, () => scheduleOnRN(onExitEnd)));
    },
    [exitDistance, isDragging, isExiting, offsetX, onExitEnd],
  );

  const resetDrag = useCallback(() => {
    hasDragged.set(false);
    isDragging.set(false);
    isExiting.set(false);
    offsetX.set(0);
  }, [hasDragged, isDragging, isExiting, offsetX]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onBegin(() => hasDragged.set(false))
        .onStart(() => {
          hasDragged.set(true);
          isDragging.set(!isExiting.get());
        })
        .onUpdate(({ translationX }) => {
          if (!isDragging.get()) return;
          const wasPastThreshold = Math.abs(offsetX.get()) > SWIPE_THRESHOLD;
          const isPastThreshold = Math.abs(translationX) > SWIPE_THRESHOLD;
          if (isPastThreshold && !wasPastThreshold) scheduleOnRN(playThresholdHaptic);
          offsetX.set(translationX);
        })
        .onEnd(({ translationX, velocityX }, isReleased) => {
          if (!isDragging.get()) return;
          const projectedX = translationX + velocityX * FLICK_PROJECTION_SECONDS;
          // A card that is flicked back towards the centre is not swiped to the other side.
          if (isReleased && projectedX * Math.sign(translationX) > SWIPE_THRESHOLD) {
            const direction = translationX > 0 ? 'like' : 'pass';
            scheduleOnRN(onSwipe, direction);
            // The exit starts here, without waiting for React.
            startExit(direction);
          } else {
            offsetX.set(withSpring(0, motion.spring));
          }
        }),
    [hasDragged, isDragging, isExiting, offsetX, onSwipe, startExit],
  );

  return { gesture, offsetX, hasDragged, startExit, resetDrag };
}
