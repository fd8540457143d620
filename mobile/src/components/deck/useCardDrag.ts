import type { SwipeDirection } from '@semestay/contract/discovery';
import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playThresholdHaptic } from '@/lib/haptics';
import { motion } from '@/theme/tokens';

/** The horizontal distance, in points, past which a released card is swiped. */
export const SWIPE_THRESHOLD = 110;
export const EXIT_DURATION_MS = 260;
const ACTIVATION_DISTANCE = 8;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;

interface CardDrag {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
  /** Whether the current touch became a drag, and so is not a press. */
  hasDragged: SharedValue<boolean>;
}

export function useCardDrag(
  onSwipe: (direction: SwipeDirection) => void,
  onExitEnd: () => void,
  exitDistance: number,
): CardDrag {
  const offsetX = useSharedValue(0);
  const hasDragged = useSharedValue(false);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onBegin(() => hasDragged.set(false))
        .onStart(() => hasDragged.set(true))
        .onUpdate(({ translationX }) => {
          const wasPastThreshold = Math.abs(offsetX.get()) > SWIPE_THRESHOLD;
          const isPastThreshold = Math.abs(translationX) > SWIPE_THRESHOLD;
          if (isPastThreshold && !wasPastThreshold) scheduleOnRN(playThresholdHaptic);
          offsetX.set(translationX);
        })
        .onEnd(({ translationX, velocityX }, isReleased) => {
          const projectedX = translationX + velocityX * FLICK_PROJECTION_SECONDS;
          // A card that is flicked back towards the centre is not swiped to the other side.
          if (isReleased && projectedX * Math.sign(translationX) > SWIPE_THRESHOLD) {
            scheduleOnRN(onSwipe, translationX > 0 ? 'like' : 'pass');
            // The exit starts here, without waiting for React. SwipeCard's effect continues it.
            const exitX = Math.sign(translationX) * exitDistance;
            offsetX.set(
              withTiming(exitX, { duration: EXIT_DURATION_MS }, (isFinished) => {
                if (isFinished) scheduleOnRN(onExitEnd);
              }),
            );
          } else {
            offsetX.set(withSpring(0, motion.spring));
          }
        }),
    [exitDistance, hasDragged, offsetX, onExitEnd, onSwipe],
  );

  return { gesture, offsetX, hasDragged };
}
