import type { SwipeDirection } from '@semestay/contract/discovery';
import { Image } from 'expo-image';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { FixedBody, QueryState } from '@/components/ui';
import type { DeckItem, DeckQuery } from '@/lib/api/deck-query';
import { CardStack, type CardExit } from './CardStack';
import type { DeckDefinition } from './deck-definition';
import { DeckControls } from './DeckControls';
import { DeckSkeleton } from './DeckSkeleton';
import { useDeckCards } from './useDeckCards';

const PREFETCHED_PHOTO_COUNT = 4;

function usePhotoPrefetch(urls: (string | undefined)[]): void {
  const requestedUrls = useRef(new Set<string>());
  useEffect(() => {
    for (const url of urls) {
      if (!url || requestedUrls.current.has(url)) continue;
      requestedUrls.current.add(url);
      void Image.prefetch(url);
    }
  }, [urls]);
}

interface DeckProps<Card> {
  definition: DeckDefinition<Card>;
  deckQuery: DeckQuery<Card>;
  /** Shown when no card is left. */
  empty: ReactElement;
}

function DeckContent<Card extends DeckItem>({
  definition,
  deckQuery,
  empty,
}: DeckProps<Card>): ReactElement {
  const { cards, swipeCard, undoLastSwipe } = useDeckCards(deckQuery, definition.targetType);
  // A swipe is stored at once. Its card stays mounted only to animate away.
  const [exits, setExits] = useState<CardExit<Card>[]>([]);
  usePhotoPrefetch(
    cards.slice(0, PREFETCHED_PHOTO_COUNT).map((card) => definition.listPhotoUrls(card)[0]),
  );

  const handleSwipe = useCallback(
    (card: Card, direction: SwipeDirection, wasDragged: boolean) => {
      swipeCard(card, direction);
      setExits((others) => [
        { card, position: direction, wasDragged },
        ...others.filter((exit) => exit.card.id !== card.id),
      ]);
    },
    [swipeCard],
  );
  const handleDragSwipe = useCallback(
    (card: Card, direction: SwipeDirection) => handleSwipe(card, direction, true),
    [handleSwipe],
  );
  const handleExitEnd = useCallback((cardId: string) => {
    setExits((current) => current.filter(({ card }) => card.id !== cardId));
  }, []);

  const [topCard, nextCard] = cards;
  const currentStack = {
    topCard,
    nextCard,
    exits: exits.filter(({ card }) => !cards.some(({ id }) => id === card.id)),
  };
  // A dragged card leaves without React, so the stack can follow in an interruptible render.
  const deferredStack = useDeferredValue(currentStack);
  const [lastExit] = currentStack.exits;
  // A stack that is more than one swipe behind would bring back a card that has left.
  const canDefer = lastExit?.wasDragged && lastExit.card.id === deferredStack.topCard?.id;
  const stack = canDefer ? deferredStack : currentStack;

  const { isLoading, isSuccess, hasNextPage, error, isPaused, refetch } = deckQuery.query;
  const isExhausted = isSuccess && !hasNextPage;

  return (
    <>
      <View className="flex-1">
        {topCard || currentStack.exits.length > 0 ? (
          <CardStack
            {...stack}
            definition={definition}
            onSwipe={handleDragSwipe}
            onExitEnd={handleExitEnd}
          />
        ) : (
          <QueryState
            query={{ data: isExhausted ? cards : undefined, error, isPaused, refetch }}
            skeleton={<DeckSkeleton />}
          >
            {() => empty}
          </QueryState>
        )}
      </View>
      {(isLoading || topCard || undoLastSwipe) && (
        <DeckControls
          likeLabel={definition.likeLabel}
          onSwipe={topCard && ((direction) => handleSwipe(topCard, direction, false))}
          onUndo={undoLastSwipe}
        />
      )}
    </>
  );
}

/** A screen body. Give it a `key` that changes with the filters, which clears its undo history. */
export function Deck<Card extends DeckItem>(props: DeckProps<Card>): ReactElement {
  return (
    <FixedBody>
      <DeckContent {...props} />
    </FixedBody>
  );
}
