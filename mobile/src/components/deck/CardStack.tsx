import type { SwipeDirection } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DeckItem } from '@/lib/api/deck-query';
import { assignSlots } from './assign-slots';
import { CardSurface } from './CardSurface';
import type { DeckDefinition } from './deck-definition';
import { PhotoControls } from './PhotoControls';
import { SwipeCard } from './SwipeCard';
import { useCardDrag } from './useCardDrag';
import { useCardMotion } from './useCardMotion';

export interface CardExit<Card> {
  card: Card;
  position: SwipeDirection;
}

interface CardStackProps<Card> {
  definition: DeckDefinition<Card>;
  topCard: Card | undefined;
  nextCard: Card | undefined;
  exit: CardExit<Card> | undefined;
  onSwipe: (card: Card, direction: SwipeDirection) => void;
  onExitEnd: (cardId: string) => void;
}

/** Recycles two card views under one gesture and one button, so that a swipe mounts none of them. */
export function CardStack<Card extends DeckItem>({
  definition,
  topCard,
  nextCard,
  exit,
  onSwipe,
  onExitEnd,
}: CardStackProps<Card>): ReactElement {
  const layers = [
    topCard && { card: topCard, position: 'top' as const },
    // The card behind waits for the view of the card that is leaving.
    exit ?? (nextCard && { card: nextCard, position: 'behind' as const }),
  ].filter((layer) => layer !== undefined);
  const cardIds = layers.map(({ card }) => card.id);
  const [previousSlotIds, setPreviousSlotIds] = useState(cardIds);
  const slotIds = assignSlots(previousSlotIds, cardIds);
  if (slotIds !== previousSlotIds) setPreviousSlotIds(slotIds);

  const motions = [
    useCardMotion(slotIds[0], onExitEnd),
    useCardMotion(slotIds[1], onExitEnd),
  ] as const;
  const [topMotion, nextMotion] = slotIds[0] === topCard?.id ? motions : [motions[1], motions[0]];
  const { gesture, handlePress } = useCardDrag(topCard, topMotion, nextMotion.isBehind, onSwipe);

  const [chosenPhoto, setChosenPhoto] = useState<{ cardId: string; index: number }>();
  function getPhotoIndex(card: Card): number {
    if (chosenPhoto?.cardId !== card.id) return 0;
    // A refetch can bring the card back with fewer photos.
    return chosenPhoto.index < definition.listPhotoUrls(card).length ? chosenPhoto.index : 0;
  }
  const topPhotoUrls = topCard ? definition.listPhotoUrls(topCard) : [];

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="m-4 flex-1">
        <CardSurface
          onPress={topCard && (() => handlePress(() => router.push(definition.getHref(topCard))))}
        >
          {motions.map((cardMotion, slotIndex) => {
            const layer = layers.find(({ card }) => card.id === slotIds[slotIndex]);
            return (
              layer && (
                <SwipeCard
                  key={slotIndex}
                  {...layer}
                  definition={definition}
                  photoIndex={getPhotoIndex(layer.card)}
                  cardMotion={cardMotion}
                />
              )
            );
          })}
        </CardSurface>
        {topCard && topPhotoUrls.length > 1 && (
          <PhotoControls
            photoUrls={topPhotoUrls}
            photoIndex={getPhotoIndex(topCard)}
            onChange={(index) => handlePress(() => setChosenPhoto({ cardId: topCard.id, index }))}
          />
        )}
      </View>
    </GestureDetector>
  );
}
