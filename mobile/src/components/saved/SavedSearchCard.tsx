import type { SavedSearch } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { summarizeFilters } from '@/components/filters/filter-wording';
import { Button, Card, IconButton, ListRow } from '@/components/ui';
import { setListingFilters } from '@/store/deck-filters';

interface SavedSearchCardProps {
  search: SavedSearch;
  onDelete: () => void;
}

export function SavedSearchCard({
  search: { filters },
  onDelete,
}: SavedSearchCardProps): ReactElement {
  function openInDeck(): void {
    setListingFilters(filters);
    router.dismissTo('/');
  }

  return (
    <Card role="group" aria-label={filters.city} className="gap-1 pt-1.5">
      <ListRow
        icon="notifications"
        label={filters.city}
        description={summarizeFilters(filters)}
        trailing={
          <IconButton icon="trash-outline" label="Delete search" size="small" onPress={onDelete} />
        }
      />
      <Button label="Show places" variant="soft" size="small" onPress={openInDeck} />
    </Card>
  );
}
