import type { ListingCard } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { Deck } from '@/components/deck/Deck';
import type { DeckDefinition } from '@/components/deck/deck-definition';
import { EmptyDeckBody } from '@/components/deck/EmptyDeckBody';
import { deferScreen } from '@/components/navigation/defer-screen';
import { refreshListingDeck, useListingDeck } from '@/lib/api/deck';
import { useToday } from '@/lib/api/server-info';
import { useListingFilters } from '@/store/deck-filters';
import { ListingCardFace, TodayContext } from './ListingCardFace';
import { ResultsBar } from './ResultsBar';

const EndOfResults = deferScreen('EndOfResults');

const definition: DeckDefinition<ListingCard> = {
  targetType: 'listing',
  likeLabel: 'Save',
  CardFace: ListingCardFace,
  listPhotoUrls: (card) => card.photos,
  getHref: (card) => `/listing/${card.id}`,
};

interface ListingDeckProps {
  onEditFilters: () => void;
}

/** Renders for each page that loads, which happens during a swipe. */
function ListingCards({ onEditFilters }: ListingDeckProps): ReactElement {
  const filters = useListingFilters();
  const deckQuery = useListingDeck(filters);
  const today = useToday();
  return (
    <TodayContext value={today}>
      <Deck
        key={JSON.stringify(filters)}
        definition={definition}
        deckQuery={deckQuery}
        empty={
          <EmptyDeckBody onRefresh={refreshListingDeck}>
            <EndOfResults onEditFilters={onEditFilters} />
          </EmptyDeckBody>
        }
      />
    </TodayContext>
  );
}

export function ListingDeck(props: ListingDeckProps): ReactElement {
  const { city } = useListingFilters();
  return (
    <>
      <ResultsBar summary={city ? 'Nearest first' : 'Newest first'} />
      <ListingCards {...props} />
    </>
  );
}
