import type { PersonCard } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { Deck } from '@/components/deck/Deck';
import type { DeckDefinition } from '@/components/deck/deck-definition';
import { usePeopleDeck } from '@/lib/api/people';
import { usePeopleFilters } from '@/store/deck-filters';
import { EndOfPeople } from './EndOfPeople';
import { getPortraitUrl } from './person-facts';
import { PersonCardFace } from './PersonCardFace';

const definition: DeckDefinition<PersonCard> = {
  targetType: 'user',
  likeLabel: 'Like',
  CardFace: PersonCardFace,
  listPhotoUrls: (card) => [getPortraitUrl(card)].filter((url) => url !== undefined),
  getHref: (card) => `/person/${card.id}`,
};

export function PeopleDeck(): ReactElement {
  const filters = usePeopleFilters();
  const deckQuery = usePeopleDeck(filters);
  return (
    <Deck
      key={JSON.stringify(filters)}
      definition={definition}
      deckQuery={deckQuery}
      empty={<EndOfPeople />}
    />
  );
}
