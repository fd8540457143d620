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
import type { DeckDefinition } from './deck-definition';
import { DeckControls } from './DeckControls';
import { DeckSkeleton } from './DeckSkeleton';
import { SwipeCard } from './SwipeCard';
import { useDeckCards } from './useDeckCards';

const PREFETCHED_PHOTO_COUNT = 8;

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
  const [exits, setExits] = useState<{ card: Card; position: SwipeDirection }[]>([]);
  usePhotoPrefetch(
    cards.slice(0, PREFETCHED_PHOTO_COUNT).map((card) => definition.listPhotoUrls(card)[0]),
  );

  const handleSwipe = useCallback(
    (card: Card, direction: SwipeDirection) => {
      swipeCard(card, direction);
      setExits((others) => [
        { card, position: direction },
        ...others.filter((exit) => exit.card.id !== card.id),
      ]);
    },
    [swipeCard],
  );
  const handleExitEnd = useCallback((cardId: string) => {
    setExits((current) => current.filter(({ card }) => card.id !== cardId));
  }, []);

  const [topCard, nextCard] = cards;
  // The card behind mounts in a later, interruptible render, which keeps the swipe's frame short.
  const isNextCardReady = useDeferredValue(nextCard?.id) === nextCard?.id;
  const layers = [
    ...(nextCard && isNextCardReady ? [{ card: nextCard, position: 'behind' as const }] : []),
    ...(topCard ? [{ card: topCard, position: 'top' as const }] : []),
    ...exits.filter(({ card }) => !cards.some(({ id }) => id === card.id)),
  ];

  const { isLoading, isSuccess, hasNextPage, error, isPaused, refetch } = deckQuery.query;
  const isExhausted = isSuccess && !hasNextPage;

  return (
    <>
      <View className="flex-1">
        {layers.length > 0 ? (
          <View className="m-4 flex-1">
            {layers.map((layer) => (
              <SwipeCard
                key={layer.card.id}
                definition={definition}
                onSwipe={handleSwipe}
                onExitEnd={handleExitEnd}
                {...layer}
              />
            ))}
          </View>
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
