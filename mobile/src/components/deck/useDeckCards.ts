import type { SwipeDirection, SwipeTargetType } from '@semestay/contract/discovery';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { DeckItem, DeckQuery } from '@/lib/api/deck-query';
import { subscribeToOutboxResults } from '@/store/outbox';
import { getSwipeTargetId, queueSwipe, queueSwipeUndo, useSwipesStore } from '@/store/swipes';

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
  const [undoStack, setUndoStack] = useState<Card[]>([]);
  // Undone cards are kept here, because a page fetched after their swipe does not hold them.
  const [restoredCards, setRestoredCards] = useState<Card[]>([]);

  const cardsById = new Map(
    [...restoredCards, ...(query.data ?? [])].map((card) => [card.id, card]),
  );
  const cards = [...cardsById.values()].filter(({ id }) => !swipedIds.includes(id));

  const canLoadMore = query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;
  const needsMoreCards = canLoadMore && cards.length < MIN_BUFFERED_CARDS;
  useEffect(() => {
    if (needsMoreCards) loadMoreCards();
  }, [needsMoreCards, loadMoreCards]);

  // Another screen may block or book one of them, which the refetch on focus could not show.
  useFocusEffect(useCallback(() => () => setRestoredCards([]), []));

  const { refetch } = query;
  // Neither a refused swipe nor a match can be undone.
  useEffect(
    () =>
      subscribeToOutboxResults((result) => {
        if (result.status === 'sent' && !result.swipe?.match) return;
        const isOtherCard = ({ id }: Card): boolean => id !== getSwipeTargetId(result.item);
        setUndoStack((stack) => stack.filter(isOtherCard));
        setRestoredCards((restored) => restored.filter(isOtherCard));
        if (result.item.kind === 'undoSwipe') void refetch();
      }),
    [refetch],
  );

  const swipeCard = useCallback(
    (card: Card, direction: SwipeDirection) => {
      // A key or a button can swipe the card while it is still being dragged.
      if (useSwipesStore.getState().swipedIds.includes(card.id)) return;
      queueSwipe({ targetType, targetId: card.id, direction });
      setUndoStack((stack) => [...stack, card]);
    },
    [targetType],
  );

  function undoSwipe(card: Card): void {
    queueSwipeUndo(card.id);
    setUndoStack(undoStack.slice(0, -1));
    setRestoredCards([card, ...restoredCards]);
  }

  const lastCard = undoStack.at(-1);
  return { cards, swipeCard, undoLastSwipe: lastCard && (() => undoSwipe(lastCard)) };
}
