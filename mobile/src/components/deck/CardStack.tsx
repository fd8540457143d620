import type { SwipeDirection } from '@semestay/contract/discovery';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DeckItem } from '@/lib/api/deck-query';
import { SwipeCard, type SwipeCardProps } from './SwipeCard';

export interface CardExit<Card> {
  card: Card;
  position: SwipeDirection;
  wasDragged: boolean;
}

interface CardStackProps<Card> extends Omit<SwipeCardProps<Card>, 'card' | 'position'> {
  topCard: Card | undefined;
  nextCard: Card | undefined;
  exits: CardExit<Card>[];
}

export function CardStack<Card extends DeckItem>({
  topCard,
  nextCard,
  exits,
  ...cardProps
}: CardStackProps<Card>): ReactElement {
  // The card behind mounts after the exit, in an interruptible render, so that it delays no frame.
  const nextCardId = nextCard?.id;
  const [readyCardId, setReadyCardId] = useState(nextCardId);
  const isExiting = exits.length > 0;
  useEffect(() => {
    if (!isExiting) startTransition(() => setReadyCardId(nextCardId));
  }, [isExiting, nextCardId]);
  const isNextCardReady = readyCardId === nextCardId;

  const layers = [
    ...(nextCard && isNextCardReady ? [{ card: nextCard, position: 'behind' as const }] : []),
    ...(topCard ? [{ card: topCard, position: 'top' as const }] : []),
    ...exits,
  ];

  return (
    <View className="m-4 flex-1">
      {layers.map(({ card, position }) => (
        <SwipeCard key={card.id} card={card} position={position} {...cardProps} />
      ))}
    </View>
  );
}
