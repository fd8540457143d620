import type { SwipeDirection, SwipeTargetType } from '@semestay/contract/discovery';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { DeckItem, DeckQuery } from '@/lib/api/deck-query';
import { subscribeToOutboxResults } from '@/store/outbox';
import { queueSwipe, queueSwipeUndo, useSwipesStore } from '@/store/swipes';
import { useUndoStack, type UndoableSwipe } from './useUndoStack';

/** The next page is requested when fewer cards than this remain. */
const MIN_BUFFERED_CARDS = 12;

interface DeckCards<Card> {
  /** The unswiped cards, top first. */
  cards: Card[];
  swipeCard: (card: Card, direction: SwipeDirection) => void;
  /** Undefined when there is nothing to undo. */
  undoLastSwipe: (() => void) | undefined;
}

export function useDeckCards<Card extends DeckItem>(
  { query, loadMoreCards }: DeckQuery<Card>,
  targetType: SwipeTargetType,
): DeckCards<Card> {
  const swipedIds = useSwipesStore((state) => state.swipedIds);
  const { lastSwipe, pushSwipe } = useUndoStack<Card>();
  // Undone cards are kept here, because a page fetched after their swipe does not hold them.
  const [restoredCards, setRestoredCards] = useState<Card[]>([]);

  const cardsById = new Map(
    [...restoredCards, ...(query.data ?? [])].map((card) => [card.id, card]),
  );
  // A refetch may bring a nearer card, which must not replace the one that is about to be swiped.
  const [topCardId, setTopCardId] = useState<string>();
  const unswipedCards = [...cardsById.values()].filter(({ id }) => !swipedIds.includes(id));
  const cards = [
    ...unswipedCards.filter(({ id }) => id === topCardId),
    ...unswipedCards.filter(({ id }) => id !== topCardId),
  ];
  if (cards[0]?.id !== topCardId) setTopCardId(cards[0]?.id);

  const canLoadMore = query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;
  const needsMoreCards = canLoadMore && cards.length < MIN_BUFFERED_CARDS;
  useEffect(() => {
    if (needsMoreCards) loadMoreCards();
  }, [needsMoreCards, loadMoreCards]);

  // Another screen may block or book one of them, which the refetch on focus could not show.
  useFocusEffect(useCallback(() => () => setRestoredCards([]), []));

  const { refetch } = query;
  // After a refused undo, the swipe stands.
  useEffect(
    () =>
      subscribeToOutboxResults(({ status, item }) => {
        if (status !== 'refused' || item.kind !== 'undoSwipe') return;
        setRestoredCards((restored) => restored.filter(({ id }) => id !== item.targetId));
        void refetch();
      }),
    [refetch],
  );

  const swipeCard = useCallback(
    (card: Card, direction: SwipeDirection) => {
      // A key or a button can swipe the card while it is still being dragged.
      if (useSwipesStore.getState().swipedIds.includes(card.id)) return;
      pushSwipe({ card, clientId: queueSwipe({ targetType, targetId: card.id, direction }) });
    },
    [targetType, pushSwipe],
  );

  function undoSwipe({ card, clientId }: UndoableSwipe<Card>): void {
    queueSwipeUndo(card.id, clientId);
    setRestoredCards([card, ...restoredCards]);
    setTopCardId(card.id);
  }

  return { cards, swipeCard, undoLastSwipe: lastSwipe && (() => undoSwipe(lastSwipe)) };
}
