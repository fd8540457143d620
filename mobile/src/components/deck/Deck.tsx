import type { SwipeDirection } from '@semestay/contract/discovery';
import { Image } from 'expo-image';
import {
  startTransition,
  useCallback,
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
    (card: Card, direction: SwipeDirection) => {
      if (!swipeCard(card, direction)) return;
      setExits((others) => [
        { card, position: direction },
        ...others.filter((exit) => exit.card.id !== card.id),
      ]);
    },
    [swipeCard],
  );
  // A dragged card leaves without React, so the stack can follow in an interruptible render.
  const handleDragSwipe = useCallback(
    (card: Card, direction: SwipeDirection) => startTransition(() => handleSwipe(card, direction)),
    [handleSwipe],
  );
  const handleExitEnd = useCallback((cardId: string) => {
    startTransition(() => setExits((current) => current.filter(({ card }) => card.id !== cardId)));
  }, []);

  const [topCard, nextCard] = cards;
  // An undo ends its card's exit.
  const activeExits = exits.filter(({ card }) => !cards.some(({ id }) => id === card.id));

  const { isLoading, isSuccess, hasNextPage, error, isPaused, refetch } = deckQuery.query;
  const isExhausted = isSuccess && !hasNextPage;

  return (
    <>
      <View className="flex-1">
        {topCard || activeExits.length > 0 ? (
          <CardStack
            topCard={topCard}
            nextCard={nextCard}
            exits={activeExits}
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
          onSwipe={topCard && ((direction) => handleSwipe(topCard, direction))}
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
