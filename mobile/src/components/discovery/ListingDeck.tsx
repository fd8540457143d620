import type { ListingCard } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { Deck } from '@/components/deck/Deck';
import type { DeckDefinition } from '@/components/deck/deck-definition';
import { useListingDeck } from '@/lib/api/deck';
import { useToday } from '@/lib/api/server-info';
import { useListingFilters } from '@/store/deck-filters';
import { EmptyListingDeck } from './EmptyListingDeck';
import { ListingCardFace, TodayContext } from './ListingCardFace';

const definition: DeckDefinition<ListingCard> = {
  targetType: 'listing',
  likeLabel: 'Save',
  CardFace: ListingCardFace,
  getPhotoUrl: (card) => card.photos[0],
  getHref: (card) => `/listing/${card.id}`,
};

export function ListingDeck({ onEditFilters }: { onEditFilters: () => void }): ReactElement {
  const filters = useListingFilters();
  const deckQuery = useListingDeck(filters);
  const today = useToday();
  return (
    <TodayContext value={today}>
      <Deck
        key={JSON.stringify(filters)}
        definition={definition}
        deckQuery={deckQuery}
        empty={<EmptyListingDeck onEditFilters={onEditFilters} />}
      />
    </TodayContext>
  );
}
