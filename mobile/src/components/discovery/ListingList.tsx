import type { ReactElement } from 'react';
import { SegmentedTabs } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { refreshListingDeck, useDeckCount, useListingList } from '@/lib/api/deck';
import { useToday } from '@/lib/api/server-info';
import { useDeckFiltersStore, useListingFilters } from '@/store/deck-filters';
import { formatPlaceCount } from './deck-count-wording';
import { EndOfResults } from './EndOfResults';
import { ListingResultCard } from './ListingResultCard';
import { NearFits } from './NearFits';
import { ResultsBar } from './ResultsBar';

const sortTabs = [
  { value: 'distance', label: 'Nearest' },
  { value: 'price', label: 'Cheapest' },
  { value: 'newest', label: 'Newest' },
] as const;

export function ListingList({ onEditFilters }: { onEditFilters: () => void }): ReactElement {
  const filters = useListingFilters();
  const chosenSort = useDeckFiltersStore((state) => state.listSort);
  const tabs = sortTabs.filter(({ value }) => value !== 'distance' || filters.city);
  const sort = tabs.some(({ value }) => value === chosenSort) ? chosenSort : 'newest';
  const query = useListingList(filters, sort);
  const deckCount = useDeckCount(filters, true).data;
  const today = useToday();

  return (
    <>
      <ResultsBar summary={deckCount && formatPlaceCount(deckCount)} />
      <SegmentedTabs
        tabs={tabs}
        value={sort}
        onChange={(listSort) => useDeckFiltersStore.setState({ listSort })}
      />
      <PagedList
        key={JSON.stringify([filters, sort])}
        query={query}
        getKey={(card) => card.id}
        renderItem={(card) => <ListingResultCard card={card} today={today} />}
        empty={<EndOfResults onEditFilters={onEditFilters} />}
        footer={<NearFits />}
        onRefresh={refreshListingDeck}
      />
    </>
  );
}
