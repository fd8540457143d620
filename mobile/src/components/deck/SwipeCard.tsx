import type { SwipeDirection } from '@semestay/contract/discovery';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { FontScaleLimit } from '@/components/ui';
import type { DeckItem } from '@/lib/api/deck-query';
import { compositorLayerStyle } from '@/lib/compositor-layer';
import { motion } from '@/theme/tokens';
import type { DeckDefinition } from './deck-definition';
import { PhotoBars } from './PhotoBars';
import { SwipeStamp } from './SwipeStamp';
import type { CardMotion } from './useCardMotion';

const TILT_DEGREES_PER_POINT = 0.04;
const BEHIND_SCALE_REDUCTION = 0.06;
const BEHIND_RISE_PERCENT = 4.5;
/** The exit after a button or a key. It starts slowly, which shows the stamp. */
const PRESS_TIMING = { duration: 260 };

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
    ...compositorLayerStyle,
  },
  behind: { zIndex: -1 },
  top: { zIndex: 0 },
  like: { zIndex: 1 },
  pass: { zIndex: 1 },
});

interface SwipeCardProps<Card> {
  definition: DeckDefinition<Card>;
  card: Card;
  /** A direction means that the card was swiped and is leaving that way. */
  position: 'top' | 'behind' | SwipeDirection;
  photoIndex: number;
  cardMotion: CardMotion;
}

function SwipeCardView<Card extends DeckItem>({
  definition: { CardFace, likeLabel, listPhotoUrls },
  card,
  position,
  photoIndex,
  cardMotion: { offsetX, isBehind, startExit, resetMotion },
}: SwipeCardProps<Card>): ReactElement {
  const isTop = position === 'top';
  const photoCount = listPhotoUrls(card).length;

  // The stack recycles this view for another card.
  useEffect(() => resetMotion, [card.id, resetMotion]);
  useEffect(() => {
    isBehind.set(position === 'behind');
    if (position === 'like' || position === 'pass') startExit(position, PRESS_TIMING);
    // An undo brings a leaving card back, and puts a dragged one behind.
    else resetMotion();
  }, [position, isBehind, startExit, resetMotion]);

  // A spring would still be settling while the next card renders.
  const depth = useDerivedValue(() =>
    isBehind.get() ? 1 : withTiming(0, { duration: motion.selectionDurationMs }),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: `${-depth.get() * BEHIND_RISE_PERCENT}%` },
      { rotate: `${offsetX.get() * TILT_DEGREES_PER_POINT}deg` },
      { scale: 1 - depth.get() * BEHIND_SCALE_REDUCTION },
    ],
  }));

  return (
    <Animated.View
      aria-hidden={!isTop}
      testID={isTop ? 'top-card' : undefined}
      style={[styles.card, styles[position], transformStyle]}
    >
      <FontScaleLimit>
        <CardFace card={card} photoIndex={photoIndex} />
      </FontScaleLimit>
      {/* Inside the rounded clip, a fading stamp would cost an offscreen pass on every frame. */}
      <SwipeStamp direction="like" label={likeLabel} offsetX={offsetX} />
      <SwipeStamp direction="pass" label="Pass" offsetX={offsetX} />
      {position !== 'behind' && photoCount > 1 && (
        <PhotoBars photoCount={photoCount} photoIndex={photoIndex} />
      )}
    </Animated.View>
  );
}

/** The deck renders several times for each swipe. The cast keeps the type parameter. */
export const SwipeCard = memo(SwipeCardView) as typeof SwipeCardView;
