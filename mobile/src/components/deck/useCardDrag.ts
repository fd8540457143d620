import type { SwipeDirection } from '@semestay/contract/discovery';
import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DeckItem } from '@/lib/api/deck-query';
import { playThresholdHaptic } from '@/lib/haptics';
import { motion } from '@/theme/tokens';
import type { CardMotion } from './useCardMotion';

/** The horizontal distance, in points, past which a released card is swiped. */
export const SWIPE_THRESHOLD = 110;
const ACTIVATION_DISTANCE = 8;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
/** A released card is already moving, so its exit starts fast. */
const RELEASE_TIMING = { duration: motion.selectionDurationMs, easing: Easing.out(Easing.quad) };

interface CardDrag {
  gesture: PanGesture;
  /** Runs `action`, unless the press is the one that a browser reports at the end of a mouse drag. */
  handlePress: (action: () => void) => void;
}

export function useCardDrag<Card extends DeckItem>(
  card: Card | undefined,
  { offsetX, isDragging, isExiting, isBehind, startExit }: CardMotion,
  isNextBehind: SharedValue<boolean>,
  onSwipe: (card: Card, direction: SwipeDirection) => void,
): CardDrag {
  const cardId = card?.id;
  // Set when a drag starts before the previous swipe has rendered.
  const exitingCardId = useSharedValue<string | undefined>(undefined);
  const hasDragged = useSharedValue(false);
  // A screen reader presses the next card with no touch, which would clear the flag.
  useEffect(() => hasDragged.set(false), [cardId, hasDragged]);

  const gesture = useMemo(() => {
    const swipeCard = (direction: SwipeDirection): void => card && onSwipe(card, direction);

    return Gesture.Pan()
      .enabled(card !== undefined)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onBegin(() => hasDragged.set(false))
      .onStart(() => {
        // The handlers are replaced after a render, which may already have recycled this view.
        const isTop = !isExiting.get() && !isBehind.get();
        isDragging.set(isTop);
        exitingCardId.set(isTop ? undefined : cardId);
      })
      .onUpdate(({ translationX }) => {
        if (!isDragging.get()) {
          if (!exitingCardId.get() || exitingCardId.get() === cardId) return;
          // The next card is now on top, and the drag moves it.
          exitingCardId.set(undefined);
          isDragging.set(true);
        }
        const wasPastThreshold = Math.abs(offsetX.get()) > SWIPE_THRESHOLD;
        const isPastThreshold = Math.abs(translationX) > SWIPE_THRESHOLD;
        if (isPastThreshold && !wasPastThreshold) scheduleOnRN(playThresholdHaptic);
        offsetX.set(translationX);
      })
      .onEnd(({ translationX, velocityX }, isReleased) => {
        hasDragged.set(true);
        if (!isDragging.get()) return;
        isDragging.set(false);
        const projectedX = translationX + velocityX * FLICK_PROJECTION_SECONDS;
        // A card that is flicked back towards the centre is not swiped to the other side.
        if (isReleased && projectedX * Math.sign(translationX) > SWIPE_THRESHOLD) {
          const direction = translationX > 0 ? 'like' : 'pass';
          scheduleOnRN(swipeCard, direction);
          // Both cards move from here, without waiting for React.
          startExit(direction, RELEASE_TIMING);
          isNextBehind.set(false);
        } else {
          offsetX.set(withSpring(0, motion.spring));
        }
      });
  }, [
    card,
    cardId,
    exitingCardId,
    hasDragged,
    isBehind,
    isDragging,
    isExiting,
    isNextBehind,
    offsetX,
    onSwipe,
    startExit,
  ]);

  function handlePress(action: () => void): void {
    if (!hasDragged.get()) action();
    hasDragged.set(false);
  }

  return { gesture, handlePress };
}
