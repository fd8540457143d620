import { skipPastDays, type SavedSearch } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { describeRadius, summarizeFilters } from '@/components/filters/filter-wording';
import { Badge, Button, Card, IconButton, ListRow } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';
import { setListingFilters } from '@/store/deck-filters';

interface SavedSearchCardProps {
  search: SavedSearch;
  onDelete: () => void;
}

export function SavedSearchCard({
  search: { filters },
  onDelete,
}: SavedSearchCardProps): ReactElement {
  const today = useToday();
  const placeName = filters.originLabel ?? filters.city;

  function openInDeck(): void {
    setListingFilters(filters);
    router.dismissTo('/');
  }

  return (
    <Card role="group" aria-label={placeName} className="gap-1 pt-1.5">
      <ListRow
        icon="notifications"
        label={placeName}
        description={`${describeRadius(filters)} · ${summarizeFilters(skipPastDays(filters, today))}`}
        trailing={
          <IconButton icon="trash-outline" label="Delete search" size="small" onPress={onDelete} />
        }
      />
      {filters.to && filters.to < today && (
        <Badge
          tone="caution"
          label="These dates are over, so alerts have stopped"
          className="mb-2"
        />
      )}
      <Button label="Show places" variant="soft" size="small" onPress={openInDeck} />
    </Card>
  );
}
