import { useState, type ReactElement } from 'react';
import { BookingAttentionStrip } from '@/components/booking/BookingAttentionStrip';
import { ListingDeck } from '@/components/discovery/ListingDeck';
import { SearchHeader } from '@/components/discovery/SearchHeader';
import { ListingFilterSheet } from '@/components/filters/ListingFilterSheet';
import { TabScreen } from '@/components/ui';

export default function SwipeScreen(): ReactElement {
  const [isEditingFilters, setIsEditingFilters] = useState(false);
  const openFilters = (): void => setIsEditingFilters(true);

  return (
    <TabScreen title="Swipe" header={<SearchHeader onEditFilters={openFilters} />}>
      <BookingAttentionStrip className="mx-4 mt-2" />
      <ListingDeck onEditFilters={openFilters} />
      <ListingFilterSheet isOpen={isEditingFilters} onClose={() => setIsEditingFilters(false)} />
    </TabScreen>
  );
}
