import { useState, type ReactElement } from 'react';
import { BookingAttentionStrip } from '@/components/booking/BookingAttentionStrip';
import { ListingDeck } from '@/components/discovery/ListingDeck';
import { SearchHeader } from '@/components/discovery/SearchHeader';
import { StayStrip } from '@/components/move-in/StayStrip';
import { deferScreen, deferSheet } from '@/components/navigation/defer-screen';
import { TabScreen } from '@/components/ui';
import { useDeckFiltersStore } from '@/store/deck-filters';

const ListingFilterSheet = deferSheet('ListingFilterSheet');
const ListingList = deferScreen('ListingList');

export default function SwipeScreen(): ReactElement {
  const [isEditingFilters, setIsEditingFilters] = useState(false);
  const openFilters = (): void => setIsEditingFilters(true);
  const Results = useDeckFiltersStore((state) => state.view) === 'list' ? ListingList : ListingDeck;

  return (
    <TabScreen title="Swipe" header={<SearchHeader onEditFilters={openFilters} />}>
      <StayStrip />
      <BookingAttentionStrip className="mx-4 mt-2" />
      <Results onEditFilters={openFilters} />
      <ListingFilterSheet isOpen={isEditingFilters} onClose={() => setIsEditingFilters(false)} />
    </TabScreen>
  );
}
