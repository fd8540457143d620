import type { SwipeDirection } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import { memo, useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { FontScaleLimit } from '@/components/ui';
import type { DeckItem } from '@/lib/api/deck-query';
import { compositorLayerStyle } from '@/lib/compositor-layer';
import { motion } from '@/theme/tokens';
import { CardSurface } from './CardSurface';
import type { DeckDefinition } from './deck-definition';
import { PhotoControls } from './PhotoControls';
import { SwipeStamp } from './SwipeStamp';
import { useCardDrag } from './useCardDrag';

const TILT_DEGREES_PER_POINT = 0.04;
const BEHIND_SCALE_REDUCTION = 0.06;
const BEHIND_RISE_PERCENT = 4.5;

const styles = StyleSheet.create({
  card: { position: 'absolute', width: '100%', height: '100%', ...compositorLayerStyle },
  behind: { zIndex: 1, pointerEvents: 'none' },
  top: { zIndex: 2 },
  leaving: { zIndex: 3, pointerEvents: 'none' },
});

export interface SwipeCardProps<Card> {
  definition: DeckDefinition<Card>;
  card: Card;
  /** A direction means that the card was swiped and is leaving that way. */
  position: 'top' | 'behind' | SwipeDirection;
  onSwipe: (card: Card, direction: SwipeDirection) => void;
  onExitEnd: (cardId: string) => void;
}

function SwipeCardView<Card extends DeckItem>({
  definition: { CardFace, likeLabel, listPhotoUrls, getHref },
  card,
  position,
  onSwipe,
  onExitEnd,
}: SwipeCardProps<Card>): ReactElement {
  const isTop = position === 'top';
  const isBehind = position === 'behind';
  const cardId = card.id;
  const photoUrls = listPhotoUrls(card);
  const [chosenPhoto, setChosenPhoto] = useState({ cardId, index: 0 });
  // A refetch can bring the card back with fewer photos.
  const hasChosenPhoto = chosenPhoto.cardId === cardId && chosenPhoto.index < photoUrls.length;
  const photoIndex = hasChosenPhoto ? chosenPhoto.index : 0;
  const exitDistance = useWindowDimensions().width * 1.2;
  const { gesture, offsetX, hasDragged, startExit, resetDrag } = useCardDrag(
    useCallback((direction) => onSwipe(card, direction), [card, onSwipe]),
    useCallback(() => onExitEnd(cardId), [cardId, onExitEnd]),
    exitDistance,
  );

  // The stack recycles this view for another card.
  useEffect(() => resetDrag, [cardId, resetDrag]);
  useEffect(() => {
    if (position !== 'like' && position !== 'pass') return;
    startExit(position);
    // An undo during the exit brings the card back.
    return resetDrag;
  }, [position, startExit, resetDrag]);

  // A spring would still be settling while the next card renders.
  const depth = useDerivedValue(() =>
    isBehind ? 1 : withTiming(0, { duration: motion.selectionDurationMs }),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: `${-depth.get() * BEHIND_RISE_PERCENT}%` },
      { rotate: `${offsetX.get() * TILT_DEGREES_PER_POINT}deg` },
      { scale: 1 - depth.get() * BEHIND_SCALE_REDUCTION },
    ],
  }));

  // A browser also reports a press at the end of a mouse drag.
  function handlePress(action: () => void): void {
    if (!hasDragged.get()) action();
    hasDragged.set(false);
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden={!isTop}
        style={[styles.card, isTop || isBehind ? styles[position] : styles.leaving, transformStyle]}
      >
        <CardSurface isTop={isTop} onPress={() => handlePress(() => router.push(getHref(card)))}>
          <FontScaleLimit>
            <CardFace card={card} photoIndex={photoIndex} />
          </FontScaleLimit>
        </CardSurface>
        {/* Inside the rounded clip, a fading stamp would cost an offscreen pass on every frame. */}
        <SwipeStamp direction="like" label={likeLabel} offsetX={offsetX} />
        <SwipeStamp direction="pass" label="Pass" offsetX={offsetX} />
        {isTop && photoUrls.length > 1 && (
          <PhotoControls
            photoUrls={photoUrls}
            photoIndex={photoIndex}
            onChange={(index) => handlePress(() => setChosenPhoto({ cardId, index }))}
          />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

/** The deck renders several times for each swipe. The cast keeps the type parameter. */
export const SwipeCard = memo(SwipeCardView) as typeof SwipeCardView;
