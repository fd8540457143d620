import type { SwipeDirection } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import { memo, useCallback, useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { FontScaleLimit } from '@/components/ui';
import type { DeckItem } from '@/lib/api/deck-query';
import { compositorLayerStyle } from '@/lib/compositor-layer';
import { motion, radii } from '@/theme/tokens';
import type { DeckDefinition } from './deck-definition';
import { PhotoControls } from './PhotoControls';
import { SwipeStamp } from './SwipeStamp';
import { useCardDrag } from './useCardDrag';

const TILT_DEGREES_PER_POINT = 0.04;
const BEHIND_SCALE_REDUCTION = 0.06;
const BEHIND_RISE_PERCENT = 4.5;

const styles = StyleSheet.create({
  card: { position: 'absolute', width: '100%', height: '100%', ...compositorLayerStyle },
  inactive: { pointerEvents: 'none' },
  surface: { flex: 1, overflow: 'hidden', borderRadius: radii.deck },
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
  const [chosenIndex, setChosenIndex] = useState(0);
  // A refetch can bring the card back with fewer photos.
  const photoIndex = chosenIndex < photoUrls.length ? chosenIndex : 0;
  const exitDistance = useWindowDimensions().width * 1.2;
  const { gesture, offsetX, hasDragged, startExit, cancelExit } = useCardDrag(
    useCallback((direction) => onSwipe(card, direction), [card, onSwipe]),
    useCallback(() => onExitEnd(cardId), [cardId, onExitEnd]),
    exitDistance,
  );

  useEffect(() => {
    if (position !== 'like' && position !== 'pass') return;
    startExit(position);
    // An undo during the exit brings the card back.
    return cancelExit;
  }, [position, startExit, cancelExit]);

  // A spring would still be settling while the next card mounts.
  const depth = useDerivedValue(() =>
    withTiming(isBehind ? 1 : 0, { duration: motion.selectionDurationMs }),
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
        style={[styles.card, !isTop && styles.inactive, transformStyle]}
      >
        <Pressable
          role="button"
          testID={isTop ? 'top-card' : undefined}
          disabled={!isTop}
          onPress={() => handlePress(() => router.push(getHref(card)))}
          style={styles.surface}
        >
          <FontScaleLimit>
            <CardFace card={card} photoIndex={photoIndex} />
          </FontScaleLimit>
        </Pressable>
        {/* Inside the rounded clip, a fading stamp would cost an offscreen pass on every frame. */}
        <SwipeStamp direction="like" label={likeLabel} offsetX={offsetX} />
        <SwipeStamp direction="pass" label="Pass" offsetX={offsetX} />
        {isTop && photoUrls.length > 1 && (
          <PhotoControls
            photoUrls={photoUrls}
            photoIndex={photoIndex}
            onChange={(index) => handlePress(() => setChosenIndex(index))}
          />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

/** The deck renders several times for each swipe. The cast keeps the type parameter. */
export const SwipeCard = memo(SwipeCardView) as typeof SwipeCardView;
