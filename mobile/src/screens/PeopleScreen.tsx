import { useState, type ReactElement } from 'react';
import { countPeopleFilters } from '@/components/filters/filter-wording';
import { PeopleFilterSheet } from '@/components/filters/PeopleFilterSheet';
import { PeopleDeck } from '@/components/people/PeopleDeck';
import { ProfilePromptStrip } from '@/components/people/ProfilePromptStrip';
import { IconButton, TabScreen } from '@/components/ui';
import { usePeopleFilters } from '@/store/deck-filters';

export function PeopleScreen(): ReactElement {
  const [isEditingFilters, setIsEditingFilters] = useState(false);
  const filterCount = countPeopleFilters(usePeopleFilters());
  const filterButton = (
    <IconButton
      icon="options-outline"
      label="Filters"
      badgeCount={filterCount}
      onPress={() => setIsEditingFilters(true)}
    />
  );

  return (
    <TabScreen title="People" headerRight={filterButton}>
      <ProfilePromptStrip />
      <PeopleDeck />
      <PeopleFilterSheet isOpen={isEditingFilters} onClose={() => setIsEditingFilters(false)} />
    </TabScreen>
  );
}
