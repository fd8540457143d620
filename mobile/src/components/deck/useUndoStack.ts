import { useCallback, useEffect, useState } from 'react';
import type { DeckItem } from '@/lib/api/deck-query';
import { subscribeToOutboxResults, useOutboxStore, type OutboxItem } from '@/store/outbox';
import { getSwipeTargetId } from '@/store/swipes';

export interface UndoableSwipe<Card> {
  card: Card;
  clientId: string;
}

interface UndoStack<Card> {
  lastSwipe: UndoableSwipe<Card> | undefined;
  /** Call it once the swipe is queued. */
  pushSwipe: (swipe: UndoableSwipe<Card>) => void;
}

/** A swipe leaves the stack when it is undone, replaced on any screen, refused or makes a match. */
export function useUndoStack<Card extends DeckItem>(): UndoStack<Card> {
  const [swipes, setSwipes] = useState<UndoableSwipe<Card>[]>([]);

  useEffect(() => {
    function removeTarget(item: OutboxItem): void {
      setSwipes((stack) => stack.filter(({ card }) => card.id !== getSwipeTargetId(item)));
    }
    const unsubscribeCallbacks = [
      useOutboxStore.subscribe(({ items }, previous) => {
        const lastItem = items.at(-1);
        if (lastItem && !previous.items.includes(lastItem)) removeTarget(lastItem);
      }),
      subscribeToOutboxResults((result) => {
        if (result.status === 'refused' || result.swipe?.match) removeTarget(result.item);
      }),
    ];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, []);

  const pushSwipe = useCallback(
    (swipe: UndoableSwipe<Card>) => setSwipes((stack) => [...stack, swipe]),
    [],
  );
  return { lastSwipe: swipes.at(-1), pushSwipe };
}
