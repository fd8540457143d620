import type { SwipeDirection } from '@semestay/contract/discovery';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DeckItem } from '@/lib/api/deck-query';
import { assignSlots } from './assign-slots';
import { SwipeCard, type SwipeCardProps } from './SwipeCard';

export interface CardExit<Card> {
  card: Card;
  position: SwipeDirection;
}

interface CardStackProps<Card> extends Omit<SwipeCardProps<Card>, 'card' | 'position'> {
  topCard: Card | undefined;
  nextCard: Card | undefined;
  exits: CardExit<Card>[];
}

/** Recycles its views, as a list does: mounting a card costs several times as much as updating one. */
export function CardStack<Card extends DeckItem>({
  topCard,
  nextCard,
  exits,
  ...cardProps
}: CardStackProps<Card>): ReactElement {
  const layers = [
    ...exits,
    ...(topCard ? [{ card: topCard, position: 'top' as const }] : []),
    // The card behind waits for the view of the card that is leaving.
    ...(nextCard && exits.length === 0 ? [{ card: nextCard, position: 'behind' as const }] : []),
  ];
  const cardIds = layers.map(({ card }) => card.id);
  const [previousSlotIds, setPreviousSlotIds] = useState(cardIds);
  const slotIds = assignSlots(previousSlotIds, cardIds);
  if (slotIds !== previousSlotIds) setPreviousSlotIds(slotIds);

  return (
    // A flattened view would let the cards' zIndex lift them above the rest of the screen.
    <View collapsable={false} className="m-4 flex-1">
      {slotIds.map((cardId, slotIndex) => {
        const layer = layers.find(({ card }) => card.id === cardId);
        return layer && <SwipeCard key={slotIndex} {...layer} {...cardProps} />;
      })}
    </View>
  );
}
