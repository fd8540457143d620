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
  /** Returns false if the card was already swiped. */
  swipeCard: (card: Card, direction: SwipeDirection) => boolean;
  /** Undefined when there is nothing to undo. */
  undoLastSwipe: (() => void) | undefined;
}

function getSwipedIds(): string[] {
  return useSwipesStore.getState().swipedIds;
}

/** Unlike the store's own hook, which renders synchronously, this can update in a transition. */
function useSwipedIds(): string[] {
  const [swipedIds, setSwipedIds] = useState(getSwipedIds);
  useEffect(() => {
    const copySwipedIds = (): void => setSwipedIds(getSwipedIds());
    copySwipedIds();
    return useSwipesStore.subscribe(copySwipedIds);
  }, []);
  return swipedIds;
}

export function useDeckCards<Card extends DeckItem>(
  { query, loadMoreCards }: DeckQuery<Card>,
  targetType: SwipeTargetType,
): DeckCards<Card> {
  const swipedIds = useSwipedIds();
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
      // A drag and a key or a button can both swipe the card before the deck has rendered.
      if (getSwipedIds().includes(card.id)) return false;
      pushSwipe({ card, clientId: queueSwipe({ targetType, targetId: card.id, direction }) });
      return true;
    },
    [targetType, pushSwipe],
  );

  function undoSwipe({ card, clientId }: UndoableSwipe<Card>): void {
    // Until a drag's swipe has rendered, `card` is that of the swipe before it.
    if (topCardId && getSwipedIds().includes(topCardId)) return;
    queueSwipeUndo(card.id, clientId);
    setRestoredCards([card, ...restoredCards]);
    setTopCardId(card.id);
  }

  return { cards, swipeCard, undoLastSwipe: lastSwipe && (() => undoSwipe(lastSwipe)) };
}
