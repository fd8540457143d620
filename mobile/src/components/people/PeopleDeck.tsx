import type { PersonCard } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { Deck } from '@/components/deck/Deck';
import type { DeckDefinition } from '@/components/deck/deck-definition';
import { EmptyDeckBody } from '@/components/deck/EmptyDeckBody';
import { countPeopleFilters } from '@/components/filters/filter-wording';
import { EmptyState } from '@/components/ui';
import { usePeopleDeck } from '@/lib/api/people';
import { setPeopleFilters, usePeopleFilters } from '@/store/deck-filters';
import { getPortraitUrl } from './person-facts';
import { PersonCardFace } from './PersonCardFace';

const definition: DeckDefinition<PersonCard> = {
  targetType: 'user',
  likeLabel: 'Like',
  CardFace: PersonCardFace,
  getPhotoUrl: getPortraitUrl,
  getHref: (card) => `/person/${card.id}`,
};

export function PeopleDeck(): ReactElement {
  const filters = usePeopleFilters();
  const deckQuery = usePeopleDeck(filters);
  const { refetch } = deckQuery.query;

  const empty = (
    <EmptyDeckBody onRefresh={refetch}>
      <EmptyState
        illustration="people"
        title="No more people for now"
        message="When someone likes you back, a chat opens in your Inbox."
        action={
          countPeopleFilters(filters) > 0
            ? { label: 'Show everyone', onPress: () => setPeopleFilters({}) }
            : { label: 'Look again', onPress: refetch }
        }
      />
    </EmptyDeckBody>
  );
  return (
    <Deck
      key={JSON.stringify(filters)}
      definition={definition}
      deckQuery={deckQuery}
      empty={empty}
    />
  );
}
