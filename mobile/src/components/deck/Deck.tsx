import type { SwipeDirection } from '@semestay/contract/discovery';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FixedBody, QueryState } from '@/components/ui';
import type { DeckItem, DeckQuery } from '@/lib/api/deck-query';
import { CardStack, type CardExit } from './CardStack';
import type { DeckDefinition } from './deck-definition';
import { DeckControls } from './DeckControls';
import { DeckSkeleton } from './DeckSkeleton';
import { prefetchPhoto } from './photo-prefetch';
import { scheduleTransition } from './transition-queue';
import { useDeckCards } from './useDeckCards';

const PREFETCHED_PHOTO_COUNT = 4;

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
  const [topCard, nextCard] = cards;
  // A swipe is stored at once. Its card stays mounted only to animate away.
  const [exit, setExit] = useState<CardExit<Card>>();
  // An undo ends its card's exit.
  if (exit && cards.some(({ id }) => id === exit.card.id)) setExit(undefined);

  useEffect(() => {
    for (const card of cards.slice(0, PREFETCHED_PHOTO_COUNT)) {
      const [coverUrl] = definition.listPhotoUrls(card);
      if (coverUrl) void prefetchPhoto(coverUrl);
    }
  }, [cards, definition]);

  const handleSwipe = useCallback(
    (card: Card, direction: SwipeDirection) => {
      if (swipeCard(card, direction)) setExit({ card, position: direction });
    },
    [swipeCard],
  );
  // A dragged card leaves without React, so the stack can follow later.
  const handleDragSwipe = useCallback(
    (card: Card, direction: SwipeDirection) =>
      scheduleTransition(() => handleSwipe(card, direction)),
    [handleSwipe],
  );
  // With reduced motion an exit ends at once, and must not overtake its swipe.
  const handleExitEnd = useCallback((cardId: string) => {
    scheduleTransition(() =>
      setExit((current) => (current?.card.id === cardId ? undefined : current)),
    );
  }, []);

  const { isLoading, isSuccess, hasNextPage, error, isPaused, refetch } = deckQuery.query;
  const isExhausted = isSuccess && !hasNextPage;

  return (
    <>
      <View className="flex-1">
        {topCard || exit ? (
          <CardStack
            topCard={topCard}
            nextCard={nextCard}
            exit={exit}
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
